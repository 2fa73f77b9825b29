"""Completion is the share of the required home activities that are complete."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from sunslate.assessments.models import Assessment
from sunslate.assignments.assessment_models import AssessmentOverride, AssessmentWindow
from sunslate.assignments.assessment_windows import (
    IS_CLASS_WINDOW,
    STUDENT_CLOSES_AT,
    is_override_of,
)
from sunslate.assignments.models import ActivityProgress, Assignment
from sunslate.classes.models import Enrolment
from sunslate.extensions import db
from sunslate.percentages import calculate_percentage
from sunslate.plans.models import Activity, ActivityPhase

IS_REQUIRED_ACTIVITY = and_(
    Activity.plan_id == Assignment.plan_id,
    Activity.phase == ActivityPhase.HOME,
    Activity.published_at.is_not(None),
    Activity.removed_at.is_(None),
)

# Work that was due before a student's enrolment is not required of them.
IS_REQUIRED_OF_ENROLMENT = and_(
    Enrolment.class_id == Assignment.class_id,
    Enrolment.enrolled_at <= Assignment.due_at,
    Enrolment.unenrolled_at.is_(None),
)

# Nor is an assessment that had already closed for them. They could not have taken it.
IS_ACTIVITY_OPEN_AT_ENROLMENT = or_(
    Activity.assessment_id.is_(None),
    # No window closes before its assignment starts, so most rows skip the subquery.
    Enrolment.enrolled_at < Assignment.start_date - timedelta(days=1),
    select(Assessment.id)
    .outerjoin(AssessmentWindow, IS_CLASS_WINDOW)
    .outerjoin(AssessmentOverride, is_override_of(Enrolment.student_id))
    .where(Assessment.id == Activity.assessment_id, Enrolment.enrolled_at <= STUDENT_CLOSES_AT)
    .correlate(Activity, Assignment, Enrolment)
    .exists(),
)

IS_ACTIVITY_REQUIRED_OF_ENROLMENT = and_(IS_REQUIRED_OF_ENROLMENT, IS_ACTIVITY_OPEN_AT_ENROLMENT)


def is_progress_of(student_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return and_(
        ActivityProgress.assignment_id == Assignment.id,
        ActivityProgress.activity_id == Activity.id,
        ActivityProgress.student_id == student_id,
    )


IS_PROGRESS_OF_ENROLMENT = is_progress_of(Enrolment.student_id)


def calculate_completion(
    group_by: InstrumentedAttribute[UUID], *conditions: ColumnElement[bool]
) -> dict[UUID, float | None]:
    """Return the completion percentage of current students for each value of `group_by`.

    A value for which nothing is required is absent from the result.
    """
    rows = db.session.execute(
        select(group_by, func.count(ActivityProgress.completed_at), func.count())
        .select_from(Assignment)
        .join(Activity, IS_REQUIRED_ACTIVITY)
        .join(Enrolment, IS_ACTIVITY_REQUIRED_OF_ENROLMENT)
        .outerjoin(ActivityProgress, IS_PROGRESS_OF_ENROLMENT)
        .where(*conditions)
        .group_by(group_by)
    )
    return {
        key: calculate_percentage(completed_count, required_count)
        for key, completed_count, required_count in rows
    }
