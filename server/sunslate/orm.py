"""Base classes of the database models, and a parameter that holds many rows."""

import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, MetaData, TableValuedAlias, Text, bindparam, column, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, Mapped, mapped_column


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
    }


class Record(Base):
    """A model whose primary key is a random UUID."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


def bind_rows(name: str, *attributes: InstrumentedAttribute[Any]) -> TableValuedAlias:
    """Return a table of the parameter `name`: a list of dicts with the keys of `attributes`.

    An UPDATE that joins it is one statement, where the ORM would run one for each row.
    """
    columns = [column(attribute.key, attribute.type) for attribute in attributes]
    rows = func.jsonb_to_recordset(bindparam(name, type_=JSONB))
    return rows.table_valued(*columns).render_derived(with_types=True)
