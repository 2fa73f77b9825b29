import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from sunslate.extensions import db
from sunslate.roster.imports.schemas import ImportOptions, NameAnswer
from sunslate.roster.imports.service import commit_import
from tests.support.roster import build_csv

OPTIONS = {"createClasses": True, "issueAccessCodes": True}
REPEATED_NAME_LINES = ("Ann,,student,8A", "Ann,,student,8B")


def import_students(roster, *lines, **options):
    """Commit `lines`, and return the name and the class codes of each student of the school."""
    roster.commit_import(build_csv(*lines), **OPTIONS, **options)
    students = roster.list_members("student")
    return sorted((student["displayName"], student["classCodes"]) for student in students)


def preview_errors(roster, *lines, **options):
    rows = roster.preview_import(build_csv(*lines), **OPTIONS, **options)["rows"]
    return [row["errors"] for row in rows]


def test_rows_with_one_address_are_one_student(roster):
    lines = ("Ann,ann@x.example,student,8A", "ANN,Ann@x.example,student,8B")

    assert import_students(roster, *lines) == [("Ann", ["8A", "8B"])]


def test_curly_and_straight_apostrophes_are_one_name(roster):
    lines = ("Ann O'Neil,ann@x.example,student,8A", "Ann O’Neil,ann@x.example,student,8B")

    assert preview_errors(roster, *lines) == [[], []]


def test_one_name_with_two_addresses_is_two_students(roster):
    lines = ("Ann,ann1@x.example,student,8A", "Ann,ann2@x.example,student,8A")

    assert import_students(roster, *lines) == [("Ann", ["8A"]), ("Ann", ["8A"])]


def test_second_name_for_an_address_is_rejected(roster):
    lines = ("Ann,family@x.example,student", "Ben,family@x.example,student")

    assert preview_errors(roster, *lines) == [[], ["emailConflict"]]


def test_other_name_for_the_address_of_a_member_is_rejected(roster, student):
    assert preview_errors(roster, f"Ben Rao,{student.email},student") == [["emailConflict"]]


def test_rows_without_an_address_are_matched_by_external_id(roster):
    lines = ("Ann,,student,8A,1", "Ann,,student,8B,1.0", "Ann,,student,8A,2")

    assert import_students(roster, *lines) == [("Ann", ["8A"]), ("Ann", ["8A", "8B"])]


def test_second_name_for_an_external_id_is_rejected(roster):
    lines = ("Ann,,student,,1", "Ben,,student,,1")

    assert preview_errors(roster, *lines) == [[], ["externalIdConflict"]]


def test_new_address_for_an_external_id_does_not_duplicate_the_student(roster):
    import_students(roster, "Ann,,student,,1")

    assert preview_errors(roster, "Ann,ann@x.example,student,,1") == [["externalIdConflict"]]


def test_external_id_is_stored_for_a_member_matched_by_address(roster, student):
    import_students(roster, f"Anaya Rao,{student.email},student,,7")

    assert student.external_id == "7"


def test_preview_asks_about_a_repeated_name(roster):
    preview = roster.preview_import(build_csv(*REPEATED_NAME_LINES), **OPTIONS)

    assert preview["repeatedNames"] == [
        {"name": "Ann", "lineNumbers": [2, 3], "classCodes": ["8A", "8B"], "existingCount": 0}
    ]


@pytest.mark.parametrize(
    ("name_answers", "expected_students"),
    [
        ({}, []),
        ({"Ann": "sameStudent"}, [("Ann", ["8A", "8B"])]),
        ({"Ann": "differentStudents"}, [("Ann", ["8A"]), ("Ann", ["8B"])]),
    ],
)
def test_answer_decides_a_repeated_name(roster, name_answers, expected_students):
    students = import_students(roster, *REPEATED_NAME_LINES, nameAnswers=name_answers)

    assert students == expected_students


def test_preview_asks_about_the_name_of_a_student_of_another_class(roster):
    import_students(roster, "Ann,,student,8A")

    assert preview_errors(roster, "Ann,,student,8B") == [["repeatedName"]]


def test_second_import_does_not_ask_again(roster):
    import_students(roster, *REPEATED_NAME_LINES, nameAnswers={"Ann": "differentStudents"})

    assert preview_errors(roster, *REPEATED_NAME_LINES) == [[], []]


def test_same_student_is_ambiguous_among_existing_namesakes(roster):
    import_students(roster, "Ann,,student,8A,1", "Ann,,student,8B,2")

    errors = preview_errors(roster, "Ann,,student,8C", nameAnswers={"Ann": "sameStudent"})

    assert errors == [["ambiguousName"]]


LINES = st.tuples(
    st.sampled_from(["Ann", "Ben"]),
    st.sampled_from(["", "", "a@x.example", "b@x.example"]),
    st.sampled_from(["student", "student", "teacher"]),
    st.sampled_from(["", "8A", "8B"]),
    st.sampled_from(["", "", "1", "2"]),
).map(",".join)
FILES = st.lists(LINES, min_size=1, max_size=5).map(lambda lines: build_csv(*lines))


@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(earlier_file=FILES, data=FILES, answer=st.sampled_from(NameAnswer))
def test_repeating_an_import_changes_nothing(manager, school, earlier_file, data, answer):
    options = ImportOptions(**OPTIONS, name_answers={"Ann": answer})
    commit_import(manager, school, earlier_file, options)
    commit_import(manager, school, data, options)

    summary = commit_import(manager, school, data, options)

    db.session.rollback()
    counts = summary.model_dump(exclude={"unchanged_row_count", "rejected_row_count"})
    assert set(counts.values()) == {0}
