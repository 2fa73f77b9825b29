"""Matches the rows that have only a name. The manager decides wherever the name is repeated."""

from collections import Counter, defaultdict

from sunslate.roster.imports.directory import Directory, Identity, build_match_key
from sunslate.roster.imports.rows import ImportRow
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
        students = directory.existing_students_by_name[name_key]
        group = NameGroup(name_rows, [student for student in students if student not in excluded])
        if group.needs_answer():
            repeated_names.append(group.build_question())
            group.apply_answer(answers.get(name_key))
        else:
            group.match_single_rows()
    return repeated_names


class NameGroup:
    """The `rows` of the file and the existing `students` that share one name."""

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

    def build_question(self) -> RepeatedName:
        return RepeatedName(
            name=self.rows[0].name,
            line_numbers=[row.line_number for row in self.rows],
            class_codes=sorted({row.class_code for row in self.rows if row.class_code}),
            existing_count=len(self.students),
        )

    def apply_answer(self, answer: NameAnswer | None) -> None:
        if answer is NameAnswer.SAME_STUDENT:
            self.match_same_student()
        elif answer is NameAnswer.DIFFERENT_STUDENTS:
            self.match_different_students()
        else:
            self.reject_rows(RowErrorCode.REPEATED_NAME)

    def match_single_rows(self) -> None:
        for row in self.rows:
            candidates = self.students_by_class[row.class_key]
            assign_identity(row, candidates[0] if candidates else row.build_identity())

    def match_same_student(self) -> None:
        class_keys = {row.class_key for row in self.rows}
        classmates = [student for student in self.students if student.class_keys & class_keys]
        candidates = classmates or self.students or [self.rows[0].build_identity()]
        if len(candidates) > 1:
            self.reject_rows(RowErrorCode.AMBIGUOUS_NAME)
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

    def reject_rows(self, code: RowErrorCode) -> None:
        for row in self.rows:
            row.errors.append(code)


def assign_identity(row: ImportRow, student: Identity) -> None:
    if student.membership or row.allows_access_code:
        row.identity = student
    else:
        row.errors.append(RowErrorCode.MISSING_EMAIL)
