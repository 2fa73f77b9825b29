"""Matches the rows without an address or a known id. The manager decides repeated names."""

from collections import Counter, defaultdict

from sunslate.roster.imports.directory import Directory, Identity, build_match_key
from sunslate.roster.imports.external_id_matching import match_new_external_ids
from sunslate.roster.imports.rows import ImportRow, reject_rows
from sunslate.roster.imports.schemas import NameAnswer, RepeatedName, RowErrorCode


def match_rows_by_name(
    rows: list[ImportRow],
    directory: Directory,
    name_answers: dict[str, NameAnswer],
    excluded: set[Identity],
) -> list[RepeatedName]:
    """`excluded` are the students that other rows of the file identify exactly."""
    answers = {build_match_key(name): answer for name, answer in name_answers.items()}
    rows_by_name = defaultdict(list)
    for row in rows:
        rows_by_name[build_match_key(row.name)].append(row)
    repeated_names = []
    for name_key, name_rows in rows_by_name.items():
        namesakes = directory.existing_students_by_name[name_key]
        students = [student for student in namesakes if student not in excluded]
        if uncertain_rows := match_namesakes(name_rows, students, answers.get(name_key)):
            repeated_names.append(build_question(uncertain_rows, students))
    return repeated_names


def match_namesakes(
    rows: list[ImportRow], students: list[Identity], answer: NameAnswer | None
) -> list[ImportRow]:
    """Match the `rows` of one name, and return the ones that depend on `answer`."""
    uncertain_rows = match_new_external_ids(rows, students, answer)
    matched_students = {row.identity for row in rows}
    group = NameGroup(
        [row for row in rows if not row.external_id],
        [student for student in students if student not in matched_students],
    )
    if not group.needs_answer():
        group.match_single_rows()
    elif any(RowErrorCode.AMBIGUOUS_EXTERNAL_ID in row.errors for row in rows):
        # An enrolment would change which student the rejected id matches in the next import.
        reject_rows(group.rows, RowErrorCode.AMBIGUOUS_NAME)
    else:
        group.apply_answer(answer)
        uncertain_rows += group.rows
    return uncertain_rows


def build_question(rows: list[ImportRow], students: list[Identity]) -> RepeatedName:
    return RepeatedName(
        name=rows[0].name,
        line_numbers=sorted(row.line_number for row in rows),
        class_codes=sorted({row.class_code for row in rows if row.class_code}),
        existing_count=len(students),
    )


class NameGroup:
    """The `rows` that have only a name, and the existing `students` of that name."""

    def __init__(self, rows: list[ImportRow], students: list[Identity]) -> None:
        self.rows = rows
        self.students = students
        # A row without a class can be any of the students.
        self.students_by_class = defaultdict(list, {"": list(students)})
        for student in students:
            for class_key in student.class_keys:
                self.students_by_class[class_key].append(student)

    def needs_answer(self) -> bool:
        if not self.students:
            return sum(row.allows_access_code for row in self.rows) > 1
        # A file that was imported before has an existing student for each of its rows.
        row_counts = Counter(row.class_key for row in self.rows)
        return any(
            len(self.students_by_class[class_key]) < row_count
            for class_key, row_count in row_counts.items()
        )

    def apply_answer(self, answer: NameAnswer | None) -> None:
        if answer is NameAnswer.SAME_STUDENT:
            self.match_same_student()
        elif answer is NameAnswer.DIFFERENT_STUDENTS:
            self.match_different_students()
        else:
            reject_rows(self.rows, RowErrorCode.REPEATED_NAME)

    def match_single_rows(self) -> None:
        for row in self.rows:
            candidates = self.students_by_class[row.class_key]
            assign_identity(row, candidates[0] if candidates else row.build_identity())

    def match_same_student(self) -> None:
        class_keys = {row.class_key for row in self.rows}
        classmates = [student for student in self.students if student.class_keys & class_keys]
        candidates = classmates or self.students or [self.rows[0].build_identity()]
        if len(candidates) > 1:
            reject_rows(self.rows, RowErrorCode.AMBIGUOUS_NAME)
            return
        for row in self.rows:
            assign_identity(row, candidates[0])

    def match_different_students(self) -> None:
        """Give each row a student of its own: one that is already in its class, or a new one."""
        matched_students = set()
        for row in self.rows:
            candidates = self.students_by_class[row.class_key]
            unmatched = (student for student in candidates if student not in matched_students)
            student = next(unmatched, None) or row.build_identity()
            matched_students.add(student)
            assign_identity(row, student)


def assign_identity(row: ImportRow, student: Identity) -> None:
    if student.membership or row.allows_access_code:
        row.identity = student
    else:
        row.errors.append(RowErrorCode.MISSING_EMAIL)
