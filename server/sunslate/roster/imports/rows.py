"""Applies the manager's options to the parsed rows, and validates each row by itself."""

from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from functools import cached_property

from pydantic import TypeAdapter, ValidationError

from sunslate.roster.access import can_manage_role
from sunslate.roster.class_members import CLASS_ROLES
from sunslate.roster.imports.directory import Identity, build_match_key
from sunslate.roster.imports.schemas import ImportOptions, RowErrorCode, RowOutcome
from sunslate.roster.parser import RosterRow
from sunslate.schemas import Email, Label, Title
from sunslate.schools.models import Membership, Role

EMAIL_ADAPTER = TypeAdapter(Email)
LENGTH_ADAPTER = TypeAdapter(tuple[Title, Label, Label])
KNOWN_ROLES = frozenset(Role)
CLASSLESS_ROLES = KNOWN_ROLES.difference(CLASS_ROLES)


@dataclass
class ImportRow:
    """A parsed row, with the results of its validation and matching."""

    line_number: int
    name: str
    email: str
    role: str
    class_code: str
    external_id: str
    allows_access_code: bool
    errors: list[RowErrorCode] = field(default_factory=list)
    conflicting_name: str | None = None
    identity: Identity | None = None
    outcome: RowOutcome = RowOutcome.REJECTED

    @cached_property
    def class_key(self) -> str:
        return build_match_key(self.class_code)

    def build_identity(self) -> Identity:
        return Identity(self.name, Role(self.role), self.email or None, self.external_id or None)


def reject_rows(rows: list[ImportRow], code: RowErrorCode) -> None:
    for row in rows:
        row.errors.append(code)


def apply_options(parsed_rows: list[RosterRow], options: ImportOptions) -> Iterator[ImportRow]:
    corrections = {item.line_number: RosterRow(**dict(item)) for item in options.corrections}
    for row in parsed_rows:
        if correction := corrections.get(row.line_number):
            yield build_import_row(correction, allows_access_code=True)
        else:
            role = options.role or row.role
            class_code = options.class_code or row.class_code
            yield build_import_row(
                replace(row, role=role, class_code=class_code),
                allows_access_code=options.issue_access_codes,
            )


def build_import_row(row: RosterRow, *, allows_access_code: bool) -> ImportRow:
    """Copy `row` without the values that its role has no use for."""
    return ImportRow(
        line_number=row.line_number,
        name=row.name,
        email=row.email,
        role=row.role,
        class_code="" if row.role in CLASSLESS_ROLES else row.class_code,
        external_id="" if row.role in KNOWN_ROLES - {Role.STUDENT} else row.external_id,
        allows_access_code=allows_access_code,
        errors=[RowErrorCode.EXTRA_CELLS] if row.has_extra_cells else [],
    )


def validate_row(row: ImportRow, manager: Membership) -> None:
    """Add the errors that exclude `row` from matching."""
    validate_text(row)
    validate_email(row)
    if not row.role:
        row.errors.append(RowErrorCode.MISSING_ROLE)
    elif row.role not in KNOWN_ROLES:
        row.errors.append(RowErrorCode.UNKNOWN_ROLE)
    elif not can_manage_role(manager, Role(row.role)):
        row.errors.append(RowErrorCode.ROLE_NOT_ALLOWED)


def validate_text(row: ImportRow) -> None:
    if not row.name:
        row.errors.append(RowErrorCode.MISSING_NAME)
    # A spreadsheet writes "?" for each letter that its code page lacks.
    if "\N{REPLACEMENT CHARACTER}" in row.name + row.class_code or "?" in row.name:
        row.errors.append(RowErrorCode.UNREADABLE_TEXT)
    try:
        LENGTH_ADAPTER.validate_python((row.name, row.class_code, row.external_id))
    except ValidationError:
        row.errors.append(RowErrorCode.VALUE_TOO_LONG)


def validate_email(row: ImportRow) -> None:
    """Whether a student needs an address depends on the matching, so it is not checked here."""
    if row.email:
        try:
            row.email = EMAIL_ADAPTER.validate_python(row.email)
        except ValidationError:
            row.errors.append(RowErrorCode.INVALID_EMAIL)
    elif row.role != Role.STUDENT:
        row.errors.append(RowErrorCode.MISSING_EMAIL)
