from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select

from sunslate.media.models import MediaFile
from sunslate.plans.models import Activity, LessonPlan
from sunslate.schools.access import is_school_in_scope, load_authorised_record
from sunslate.schools.models import Membership


def is_plan_owner(membership: Membership) -> ColumnElement[bool]:
    return LessonPlan.owner_id == membership.id


def load_own_plan(membership: Membership, statement: Select[LessonPlan]) -> LessonPlan:
    return load_authorised_record(
        statement,
        is_in_scope=is_school_in_scope(membership, LessonPlan.school_id),
        is_allowed=is_plan_owner(membership),
    )


def get_readable_plan(membership: Membership, plan_id: UUID) -> LessonPlan:
    return load_own_plan(membership, select(LessonPlan).where(LessonPlan.id == plan_id))


def lock_own_plan(membership: Membership, plan_id: UUID) -> LessonPlan:
    """Return the plan with its row locked, so that changes to one plan are serialised."""
    statement = select(LessonPlan).where(LessonPlan.id == plan_id).with_for_update()
    return load_own_plan(membership, statement)


def get_attachable_media(membership: Membership, media_id: UUID) -> MediaFile:
    """Return a file that `membership` uploaded or that is in one of its own plans."""
    own_plan_media_ids = select(Activity.media_id).join(LessonPlan).where(is_plan_owner(membership))
    is_attachable = or_(
        MediaFile.uploader_id == membership.id, MediaFile.id.in_(own_plan_media_ids)
    )
    return load_authorised_record(
        select(MediaFile).where(MediaFile.id == media_id),
        is_in_scope=or_(is_school_in_scope(membership, MediaFile.school_id), is_attachable),
        is_allowed=is_attachable,
    )
