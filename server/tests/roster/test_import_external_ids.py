"""A file that adds an `external_id` to students who were imported without one."""

import pytest

from tests.support.roster import build_csv

OPTIONS = {"createClasses": True, "issueAccessCodes": True}


@pytest.fixture(autouse=True)
def import_student_without_id(roster):
    roster.commit_import(build_csv("Ann,,student,8A"), **OPTIONS)


def import_students(roster, *lines, **options):
    """Commit `lines`, and return the id and the class codes of each student of the school."""
    roster.commit_import(build_csv(*lines), **OPTIONS, **options)
    students = roster.list_members("student")
    return sorted((student["externalId"] or "", student["classCodes"]) for student in students)


def import_namesake(roster, class_code):
    lines = ("Ann,,student,8A", f"Ann,,student,{class_code}")
    import_students(roster, *lines, nameAnswers={"Ann": "differentStudents"})


def preview_errors(roster, *lines, **options):
    rows = roster.preview_import(build_csv(*lines), **OPTIONS, **options)["rows"]
    return [row["errors"] for row in rows]


@pytest.mark.parametrize("line", ["Ann,,student,8A,1", "Ann,,student,,1"])
def test_id_is_stored_for_the_existing_student(roster, line):
    assert import_students(roster, line) == [("1", ["8A"])]


def test_preview_marks_the_row_that_adds_an_id(roster):
    preview = roster.preview_import(build_csv("Ann,,student,8A,1"))

    assert preview["rows"][0]["outcome"] == "newExternalId"


def test_summary_counts_an_id_once_for_all_its_rows(roster):
    summary = roster.commit_import(build_csv("Ann,,student,8A,1", "Ann,,student,8B,1"), **OPTIONS)

    assert summary["newExternalIdCount"] == 1


def test_summary_counts_the_id_of_a_member_matched_by_address(roster, student):
    preview = roster.preview_import(build_csv(f"Anaya Rao,{student.email},student,,7"))

    assert preview["summary"]["newExternalIdCount"] == 1


def test_one_common_class_matches_all_rows_of_an_id(roster):
    students = import_students(roster, "Ann,,student,8B,1", "Ann,,student,8A,1")

    assert students == [("1", ["8A", "8B"])]


def test_namesakes_get_the_id_of_their_own_class(roster):
    import_namesake(roster, "8B")

    students = import_students(roster, "Ann,,student,8B,1", "Ann,,student,8A,2")

    assert students == [("1", ["8B"]), ("2", ["8A"])]


@pytest.mark.parametrize("existing_id", ["", "1"])
def test_namesake_is_new_if_another_row_is_the_existing_student(roster, existing_id):
    students = import_students(roster, "Ann,,student,8B,2", f"Ann,,student,8A,{existing_id}")

    assert students == [(existing_id, ["8A"]), ("2", ["8B"])]


def test_stored_id_is_never_replaced(roster):
    import_students(roster, "Ann,,student,8A,1")

    assert import_students(roster, "Ann,,student,8A,2") == [("1", ["8A"]), ("2", ["8A"])]


def test_preview_asks_once_about_the_rows_of_other_classes(roster):
    preview = roster.preview_import(build_csv("Ann,,student,8B", "Ann,,student,8C,1"), **OPTIONS)

    assert preview["repeatedNames"] == [
        {"name": "Ann", "lineNumbers": [2, 3], "classCodes": ["8B", "8C"], "existingCount": 1}
    ]


@pytest.mark.parametrize(
    ("name_answers", "expected_students"),
    [
        ({}, [("", ["8A"])]),
        ({"Ann": "sameStudent"}, [("1", ["8A", "8B"])]),
        ({"Ann": "differentStudents"}, [("", ["8A"]), ("1", ["8B"])]),
    ],
)
def test_answer_decides_an_id_in_another_class(roster, name_answers, expected_students):
    students = import_students(roster, "Ann,,student,8B,1", nameAnswers=name_answers)

    assert students == expected_students


def test_id_that_matches_two_students_is_rejected(roster):
    import_namesake(roster, "8A")

    assert preview_errors(roster, "Ann,,student,8A,1") == [["ambiguousExternalId"]]


@pytest.mark.parametrize("class_code", ["8A", "8B"])
def test_two_ids_for_one_student_are_rejected(roster, class_code):
    lines = (f"Ann,,student,{class_code},1", f"Ann,,student,{class_code},2")

    errors = preview_errors(roster, *lines, nameAnswers={"Ann": "sameStudent"})

    assert errors == [["ambiguousExternalId"], ["ambiguousExternalId"]]


def test_ambiguous_id_blocks_the_enrolment_of_a_namesake(roster):
    lines = ("Ann,,student,8B,1", "Ann,,student,8C,2", "Ann,,student,8D")

    students = import_students(roster, *lines, nameAnswers={"Ann": "sameStudent"})

    assert students == [("", ["8A"])]
