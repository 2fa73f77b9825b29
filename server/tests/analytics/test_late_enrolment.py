"""A student enrols after a home assessment has closed, but before its assignment is due."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from sunslate.analytics.models import StudentRollup
from sunslate.analytics.tasks import scan_source_changes
from sunslate.assignments.assessment_models import AssessmentOverride, AssessmentWindow
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.schools.models import Role
from tests.support.analytics_factories import create_assessed_assignment, create_progress
from tests.support.assessment_factories import create_assessment
from tests.support.client import create_client
from tests.support.factories import create_enrolment, create_membership, save_record


@pytest.fixture
def assignment(school_class):
    return create_assessed_assignment(school_class, due_at=get_current_time() + timedelta(days=2))


@pytest.fixture
def assessment(assignment):
    return create_assessment(assignment.plan, closes_at=get_current_time() - timedelta(days=1))


@pytest.fixture
def new_student(school, school_class, assignment, assessment):
    membership = create_membership(school, Role.STUDENT)
    create_enrolment(school_class, membership, enrolled_at=get_current_time())
    create_progress(assignment, membership)
    scan_source_changes()
    return membership


def get_required_count(student):
    scan_source_changes()
    return db.session.scalar(
        select(StudentRollup.required_count).where(StudentRollup.student_id == student.id)
    )


def test_closed_assessment_does_not_lower_completion(new_student):
    [overview] = create_client(new_student).get("/classes").json["items"]

    assert overview["current"]["completionPercent"] == 100


def test_closed_assessment_is_not_required_in_reports(new_student):
    assert get_required_count(new_student) == 1


def test_later_default_closing_time_makes_it_required(new_student, assignment, assessment):
    assessment.closes_at = assignment.due_at
    db.session.commit()

    assert get_required_count(new_student) == 2


def test_later_class_window_makes_it_required(new_student, assignment, assessment):
    key = {"assignment_id": assignment.id, "assessment_id": assessment.id}
    save_record(
        AssessmentWindow, key, {"opens_at": get_current_time(), "closes_at": assignment.due_at}
    )

    assert get_required_count(new_student) == 2


def test_override_makes_it_required(new_student, assignment, assessment):
    key = {"assignment_id": assignment.id, "assessment_id": assessment.id}
    save_record(
        AssessmentOverride, key, {"student_id": new_student.id, "closes_at": assignment.due_at}
    )

    assert get_required_count(new_student) == 2
