"""Applies the editor's list of activities to a plan."""

from sunslate.assessments.models import Assessment
from sunslate.clock import get_current_time
from sunslate.errors import InvalidInputError
from sunslate.media.models import MediaKind
from sunslate.plans.access import get_attachable_media
from sunslate.plans.models import Activity, ActivityType, LessonPlan
from sunslate.plans.schemas import ActivityContent
from sunslate.plans.snapshots import get_attachable_snapshot
from sunslate.schools.models import Membership

MEDIA_KIND_BY_ACTIVITY_TYPE = {
    ActivityType.VIDEO: MediaKind.VIDEO,
    ActivityType.PREREAD: MediaKind.PDF,
    ActivityType.IMAGE: MediaKind.IMAGE,
}


def replace_activities(
    owner: Membership, plan: LessonPlan, contents: list[ActivityContent]
) -> None:
    remove_unlisted_activities(plan, contents)
    activities_by_id = {activity.id: activity for activity in plan.all_activities}
    for order, content in enumerate(contents):
        activity = activities_by_id.get(content.id) or Activity(id=content.id, type=content.type)
        update_activity(owner, activity, content)
        activity.order = order
        if content.id not in activities_by_id:
            plan.all_activities.append(activity)


def remove_unlisted_activities(plan: LessonPlan, contents: list[ActivityContent]) -> None:
    listed_ids = {content.id for content in contents}
    for activity in plan.activities:
        if activity.id in listed_ids:
            continue
        if activity.is_published:
            activity.removed_at = get_current_time()
        else:
            plan.all_activities.remove(activity)


def update_activity(owner: Membership, activity: Activity, content: ActivityContent) -> None:
    if content.type is not activity.type:
        raise InvalidInputError("invalid_input", f"type of activity {activity.id} cannot change")
    if content.media_id != activity.media_id:
        media_id, kind = content.media_id, MEDIA_KIND_BY_ACTIVITY_TYPE.get(content.type)
        activity.media = get_attachable_media(owner, media_id, kind) if media_id else None
    if content.type is ActivityType.SNAPSHOT and content.snapshot_id != activity.snapshot_id:
        snapshot_id = content.snapshot_id
        activity.snapshot = get_attachable_snapshot(owner, snapshot_id) if snapshot_id else None
    activity.phase = content.phase
    activity.title = content.title
    activity.body = content.body
    activity.link_url = str(content.link_url) if content.link_url else None
    activity.duration_sec = content.duration_sec
    activity.removed_at = None
    if activity.type is ActivityType.ASSESSMENT:
        activity.assessment = activity.assessment or Assessment(id=activity.id)
        activity.assessment.title = content.title
        activity.duration_sec = activity.assessment.time_limit_sec
