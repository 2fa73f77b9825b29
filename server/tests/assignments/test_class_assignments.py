from datetime import date, timedelta

from sunslate.schools.models import Role
from tests.support.client import create_client
from tests.support.factories import (
    create_activity,
    create_assignment,
    create_enrolment,
    create_membership,
    create_plan,
    create_published_plan,
)
from tests.support.requests import build_progress_path


def list_progress_counts(client, school_class):
    items = client.get(f"/classes/{school_class.id}/assignments").json["items"]
    return [(item["completedCount"], item["requiredCount"]) for item in items]


def list_assignable_titles(client, school_class):
    items = client.get(f"/classes/{school_class.id}/assignable-plans").json["items"]
    return [item["title"] for item in items]


def change_dates(client, assignment, start_date, due_at):
    return client.put(
        f"/assignments/{assignment.id}/dates", json={"startDate": start_date, "dueAt": due_at}
    )


def test_class_page_counts_completed_home_activities(student_client, assignment, preread):
    create_activity(assignment.plan)
    student_client.put(build_progress_path(assignment, preread), json={})

    assert list_progress_counts(student_client, assignment.school_class) == [(1, 2)]


def test_work_due_before_enrolment_is_listed_but_not_required(school, school_class, assignment):
    student = create_membership(school, Role.STUDENT)
    create_enrolment(school_class, student, enrolled_at=assignment.due_at + timedelta(days=1))

    assert list_progress_counts(create_client(student), school_class) == [(0, 0)]


def test_class_page_omits_an_assignment_before_its_start_date(student_client, plan, school_class):
    create_assignment(plan, school_class, start_date=date(2099, 3, 2))

    assert list_progress_counts(student_client, school_class) == []


def test_drafts_and_assigned_plans_are_not_assignable(teacher_client, teacher, assignment):
    create_plan(teacher, title="Draft")
    create_published_plan(teacher, title="Ratios")

    assert list_assignable_titles(teacher_client, assignment.school_class) == ["Ratios"]


def test_assignable_plans_of_the_class_grade_come_first(teacher_client, teacher, school_class):
    create_published_plan(teacher, title="Ratios", grade="8")
    create_published_plan(teacher, title="Quadratics", grade="9")

    assert list_assignable_titles(teacher_client, school_class) == ["Ratios", "Quadratics"]


def test_student_gets_the_changed_due_time(teacher_client, student_client, assignment):
    change_dates(teacher_client, assignment, "2020-01-06", "2099-03-03T18:29:00Z")

    response = student_client.get(f"/assignments/{assignment.id}")

    assert response.json["dueAt"] == "2099-03-03T18:29:00Z"


def test_changed_due_time_cannot_precede_the_start_date(teacher_client, assignment):
    response = change_dates(teacher_client, assignment, "2099-03-05", "2099-03-03T18:29:00Z")

    assert response.json["code"] == "due_before_start"
