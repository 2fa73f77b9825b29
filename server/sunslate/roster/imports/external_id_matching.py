"""Matches the rows with a new `external_id` to the students who were added without one."""

from collections import Counter, defaultdict

from sunslate.roster.imports.directory import Identity
from sunslate.roster.imports.rows import ImportRow, reject_rows
from sunslate.roster.imports.schemas import NameAnswer, RowErrorCode


def match_new_external_ids(
    rows: list[ImportRow], students: list[Identity], answer: NameAnswer | None
) -> list[ImportRow]:
    """Match those of `rows` that have an id, and return the ones that depend on `answer`.

    All `rows` and `students` share one name, so only their classes distinguish them.
    """
    candidates = [student for student in students if not student.external_id]
    rows_by_id = defaultdict(list)
    for row in rows:
        rows_by_id[row.external_id].append(row)
    matches_by_id = {key: filter_by_class(candidates, rows_by_id[key]) for key in rows_by_id}
    match_counts = Counter(student for matches in matches_by_id.values() for student in matches)
    unmatched_students = [student for student in candidates if student not in match_counts]
    # Rows without an id compete for a student in `match_counts`, but `NameGroup` matches them.
    rows_by_id.pop("", None)

    uncertain_groups = []
    for external_id, id_rows in rows_by_id.items():
        matches = matches_by_id[external_id]
        if len(matches) == 1 and match_counts[matches[0]] == 1:
            assign_external_id(id_rows, matches[0])
        elif matches:
            reject_rows(id_rows, RowErrorCode.AMBIGUOUS_EXTERNAL_ID)
        elif unmatched_students:
            uncertain_groups.append(id_rows)
        else:
            assign_new_student(id_rows)
    apply_answer(uncertain_groups, unmatched_students, answer)
    return [row for id_rows in uncertain_groups for row in id_rows]


def filter_by_class(students: list[Identity], rows: list[ImportRow]) -> list[Identity]:
    """Return the `students` in a class of `rows`, or all of them if no row has a class."""
    class_keys = {row.class_key for row in rows if row.class_key}
    return [student for student in students if not class_keys or student.class_keys & class_keys]


def apply_answer(
    row_groups: list[list[ImportRow]], students: list[Identity], answer: NameAnswer | None
) -> None:
    """Each of `row_groups` has one id, and no class in common with any of `students`."""
    for rows in row_groups:
        if answer is None:
            reject_rows(rows, RowErrorCode.REPEATED_NAME)
        elif answer is NameAnswer.DIFFERENT_STUDENTS:
            assign_new_student(rows)
        elif len(row_groups) == len(students) == 1:
            assign_external_id(rows, students[0])
        else:
            reject_rows(rows, RowErrorCode.AMBIGUOUS_EXTERNAL_ID)


def assign_new_student(rows: list[ImportRow]) -> None:
    if any(row.allows_access_code for row in rows):
        assign_external_id(rows, rows[0].build_identity())
    else:
        reject_rows(rows, RowErrorCode.MISSING_EMAIL)


def assign_external_id(rows: list[ImportRow], student: Identity) -> None:
    student.external_id = rows[0].external_id
    for row in rows:
        row.identity = student
