"""Every value of a request or a socket payload has a limit, which the OpenAPI document states."""

from math import inf

from pydantic.json_schema import models_json_schema

from sunslate.openapi import list_subclasses
from sunslate.schemas import RequestModel

# A file is limited by the body size of its route.
LIMITED_FORMATS = {"binary", "date", "date-time", "time", "uuid"}


def get_max_magnitude(schema):
    minimum = schema.get("minimum", schema.get("exclusiveMinimum", -inf))
    maximum = schema.get("maximum", schema.get("exclusiveMaximum", inf))
    return max(-minimum, maximum)


def has_limit(schema):
    match schema.get("type"):
        case "string":
            keywords = {"maxLength", "enum", "const", "contentSchema", "$ref"}
            return schema.get("format") in LIMITED_FORMATS or bool(keywords & schema.keys())
        case "integer":
            return get_max_magnitude(schema) < 2**63
        case "number":
            return get_max_magnitude(schema) < inf
        case "array":
            return "maxItems" in schema
        case "object":
            return "properties" in schema or "maxProperties" in schema
        case "boolean" | "null":
            return True
        case _:
            return "$ref" in schema or "anyOf" in schema


def find_unlimited_paths(path, schema):
    if not has_limit(schema):
        yield path
    for name, child in schema.get("properties", {}).items():
        yield from find_unlimited_paths(f"{path}.{name}", child)
    for child in [*schema.get("anyOf", []), *schema.get("prefixItems", [])]:
        yield from find_unlimited_paths(path, child)
    for keyword in schema.keys() & {"items", "additionalProperties"}:
        yield from find_unlimited_paths(f"{path}[]", schema[keyword])
    if "additionalProperties" in schema:
        key_schema = {"type": "string", **schema.get("propertyNames", {})}
        yield from find_unlimited_paths(f"{path} key", key_schema)


def test_every_string_list_and_number_has_a_limit(app):
    models = [(model, "validation") for model in list_subclasses(RequestModel)]
    _, document = models_json_schema(models)

    unlimited_paths = [
        path
        for name, schema in document["$defs"].items()
        for path in find_unlimited_paths(name, schema)
    ]

    assert unlimited_paths == []
