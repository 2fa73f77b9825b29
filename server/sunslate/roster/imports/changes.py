"""Calculates what an import changes. The preview and the commit both start from it."""

from dataclasses import dataclass, field

from sqlalchemy import select

from sunslate.classes.models import Class
from sunslate.extensions import db
from sunslate.roster.access import is_active_class
from sunslate.roster.imports.directory import Identity, build_match_key, load_directory
from sunslate.roster.imports.matching import match_rows
from sunslate.roster.imports.rows import ImportRow, apply_options, validate_row
from sunslate.roster.imports.schemas import (
    ImportOptions,
    ImportSummary,
    RepeatedName,
    RowErrorCode,
    RowOutcome,
)
from sunslate.roster.parser import RosterRow
from sunslate.schools.models import Membership, School


@dataclass
class ImportChanges:
    """Classes are keyed by the match key of their code."""

    rows: list[ImportRow]
    repeated_names: list[RepeatedName]
    existing_classes: dict[str, Class]
    new_class_codes: dict[str, str] = field(default_factory=dict)
    accepted_identities: set[Identity] = field(default_factory=set)
    new_identities: list[Identity] = field(default_factory=list)
    new_class_members: list[tuple[str, Identity]] = field(default_factory=list)

    def has_unknown_class(self, row: ImportRow) -> bool:
        return bool(row.class_key) and row.class_key not in self.existing_classes

    def accept_row(self, row: ImportRow, identity: Identity) -> None:
        row.outcome = RowOutcome.UNCHANGED
        if identity.has_new_external_id():
            row.outcome = RowOutcome.NEW_EXTERNAL_ID
        if self.has_unknown_class(row):
            self.new_class_codes.setdefault(row.class_key, row.class_code)
        if row.class_key and row.class_key not in identity.class_keys:
            row.outcome = RowOutcome.NEW_CLASS_MEMBER
            identity.class_keys.add(row.class_key)
            self.new_class_members.append((row.class_key, identity))
        if identity.membership is None and identity not in self.accepted_identities:
            row.outcome = RowOutcome.NEW_MEMBER
            self.new_identities.append(identity)
        self.accepted_identities.add(identity)

    def list_unknown_class_codes(self) -> list[str]:
        unknown_rows = filter(self.has_unknown_class, reversed(self.rows))
        return sorted({row.class_key: row.class_code for row in unknown_rows}.values())

    def build_summary(self) -> ImportSummary:
        invitation_count = sum(bool(identity.email) for identity in self.new_identities)
        outcomes = [row.outcome for row in self.rows]
        return ImportSummary(
            invitation_count=invitation_count,
            access_code_count=len(self.new_identities) - invitation_count,
            new_class_count=len(self.new_class_codes),
            new_class_member_count=len(self.new_class_members),
            new_external_id_count=sum(
                identity.has_new_external_id() for identity in self.accepted_identities
            ),
            unchanged_row_count=outcomes.count(RowOutcome.UNCHANGED),
            rejected_row_count=outcomes.count(RowOutcome.REJECTED),
        )


def calculate_changes(
    manager: Membership, school: School, parsed_rows: list[RosterRow], options: ImportOptions
) -> ImportChanges:
    rows = list(apply_options(parsed_rows, options))
    for row in rows:
        validate_row(row, manager)
    valid_rows = [row for row in rows if not row.errors]
    repeated_names = match_rows(valid_rows, load_directory(school), options.name_answers)
    changes = ImportChanges(rows, repeated_names, find_classes(school))
    for row in rows:
        if changes.has_unknown_class(row) and not options.create_classes:
            row.errors.append(RowErrorCode.UNKNOWN_CLASS)
        if row.identity and not row.errors:
            changes.accept_row(row, row.identity)
    return changes


def find_classes(school: School) -> dict[str, Class]:
    classes = db.session.scalars(select(Class).where(is_active_class(school)))
    return {build_match_key(school_class.code): school_class for school_class in classes}
