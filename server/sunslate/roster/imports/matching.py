"""Matches each row to an identity: by `email`, else by `external_id`, else by `name`."""

from sunslate.roster.imports.directory import Directory, Identity
from sunslate.roster.imports.name_matching import match_rows_by_name
from sunslate.roster.imports.rows import ImportRow
from sunslate.roster.imports.schemas import NameAnswer, RepeatedName, RowErrorCode


def match_rows(
    rows: list[ImportRow], directory: Directory, name_answers: dict[str, NameAnswer]
) -> list[RepeatedName]:
    """Give each of `rows` an identity or an error. Return the names that need an answer."""
    rows_without_email = [row for row in rows if not row.email]
    for row in rows:
        if row.email:
            match_by_email(row, directory)
    for row in rows_without_email:
        if row.external_id:
            match_by_external_id(row, directory)
    return match_rows_by_name(
        [row for row in rows_without_email if not row.external_id],
        directory,
        name_answers,
        excluded={row.identity for row in rows if row.identity},
    )


def match_by_email(row: ImportRow, directory: Directory) -> None:
    owners = directory.identities_by_email[row.email]
    identity = next((owner for owner in owners if owner.role == row.role), None)
    owner = identity or next(iter(owners), None)
    if owner and not owner.has_name(row.name):
        reject_conflict(row, RowErrorCode.EMAIL_CONFLICT, owner)
        return
    id_owner = directory.students_by_external_id.get(row.external_id)
    if id_owner and id_owner is not identity:
        reject_conflict(row, RowErrorCode.EXTERNAL_ID_CONFLICT, id_owner)
        return
    row.identity = identity or directory.add_identity(row.build_identity())
    if row.external_id:
        row.identity.external_id = row.identity.external_id or row.external_id
        directory.students_by_external_id[row.external_id] = row.identity


def match_by_external_id(row: ImportRow, directory: Directory) -> None:
    owner = directory.students_by_external_id.get(row.external_id)
    if owner and owner.has_name(row.name):
        row.identity = owner
    elif owner:
        reject_conflict(row, RowErrorCode.EXTERNAL_ID_CONFLICT, owner)
    elif row.allows_access_code:
        row.identity = directory.add_identity(row.build_identity())
    else:
        row.errors.append(RowErrorCode.MISSING_EMAIL)


def reject_conflict(row: ImportRow, code: RowErrorCode, owner: Identity) -> None:
    row.errors.append(code)
    row.conflicting_name = owner.name
