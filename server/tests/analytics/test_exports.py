import csv

from sunslate.auth.models import Language
from sunslate.schools.models import Role
from tests.analytics.reports import request_report
from tests.support.analytics_factories import create_progress, create_result, get_assessment
from tests.support.factories import create_membership


def read_rows(client, path, **query):
    text = request_report(client, f"{path}.csv", **query).data.decode("utf-8-sig")
    return list(csv.reader(text.splitlines()))


def test_school_table_leaves_missing_figures_empty(group_client, assignment, student, sister_class):
    create_progress(assignment, student)
    create_result(assignment, student, 80)

    assert read_rows(group_client, "performance") == [
        ["School", "Students", "Average score (%)", "Completion (%)", "At risk"],
        ["Hillview", "0", "", "", ""],
        ["Riverside", "1", "80.0", "100.0", "0"],
    ]


def test_class_table_names_the_teachers(manager_client, assignment):
    assert read_rows(manager_client, "performance")[1:] == [
        ["Maths 8A", "Term 2", "Meera Iyer", "1", "", "0.0", "1"]
    ]


def test_student_table_gives_the_risk_reasons(teacher_client, school_class, assignment, student):
    create_result(assignment, student, 30)

    assert read_rows(teacher_client, f"classes/{school_class.id}/students")[1:] == [
        ["Anaya Rao", "30.0", "0.0", "0", "Low average, Low completion"]
    ]


def test_assessment_table_has_the_averages(teacher_client, school_class, assignment, student):
    create_result(assignment, student, 30)

    assert read_rows(teacher_client, f"classes/{school_class.id}/assessments")[1:] == [
        ["Right triangles", str(assignment.start_date), "1", "30.0"]
    ]


def test_question_table_has_the_accuracy(teacher_client, assignment, student):
    create_result(assignment, student, 30)
    path = f"assignments/{assignment.id}/assessments/{get_assessment(assignment).id}/questions"

    assert read_rows(teacher_client, path)[1:] == [
        ["1", "How high does the ladder reach?", "30.0", "", ""]
    ]


def test_assignment_without_a_result_has_a_row(teacher_client, assignment, student):
    assert read_rows(teacher_client, f"students/{student.id}/assignments")[1:] == [
        ["Fractions", "Maths 8A", str(assignment.start_date), "0.0", "", "", ""]
    ]


def test_teacher_table_is_not_paginated(group_client, teacher, sister_class):
    rows = read_rows(group_client, "teachers", limit=1)

    assert [row[0] for row in rows] == ["Teacher", "Meera Iyer", "Vikram Sethi"]


def test_name_that_is_a_formula_stays_text(manager_client, school):
    create_membership(school, Role.TEACHER, display_name="=1+1")

    assert read_rows(manager_client, "teachers")[1][0] == "'=1+1"


def test_headers_are_in_the_readers_language(manager_client, manager, database):
    manager.user.language = Language.HINDI
    database.session.commit()

    assert read_rows(manager_client, "teachers")[0][0] == "शिक्षक"
