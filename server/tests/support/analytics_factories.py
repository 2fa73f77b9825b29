"""Functions that commit the history that reports are calculated from."""

from datetime import timedelta
from decimal import Decimal

from sqlalchemy import update

from sunslate.assessments.models import QuestionType
from sunslate.assignments.models import ActivityProgress
from sunslate.classes.models import Enrolment
from sunslate.clock import get_current_date, get_current_time
from sunslate.extensions import db
from sunslate.plans.models import ActivityPhase
from sunslate.schools.models import Role
from sunslate.usage.models import UsageEvent
from tests.support.assessment_factories import build_question, create_assessment, create_submission
from tests.support.factories import (
    create_assignment,
    create_enrolment,
    create_membership,
    create_published_plan,
    save_record,
)


def enrol_new_student(school_class, name="Dev Kapoor"):
    student = create_membership(school_class.school, Role.STUDENT, display_name=name)
    create_enrolment(school_class, student)
    return student


def unenrol_student(school_class, student):
    db.session.execute(
        update(Enrolment)
        .filter_by(class_id=school_class.id, student_id=student.id)
        .values(unenrolled_at=get_current_time())
    )
    db.session.commit()


def create_assessed_assignment(school_class, days_ago=7, **overrides):
    """Assign a home pre-read and a class assessment of 100 points, due two days after the start."""
    plan = create_published_plan(school_class.teachers[0])
    question = build_question(QuestionType.LONG, points=Decimal(100))
    create_assessment(plan, [question], ActivityPhase.CLASS)
    dates = {
        "start_date": get_current_date(school_class.school.timezone) - timedelta(days=days_ago),
        "due_at": get_current_time() - timedelta(days=days_ago - 2),
    }
    return create_assignment(plan, school_class, **{**dates, **overrides})


def get_assessment(assignment):
    return assignment.plan.activities[1].assessment


def create_result(assignment, student, percent, **overrides):
    points = [Decimal(str(percent))]
    return create_submission(assignment, get_assessment(assignment), student, points, **overrides)


def create_progress(assignment, student, percent=100, **overrides):
    """Record progress on the assignment's first activity."""
    defaults = {
        "assignment_id": assignment.id,
        "activity_id": assignment.plan.activities[0].id,
        "student_id": student.id,
        "percent": percent,
        "completed_at": get_current_time() if percent == 100 else None,
    }
    return save_record(ActivityProgress, defaults, overrides)


def create_usage_event(membership, kind, days_ago=0, **overrides):
    defaults = {
        "school_id": membership.school_id,
        "membership_id": membership.id,
        "role": membership.role,
        "kind": kind,
        "at": get_current_time() - timedelta(days=days_ago),
    }
    return save_record(UsageEvent, defaults, overrides)
