"""Turns a roster file into rows. It does not validate them, which needs the school's records."""

from dataclasses import dataclass

from sunslate.roster.columns import (
    ColumnMapping,
    RosterField,
    is_password_header,
    normalise_keyword,
    recognise_columns,
)
from sunslate.roster.table import CsvTable, read_table
from sunslate.schools.models import Role

ROLES_BY_KEYWORD = {normalise_keyword(role): role for role in Role} | {
    "विद्यार्थी": Role.STUDENT,
    "शिक्षक": Role.TEACHER,
    "स्कूलप्रबंधक": Role.SCHOOL_MANAGER,
    "समूहप्रबंधक": Role.GROUP_MANAGER,
    "दर्शक": Role.VIEWER,
}


@dataclass(frozen=True)
class RosterRow:
    """A missing value is an empty string. `role` is a `Role` value, or else the file's text."""

    line_number: int
    name: str
    email: str
    role: str
    class_code: str
    external_id: str = ""
    has_extra_cells: bool = False


def parse_roster_file(
    data: bytes, column_mapping: ColumnMapping | None = None, encoding: str | None = None
) -> list[RosterRow]:
    """Return the rows of the CSV file `data`, or raise an `ApiError` if it cannot be read.

    `column_mapping` overrides the recognised columns, and `encoding` the detected encoding.
    """
    return extract_rows(read_table(data, encoding), column_mapping or {})


def resolve_columns(table: CsvTable, column_mapping: ColumnMapping) -> dict[RosterField, int]:
    """Return the column index of each field that has one. A password column is never read."""
    mapping = {**recognise_columns(table.headers), **column_mapping}
    return {
        field: index
        for field, index in mapping.items()
        if index is not None
        and index < len(table.headers)
        and not is_password_header(table.headers[index])
    }


def extract_rows(table: CsvTable, column_mapping: ColumnMapping) -> list[RosterRow]:
    indexes = resolve_columns(table, column_mapping)
    first_password_index = next(
        (index for index, header in enumerate(table.headers) if is_password_header(header)), None
    )
    rows = []
    for record in table.records:
        # An unquoted delimiter shifts the cells after it, a password among them, to the right.
        has_extra_cells = any(record.cells[len(table.headers) :])
        cells = record.cells[:first_password_index] if has_extra_cells else record.cells
        values = {field: cells[index] for field, index in indexes.items() if index < len(cells)}
        rows.append(
            RosterRow(
                line_number=record.line_number,
                name=build_name(values),
                email=values.get(RosterField.EMAIL, "").lower(),
                role=normalise_role(values.get(RosterField.ROLE, "")),
                class_code=values.get(RosterField.CLASS_CODE, ""),
                # Some exports write whole numbers as decimals.
                external_id=values.get(RosterField.EXTERNAL_ID, "").removesuffix(".0"),
                has_extra_cells=has_extra_cells,
            )
        )
    return rows


def build_name(values: dict[RosterField, str]) -> str:
    parts = [values.get(RosterField.FIRST_NAME), values.get(RosterField.LAST_NAME)]
    return values.get(RosterField.NAME) or " ".join(filter(None, parts))


def normalise_role(text: str) -> str:
    return str(ROLES_BY_KEYWORD.get(normalise_keyword(text), text))
