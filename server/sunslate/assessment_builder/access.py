"""An assessment is readable and editable exactly when the plan of its activity is."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from sunslate.assessments.models import Assessment
from sunslate.errors import NotFoundError
from sunslate.extensions import db
from sunslate.plans.access import get_readable_plan, list_readable_activities, lock_own_plan
from sunslate.plans.models import Activity, LessonPlan
from sunslate.schools.models import Membership


class AssessmentInPlan(NamedTuple):
    assessment: Assessment
    plan: LessonPlan
    activity: Activity


def get_readable_assessment(membership: Membership, assessment_id: UUID) -> AssessmentInPlan:
    plan = get_readable_plan(membership, get_plan_id(assessment_id))
    source = load_assessment(plan, assessment_id)
    # The owner also reads a removed assessment, whose results can still need a correction.
    is_owner = plan.owner_id == membership.id
    if not is_owner and source.activity not in list_readable_activities(membership, plan):
        raise NotFoundError("Assessment not found")
    return source


def lock_own_assessment(membership: Membership, assessment_id: UUID) -> AssessmentInPlan:
    """Lock the plan against publishing, and the assessment against the start of an attempt."""
    plan = lock_own_plan(membership, get_plan_id(assessment_id))
    # FOR NO KEY UPDATE: FOR UPDATE would deadlock with the foreign key check of a running submit.
    db.session.execute(
        select(Assessment.id).where(Assessment.id == assessment_id).with_for_update(key_share=True)
    )
    return load_assessment(plan, assessment_id)


def get_plan_id(assessment_id: UUID) -> UUID:
    plan_id = db.session.scalar(
        select(Activity.plan_id).where(Activity.assessment_id == assessment_id)
    )
    if plan_id is None:
        raise NotFoundError("Assessment not found")
    return plan_id


def load_assessment(plan: LessonPlan, assessment_id: UUID) -> AssessmentInPlan:
    activity = db.session.get(Activity, assessment_id)
    if activity is None or activity.assessment is None:
        raise NotFoundError("Assessment not found")
    return AssessmentInPlan(activity.assessment, plan, activity)
