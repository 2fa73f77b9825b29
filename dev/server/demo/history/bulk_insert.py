from typing import Any

from sunslate.extensions import db
from sunslate.orm import Base

Row = dict[str, Any]


def copy_rows(model: type[Base], rows: list[Row]) -> None:
    """Insert `rows`, which have the same keys, with COPY. The model's defaults do not apply."""
    cursor = db.session.connection().connection.cursor()
    with cursor.copy(f"COPY {model.__tablename__} ({', '.join(rows[0])}) FROM STDIN") as copy:
        for row in rows:
            copy.write_row(tuple(row.values()))
