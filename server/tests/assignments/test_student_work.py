from datetime import date, timedelta

import pytest

from sunslate.clock import get_current_time
from sunslate.plans.models import ActivityPhase
from sunslate.schools.models import Role
from tests.support.assessment_factories import create_assessment
from tests.support.client import create_client
from tests.support.factories import (
    create_activity,
    create_assignment,
    create_enrolment,
    create_membership,
    create_published_plan,
)
from tests.support.requests import build_progress_path


def list_due_plan_titles(client):
    return [item["assignment"]["title"] for item in client.get("/due-activities").json["items"]]


def test_due_activities_are_ordered_by_due_date(student_client, teacher, school_class):
    for title, day_count in [("Later", 5), ("Sooner", 1)]:
        due_at = get_current_time() + timedelta(days=day_count)
        create_assignment(create_published_plan(teacher, title=title), school_class, due_at=due_at)

    assert list_due_plan_titles(student_client) == ["Sooner", "Later"]


def test_completed_activity_is_no_longer_due(student_client, assignment, preread):
    student_client.put(build_progress_path(assignment, preread), json={})

    assert list_due_plan_titles(student_client) == []


def test_class_activity_is_not_due(student_client, assignment):
    create_activity(assignment.plan, phase=ActivityPhase.CLASS)

    assert len(list_due_plan_titles(student_client)) == 1


@pytest.mark.parametrize(
    ("school_time", "expected_status"), [("2099-03-01T23:59", 403), ("2099-03-02T00:00", 200)]
)
def test_assignment_opens_at_school_midnight(
    student, plan, school_class, clock, school_time, expected_status
):
    assignment = create_assignment(plan, school_class, start_date=date(2099, 3, 2))
    clock.move_to(f"{school_time}+05:30")

    response = create_client(student).get(f"/assignments/{assignment.id}")

    assert response.status_code == expected_status


def test_unpublished_activity_is_absent_from_the_assignment(student_client, assignment):
    create_activity(assignment.plan, title="Not published", published_at=None)

    assert "Not published" not in student_client.get(f"/assignments/{assignment.id}").text


@pytest.fixture
def new_student_client(school, school_class):
    membership = create_membership(school, Role.STUDENT)
    create_enrolment(school_class, membership, enrolled_at=get_current_time())
    return create_client(membership)


def test_work_that_was_due_before_enrolment_is_exempt(
    new_student_client, plan, school_class, preread
):
    due_at = get_current_time() - timedelta(hours=1)
    assignment = create_assignment(plan, school_class, due_at=due_at)

    response = new_student_client.get(f"/assignments/{assignment.id}")

    assert response.json["exemptActivityIds"] == [str(preread.id)]


def test_assessment_that_closed_before_enrolment_is_exempt(new_student_client, assignment):
    closes_at = get_current_time() - timedelta(hours=1)
    assessment = create_assessment(assignment.plan, closes_at=closes_at)

    response = new_student_client.get(f"/assignments/{assignment.id}")

    assert response.json["exemptActivityIds"] == [str(assessment.id)]
