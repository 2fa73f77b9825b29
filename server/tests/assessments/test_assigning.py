from datetime import datetime, timedelta

import pytest

from sunslate.clock import get_current_time
from sunslate.plans.models import ActivityPhase, PlanStatus
from sunslate.schools.models import Role
from tests.support.assessment_factories import create_assessment
from tests.support.assessment_requests import build_window
from tests.support.client import create_client
from tests.support.factories import (
    create_assignment,
    create_enrolment,
    create_membership,
    create_plan,
)
from tests.support.requests import build_assignment_creation


@pytest.fixture
def plan(teacher):
    return create_plan(teacher, status=PlanStatus.PUBLISHED)


@pytest.fixture
def closed_assessment(plan):
    return create_assessment(plan, closes_at=get_current_time())


def list_due_titles(student_client):
    items = student_client.get("/due-activities").json["items"]
    return [item["activity"]["title"] for item in items]


@pytest.mark.usefixtures("closed_assessment")
def test_closed_window_blocks_assigning(plan, school_class, teacher_client):
    creation = build_assignment_creation(plan, school_class)

    assert teacher_client.post("/assignments", json=creation).json["code"] == "window_closed"


def test_class_window_replaces_the_default(
    plan, closed_assessment, school_class, teacher_client, student_client
):
    window = build_window()
    creation = build_assignment_creation(
        plan, school_class, assessmentWindows={str(closed_assessment.id): window}
    )

    teacher_client.post("/assignments", json=creation)

    due_at = student_client.get("/due-activities").json["items"][0]["dueAt"]
    assert datetime.fromisoformat(due_at) == datetime.fromisoformat(window["closesAt"])


def test_due_list_orders_assessments_of_both_phases_by_closing_time(
    assign_assessment, student_client
):
    closes_at = get_current_time() + timedelta(hours=1)
    assign_assessment(title="Later")
    assign_assessment(title="Sooner", phase=ActivityPhase.CLASS, closes_at=closes_at)

    assert list_due_titles(student_client) == ["Sooner", "Later"]


def test_due_list_omits_a_closed_assessment(assign_assessment, student_client):
    assign_assessment(closes_at=get_current_time())

    assert list_due_titles(student_client) == []


def test_due_list_omits_a_submitted_assessment(assessment, student_client):
    assessment.submit_attempt()

    assert list_due_titles(student_client) == []


def test_due_list_has_an_open_assessment_of_work_due_before_the_enrolment(plan, school_class):
    now = get_current_time()
    create_assessment(plan, title="Ratios", closes_at=now + timedelta(days=1))
    create_assignment(plan, school_class, due_at=now - timedelta(minutes=1))
    new_student = create_membership(school_class.school, Role.STUDENT)
    create_enrolment(school_class, new_student, enrolled_at=now)

    assert list_due_titles(create_client(new_student)) == ["Ratios"]


def postpone_assignment(teacher_client, assignment):
    dates = {"startDate": "2099-03-01", "dueAt": "2099-03-03T18:29:00Z"}
    return teacher_client.put(f"/assignments/{assignment.id}/dates", json=dates)


def test_assignment_cannot_be_postponed_past_a_window(assign_assessment, teacher_client):
    assessment = assign_assessment(closes_at=get_current_time() + timedelta(days=1))

    response = postpone_assignment(teacher_client, assessment.assignment)

    assert response.json["code"] == "window_closed"


def test_assessment_without_a_window_is_postponed_with_its_assignment(assessment, teacher_client):
    postpone_assignment(teacher_client, assessment.assignment)

    assert assessment.read_gradebook()["columns"][0]["closesAt"].startswith("2099-03-03")
