"""The server keeps nothing between the preview and the commit: each receives the whole file."""

from sunslate.extensions import db
from sunslate.roster.class_members import add_class_members
from sunslate.roster.classes.service import build_class
from sunslate.roster.columns import ColumnMapping, is_password_header
from sunslate.roster.imports.changes import ImportChanges, calculate_changes
from sunslate.roster.imports.directory import Identity
from sunslate.roster.imports.schemas import (
    CodePage,
    ImportColumn,
    ImportOptions,
    ImportPreview,
    ImportSummary,
)
from sunslate.roster.members.service import build_membership, issue_credentials
from sunslate.roster.parser import extract_rows, parse_roster_file, resolve_columns
from sunslate.roster.table import CsvTable, read_table
from sunslate.schools.models import Membership, School


def preview_import(
    manager: Membership, school: School, data: bytes, options: ImportOptions
) -> ImportPreview:
    table = read_table(data, options.encoding)
    parsed_rows = extract_rows(table, options.column_mapping)
    changes = calculate_changes(manager, school, parsed_rows, options)
    code_page = options.encoding or CodePage.WESTERN_EUROPEAN
    return ImportPreview(
        encoding=code_page if table.uses_code_page else None,
        columns=list_columns(table, options.column_mapping),
        rows=changes.rows,
        repeated_names=changes.repeated_names,
        unknown_class_codes=changes.list_unknown_class_codes(),
        summary=changes.build_summary(),
    )


def list_columns(table: CsvTable, column_mapping: ColumnMapping) -> list[ImportColumn]:
    indexes = resolve_columns(table, column_mapping)
    return [
        ImportColumn(
            index=index,
            header=header,
            fields=[field for field in indexes if indexes[field] == index],
        )
        for index, header in enumerate(table.headers)
        if header and not is_password_header(header)
    ]


def commit_import(
    manager: Membership, school: School, data: bytes, options: ImportOptions
) -> ImportSummary:
    parsed_rows = parse_roster_file(data, options.column_mapping, options.encoding)
    changes = calculate_changes(manager, school, parsed_rows, options)
    # The summary compares with the stored ids, which `update_members` overwrites.
    summary = changes.build_summary()
    new_classes = {key: build_class(school, code) for key, code in changes.new_class_codes.items()}
    db.session.add_all(new_classes.values())
    classes = changes.existing_classes | new_classes
    members = update_members(changes) | create_members(manager, school, changes)
    add_class_members(
        [(classes[key], members[identity]) for key, identity in changes.new_class_members]
    )
    return summary


def update_members(changes: ImportChanges) -> dict[Identity, Membership]:
    """Store the student ids that the file adds to existing members, and return those members."""
    members = {}
    for identity in changes.accepted_identities:
        if identity.membership:
            identity.membership.external_id = identity.external_id
            members[identity] = identity.membership
    return members


def create_members(
    manager: Membership, school: School, changes: ImportChanges
) -> dict[Identity, Membership]:
    members = {
        identity: build_membership(
            school, identity.role, identity.name, identity.email, identity.external_id
        )
        for identity in changes.new_identities
    }
    db.session.add_all(members.values())
    issue_credentials(manager, list(members.values()))
    return members
