"""Matches each row to an identity: by `email`, else by a known `external_id`, else by `name`."""

from collections import defaultdict

from sunslate.roster.imports.directory import Directory, Identity, build_match_key
from sunslate.roster.imports.external_id_matching import filter_by_class
from sunslate.roster.imports.name_matching import match_rows_by_name
from sunslate.roster.imports.rows import ImportRow, reject_rows
from sunslate.roster.imports.schemas import NameAnswer, RepeatedName, RowErrorCode
from sunslate.schools.models import Role


def match_rows(
    rows: list[ImportRow], directory: Directory, name_answers: dict[str, NameAnswer]
) -> list[RepeatedName]:
    """Give each of `rows` an identity or an error. Return the names that need an answer."""
    for row in rows:
        if row.email:
            match_by_email(row, directory)
    match_known_external_ids([row for row in rows if row.external_id and not row.email], directory)
    repeated_names = match_rows_by_name(
        [row for row in rows if not row.identity and not row.errors],
        directory,
        name_answers,
        excluded={row.identity for row in rows if row.identity},
    )
    reject_possible_duplicates(rows, directory)
    return repeated_names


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


def match_known_external_ids(rows: list[ImportRow], directory: Directory) -> None:
    """A row with a new id stays unmatched, or is rejected if that id already has another name."""
    new_owners: dict[str, Identity] = {}
    for row in rows:
        known_owner = directory.students_by_external_id.get(row.external_id)
        owner = known_owner or new_owners.setdefault(row.external_id, row.build_identity())
        if owner.has_name(row.name):
            row.identity = known_owner
        else:
            reject_conflict(row, RowErrorCode.EXTERNAL_ID_CONFLICT, owner)


def reject_possible_duplicates(rows: list[ImportRow], directory: Directory) -> None:
    """Reject a new `email` that may belong to a namesake in its class who has no `email` yet.

    A match would give the owner of that address the student's results, on the evidence of a name.
    """
    matched_identities = {row.identity for row in rows}
    rows_by_new_student = defaultdict(list)
    for row in rows:
        if row.email and row.role == Role.STUDENT and row.identity and not row.identity.membership:
            rows_by_new_student[row.identity].append(row)
    for new_student, student_rows in rows_by_new_student.items():
        candidates = [
            student
            for student in directory.existing_students_by_name[build_match_key(new_student.name)]
            if not student.email
            and student not in matched_identities
            and not (student.external_id and new_student.external_id)
        ]
        if filter_by_class(candidates, student_rows):
            reject_rows(student_rows, RowErrorCode.AMBIGUOUS_EMAIL)


def reject_conflict(row: ImportRow, code: RowErrorCode, owner: Identity) -> None:
    row.errors.append(code)
    row.conflicting_name = owner.name
