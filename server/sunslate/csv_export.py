"""CSV downloads that open correctly in a spreadsheet."""

import csv
from collections.abc import Iterable, Sequence
from decimal import Decimal
from io import BytesIO, StringIO

from flask import Response, send_file

Cell = str | int | float | Decimal | None

FORMULA_PREFIXES = ("=", "+", "-", "@")


def escape_formula(cell: Cell) -> Cell:
    """Prefix an apostrophe to text that a spreadsheet would run. Numbers stay numbers."""
    if isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{cell}"
    return cell


def build_csv_response(file_name: str, rows: Iterable[Sequence[Cell]]) -> Response:
    """Return `rows`, header first, as UTF-8 with the byte order mark that Excel needs."""
    text = StringIO()
    csv.writer(text).writerows([escape_formula(cell) for cell in row] for row in rows)
    return send_file(
        BytesIO(text.getvalue().encode("utf-8-sig")),
        mimetype="text/csv",
        as_attachment=True,
        download_name=" ".join(file_name.split()),
    )
