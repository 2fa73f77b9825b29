"""When an assigned assessment is open.

The class's own window comes first, then the assessment's default, then the assignment's dates.
"""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, select

from sunslate.assessments.models import Assessment
from sunslate.assignments.assessment_models import AssessmentOverride, AssessmentWindow
from sunslate.assignments.models import Assignment
from sunslate.assignments.schemas import TimeWindow
from sunslate.clock import get_current_time
from sunslate.errors import ConflictError, InvalidInputError
from sunslate.extensions import db
from sunslate.plans.models import Activity, LessonPlan
from sunslate.schemas import Statement

CLASS_OPENS_AT = func.coalesce(AssessmentWindow.opens_at, Assessment.opens_at)
CLASS_CLOSES_AT = func.coalesce(AssessmentWindow.closes_at, Assessment.closes_at, Assignment.due_at)
STUDENT_CLOSES_AT = func.greatest(CLASS_CLOSES_AT, AssessmentOverride.closes_at)
STUDENT_TIME_LIMIT_MIN = Assessment.time_limit_min + func.coalesce(
    AssessmentOverride.extra_time_min, 0
)

IS_CLASS_WINDOW = and_(
    AssessmentWindow.assignment_id == Assignment.id, AssessmentWindow.assessment_id == Assessment.id
)


def is_override_of(student_id: SQLColumnExpression[UUID] | UUID) -> ColumnElement[bool]:
    return and_(
        AssessmentOverride.assignment_id == Assignment.id,
        AssessmentOverride.assessment_id == Assessment.id,
        AssessmentOverride.student_id == student_id,
    )


def join_assigned_assessments(statement: Statement) -> Statement:
    """Give `statement` one row per assignment and published assessment, with the class's window."""
    return (
        statement.select_from(Assignment)
        .join(Activity, Activity.plan_id == Assignment.plan_id)
        .join(Activity.assessment)
        .outerjoin(AssessmentWindow, IS_CLASS_WINDOW)
        .where(Activity.published_at.is_not(None))
    )


def select_published_assessments(plan: LessonPlan) -> Select[Assessment]:
    return (
        select(Assessment)
        .join(Activity)
        .where(Activity.plan_id == plan.id)
        .where(Activity.published_at.is_not(None), Activity.removed_at.is_(None))
        .order_by(Activity.order)
    )


def set_class_window(assignment: Assignment, assessment: Assessment, window: TimeWindow) -> None:
    require_ordered_window(window.opens_at, window.closes_at)
    db.session.merge(
        AssessmentWindow(
            assignment_id=assignment.id,
            assessment_id=assessment.id,
            opens_at=window.opens_at,
            closes_at=window.closes_at,
        )
    )


def apply_class_windows(assignment: Assignment, windows: Mapping[UUID, TimeWindow]) -> None:
    """Store `windows` for the new `assignment`, and refuse an assessment that it could not take."""
    for assessment in db.session.scalars(select_published_assessments(assignment.plan)).all():
        if window := windows.get(assessment.id):
            set_class_window(assignment, assessment, window)
    require_open_windows(assignment, max(get_current_time(), assignment.starts_at))


def require_open_windows(assignment: Assignment, starts_at: datetime) -> None:
    """Raise `window_closed` if an assessment of `assignment` has closed by `starts_at`."""
    closed_id = db.session.scalar(
        join_assigned_assessments(select(Assessment.id)).where(
            Assignment.id == assignment.id,
            Activity.removed_at.is_(None),
            starts_at >= CLASS_CLOSES_AT,
        )
    )
    if closed_id:
        raise ConflictError("window_closed", f"Assessment {closed_id} closes before {starts_at}")


def require_ordered_window(opens_at: datetime, closes_at: datetime) -> None:
    if closes_at <= opens_at:
        raise InvalidInputError(
            "closes_before_opening", f"closesAt {closes_at} is not after opensAt {opens_at}"
        )
