from datetime import timedelta

import pytest

from sunslate.plans.models import ActivityPhase
from sunslate.schools.models import Role
from tests.support.client import create_client
from tests.support.factories import (
    create_activity,
    create_enrolment,
    create_membership,
)
from tests.support.requests import build_progress_path


@pytest.fixture
def classmate(school, school_class):
    membership = create_membership(school, Role.STUDENT, display_name="Dev Kapoor")
    create_enrolment(school_class, membership)
    return membership


@pytest.fixture
def completed_assignment(student_client, assignment, preread):
    student_client.put(build_progress_path(assignment, preread), json={})
    return assignment


def get_student_percentages(client, school_class):
    rows = client.get(f"/classes/{school_class.id}/completion").json["students"]
    return {row["student"]["displayName"]: row["completionPercent"] for row in rows}


def test_completion_is_the_share_of_home_activities(
    teacher_client, school_class, completed_assignment
):
    create_activity(completed_assignment.plan)
    create_activity(completed_assignment.plan)
    create_activity(completed_assignment.plan, phase=ActivityPhase.CLASS)

    assert get_student_percentages(teacher_client, school_class) == {"Anaya Rao": 33.3}


def test_completion_is_null_without_assignments(teacher_client, school_class):
    assert get_student_percentages(teacher_client, school_class) == {"Anaya Rao": None}


def test_work_due_before_enrolment_is_not_counted(teacher_client, school, school_class, assignment):
    newcomer = create_membership(school, Role.STUDENT, display_name="Zoya Ali")
    create_enrolment(school_class, newcomer, enrolled_at=assignment.due_at + timedelta(hours=1))

    assert get_student_percentages(teacher_client, school_class)["Zoya Ali"] is None


def test_teacher_gets_the_completion_of_the_class(teacher_client, classmate, completed_assignment):
    [overview] = teacher_client.get("/classes").json["items"]

    assert overview["current"]["completionPercent"] == 50


def test_student_gets_only_their_own_completion(classmate, completed_assignment):
    [overview] = create_client(classmate).get("/classes").json["items"]

    assert overview["current"]["completionPercent"] == 0
