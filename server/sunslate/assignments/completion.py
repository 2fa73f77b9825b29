"""Completion is the share of the required home activities that are complete."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import InstrumentedAttribute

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

IS_PROGRESS_OF_ENROLMENT = and_(
    ActivityProgress.assignment_id == Assignment.id,
    ActivityProgress.activity_id == Activity.id,
    ActivityProgress.student_id == Enrolment.student_id,
)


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
        .join(Enrolment, IS_REQUIRED_OF_ENROLMENT)
        .outerjoin(ActivityProgress, IS_PROGRESS_OF_ENROLMENT)
        .where(*conditions)
        .group_by(group_by)
    )
    return {
        key: calculate_percentage(completed_count, required_count)
        for key, completed_count, required_count in rows
    }
