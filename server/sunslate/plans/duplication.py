from uuid import uuid4

from sunslate.assessments.duplication import copy_assessment
from sunslate.classes.labels import get_school_labels, match_label
from sunslate.extensions import db
from sunslate.plans.access import list_readable_activities
from sunslate.plans.models import Activity, LessonPlan
from sunslate.schools.models import Membership
from sunslate.usage.models import UsageEventKind
from sunslate.usage.service import record_usage_event


def duplicate_plan(teacher: Membership, original: LessonPlan, title: str) -> LessonPlan:
    school = teacher.require_school()
    labels = get_school_labels(school.id)
    activities = list_readable_activities(teacher, original)
    plan = LessonPlan(
        school=school,
        owner=teacher,
        title=title,
        subject=match_label(original.subject, labels.subjects),
        grade=match_label(original.grade, labels.grades),
        objectives=original.objectives,
        all_activities=[copy_activity(activity) for activity in activities],
    )
    db.session.add(plan)
    plan.creation_event = record_usage_event(
        teacher, UsageEventKind.PLAN_CREATED, grade=plan.grade, subject=plan.subject
    )
    db.session.flush()
    return plan


def copy_activity(activity: Activity) -> Activity:
    """Return an unpublished copy that refers to the same media file."""
    copy_id = uuid4()
    return Activity(
        id=copy_id,
        order=activity.order,
        phase=activity.phase,
        type=activity.type,
        title=activity.title,
        media=activity.media,
        body=activity.body,
        link_url=activity.link_url,
        snapshot_id=activity.snapshot_id,
        duration_sec=activity.duration_sec,
        assessment=copy_assessment(activity.assessment, copy_id) if activity.assessment else None,
    )
