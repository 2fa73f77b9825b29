from datetime import timedelta

from sunslate.clock import get_current_time
from sunslate.schools.models import Role
from tests.support.assessment_factories import create_assessment
from tests.support.factories import (
    create_assignment,
    create_class,
    create_enrolment,
    create_membership,
    create_published_plan,
)
from tests.support.requests import build_progress_path


def list_report_students(client, assignment):
    return client.get(f"/assignments/{assignment.id}/report").json["students"]


def get_due_activities(client, school_class, student):
    return client.get(f"/classes/{school_class.id}/students/{student.id}/due-activities")


def test_report_shows_who_has_not_done_an_activity(
    teacher_client, student_client, school, assignment, preread
):
    classmate = create_membership(school, Role.STUDENT, display_name="Dev Kumar")
    create_enrolment(assignment.school_class, classmate)
    student_client.put(build_progress_path(assignment, preread), json={})

    students = list_report_students(teacher_client, assignment)

    assert {row["student"]["displayName"]: row["percentByActivity"] for row in students} == {
        "Anaya Rao": {str(preread.id): 100},
        "Dev Kumar": {str(preread.id): 0},
    }


def test_report_omits_a_student_enrolled_after_the_due_time(teacher_client, school, assignment):
    create_enrolment(
        assignment.school_class,
        create_membership(school, Role.STUDENT),
        enrolled_at=assignment.due_at + timedelta(days=1),
    )

    assert len(list_report_students(teacher_client, assignment)) == 1


def test_report_omits_an_assessment_that_closed_before_enrolment(
    teacher_client, school, assignment, preread
):
    create_assessment(assignment.plan, closes_at=get_current_time() - timedelta(hours=1))
    new_student = create_membership(school, Role.STUDENT, display_name="Dev Kumar")
    create_enrolment(assignment.school_class, new_student, enrolled_at=get_current_time())

    _, new_student_row = list_report_students(teacher_client, assignment)

    assert new_student_row["percentByActivity"] == {str(preread.id): 0}


def test_teacher_gets_due_activities_of_their_own_class_only(
    teacher_client, school, student, assignment
):
    colleague = create_membership(school, Role.TEACHER)
    other_class = create_class(school, teachers=[colleague], students=[student])
    create_assignment(create_published_plan(colleague), other_class)

    items = get_due_activities(teacher_client, assignment.school_class, student).json["items"]

    assert [item["assignment"]["id"] for item in items] == [str(assignment.id)]


def test_student_outside_the_class_is_not_found(teacher_client, school, school_class):
    outsider = create_membership(school, Role.STUDENT)

    assert get_due_activities(teacher_client, school_class, outsider).status_code == 404
