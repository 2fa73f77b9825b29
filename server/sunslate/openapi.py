"""Completes APIFlask's OpenAPI document, from which the app's API types are generated."""

import json
import re
from typing import Any, cast

from apiflask import APIFlask
from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from sunslate.schemas import RequestModel, ResponseModel

Document = dict[str, Any]

ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
}
NESTED_MODEL_PREFIX = re.compile(r"(?<=#/components/schemas/)\w+\.")


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_SERVERS=False,
        SECURITY_SCHEMES={"sessionToken": {"type": "http", "scheme": "bearer"}},
    )
    app.spec_processor(lambda document: complete_document(cast(Document, document)))


def complete_document(document: Document) -> Document:
    """Give each model one component, and each operation the error response.

    APIFlask repeats a nested model as `Parent.Child` under every parent, and describes responses
    in pydantic's validation mode, which omits computed fields.
    """
    document["components"]["schemas"] = build_component_schemas()
    document["security"] = [{"sessionToken": []}]
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = ERROR_RESPONSE
    return cast(Document, json.loads(NESTED_MODEL_PREFIX.sub("", json.dumps(document))))


def build_component_schemas() -> Document:
    models: list[tuple[type[BaseModel], JsonSchemaMode]] = []
    models += [(model, "validation") for model in list_subclasses(RequestModel)]
    models += [(model, "serialization") for model in list_subclasses(ResponseModel)]
    _, schema = models_json_schema(models, ref_template="#/components/schemas/{model}")
    return cast(Document, schema["$defs"])


def list_subclasses(base: type[BaseModel]) -> list[type[BaseModel]]:
    return [model for child in base.__subclasses__() for model in (child, *list_subclasses(child))]
