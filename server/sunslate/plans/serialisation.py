"""Builds the responses for a plan, which depend on who reads it."""

from collections import Counter

from sunslate.plans.access import get_plan_permission, list_readable_activities
from sunslate.plans.models import ActivityPhase, LessonPlan
from sunslate.plans.schemas import PlanDetail, PlanSummary
from sunslate.plans.snapshots import load_snapshots
from sunslate.schools.models import Membership


def summarise_plan(reader: Membership, plan: LessonPlan) -> PlanSummary:
    phase_counts = Counter(activity.phase for activity in list_readable_activities(reader, plan))
    return PlanSummary(
        id=plan.id,
        school_id=plan.school_id,
        school_name=plan.school.name,
        owner_id=plan.owner_id,
        owner_name=plan.owner.display_name,
        permission=get_plan_permission(reader, plan),
        title=plan.title,
        subject=plan.subject,
        grade=plan.grade,
        status=plan.status,
        is_in_library=plan.is_in_library,
        updated_at=plan.updated_at,
        home_activity_count=phase_counts[ActivityPhase.HOME],
        class_activity_count=phase_counts[ActivityPhase.CLASS],
    )


def describe_plan(reader: Membership, plan: LessonPlan) -> PlanDetail:
    load_snapshots(plan.activities)
    return PlanDetail(
        **dict(summarise_plan(reader, plan)),
        version=plan.version,
        last_save_id=plan.last_save_id,
        objectives=plan.objectives,
        activities=list_readable_activities(reader, plan),
    )
