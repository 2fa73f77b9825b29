"""Base classes and field types of the API's request and response models."""

from collections.abc import Sequence
from typing import Annotated, Any, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field, StringConstraints
from pydantic.alias_generators import to_camel
from sqlalchemy import Select

Item = TypeVar("Item")
Statement = TypeVar("Statement", bound=Select[*tuple[Any, ...]])

Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
Label = Annotated[str, StringConstraints(strip_whitespace=True, max_length=60)]
Title = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]


def require_unique_ids(items: list[Any]) -> list[Any]:
    if len({item.id for item in items}) < len(items):
        raise ValueError("The list has a repeated id")
    return items


UNIQUE_IDS = AfterValidator(require_unique_ids)


class RequestModel(BaseModel):
    """Input from a client. Every subclass is a component of the OpenAPI document."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class ResponseModel(BaseModel):
    """Output to a client. Every subclass is a component of the OpenAPI document."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class PageQuery(RequestModel):
    offset: int = Field(default=0, ge=0, le=1_000_000)
    limit: int = Field(default=50, ge=1, le=200)

    def limit_statement(self, statement: Statement) -> Statement:
        """Select one row more than `limit`, which tells `split_rows` that another page follows."""
        return statement.offset(self.offset).limit(self.limit + 1)

    def split_rows(self, rows: Sequence[Item]) -> tuple[Sequence[Item], int | None]:
        """Return this page's rows and the next page's offset, which is None on the last page."""
        next_offset = self.offset + self.limit if len(rows) > self.limit else None
        return rows[: self.limit], next_offset


class Page(ResponseModel):
    """A page of a list. Subclasses add `items`."""

    next_offset: int | None
