from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, false, or_, select

from sunslate.assessments.models import Question
from sunslate.errors import ForbiddenError, InvalidInputError
from sunslate.media.models import MediaFile, MediaKind
from sunslate.plans.models import Activity, LessonPlan, PlanShare, PlanStatus, SharePermission
from sunslate.plans.schemas import PlanPermission
from sunslate.schools.access import is_school_in_scope, load_authorised_record
from sunslate.schools.models import Membership, MembershipStatus, Role, School


def is_plan_owner(membership: Membership) -> ColumnElement[bool]:
    return LessonPlan.owner_id == membership.id


def is_sharing_school(
    membership: Membership, school_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """Match the schools with which a teacher exchanges plans. Other roles have none."""
    if membership.role is not Role.TEACHER:
        return false()
    if membership.organisation.group_sharing:
        school_ids = select(School.id).where(School.org_id == membership.org_id)
        return school_id.in_(school_ids.correlate(None))
    return school_id == membership.school_id


def is_colleague(teacher: Membership) -> ColumnElement[bool]:
    return and_(
        is_sharing_school(teacher, Membership.school_id),
        Membership.role == Role.TEACHER,
        Membership.status != MembershipStatus.REMOVED,
        Membership.id != teacher.id,
    )


def is_plan_shared_with(membership: Membership) -> ColumnElement[bool]:
    return and_(
        is_sharing_school(membership, LessonPlan.school_id),
        LessonPlan.shares.any(PlanShare.to_id == membership.id),
        LessonPlan.status != PlanStatus.ARCHIVED,
        # A plan can be transferred to a teacher with whom it was shared.
        ~is_plan_owner(membership),
    )


def is_plan_in_library(membership: Membership) -> ColumnElement[bool]:
    return and_(is_sharing_school(membership, LessonPlan.school_id), LessonPlan.is_in_library)


def is_plan_readable(membership: Membership) -> ColumnElement[bool]:
    return or_(
        is_plan_owner(membership), is_plan_shared_with(membership), is_plan_in_library(membership)
    )


def get_plan_permission(reader: Membership, plan: LessonPlan) -> PlanPermission:
    """Return the permission of `reader` on a plan that matches `is_plan_readable`."""
    if plan.owner_id == reader.id:
        return PlanPermission.OWNER
    has_copy_share = any(
        share.to_id == reader.id and share.permission is SharePermission.COPY
        for share in plan.shares
    )
    return PlanPermission.COPY if has_copy_share or plan.is_in_library else PlanPermission.VIEW


def list_readable_activities(reader: Membership, plan: LessonPlan) -> list[Activity]:
    """Only the owner sees the unpublished activities of a published plan."""
    if plan.owner_id == reader.id or plan.status is PlanStatus.DRAFT:
        return plan.activities
    return [activity for activity in plan.activities if activity.is_published]


def load_plan(
    membership: Membership, statement: Select[LessonPlan], is_allowed: ColumnElement[bool]
) -> LessonPlan:
    is_in_scope = or_(
        is_school_in_scope(membership, LessonPlan.school_id), is_plan_readable(membership)
    )
    return load_authorised_record(statement, is_in_scope=is_in_scope, is_allowed=is_allowed)


def select_plan(plan_id: UUID) -> Select[LessonPlan]:
    return select(LessonPlan).where(LessonPlan.id == plan_id)


def get_readable_plan(membership: Membership, plan_id: UUID) -> LessonPlan:
    return load_plan(membership, select_plan(plan_id), is_plan_readable(membership))


def get_copyable_plan(membership: Membership, plan_id: UUID) -> LessonPlan:
    plan = get_readable_plan(membership, plan_id)
    if get_plan_permission(membership, plan) is PlanPermission.VIEW:
        raise ForbiddenError(f"Plan {plan_id} is shared with permission view")
    return plan


def get_own_plan(membership: Membership, plan_id: UUID) -> LessonPlan:
    return load_plan(membership, select_plan(plan_id), is_plan_owner(membership))


def lock_own_plan(membership: Membership, plan_id: UUID) -> LessonPlan:
    """Return the plan with its row locked, so that changes to one plan are serialised."""
    return load_plan(membership, select_plan(plan_id).with_for_update(), is_plan_owner(membership))


def get_attachable_media(
    membership: Membership, media_id: UUID, expected_kind: MediaKind | None
) -> MediaFile:
    """Return a file of `expected_kind` that `membership` uploaded or has in one of its plans."""
    activity_media_ids = select(Activity.media_id).join(LessonPlan).where(is_plan_owner(membership))
    question_image_ids = (
        select(Question.image_id)
        .join(Activity, Activity.assessment_id == Question.assessment_id)
        .join(LessonPlan)
        .where(is_plan_owner(membership))
    )
    is_attachable = or_(
        MediaFile.uploader_id == membership.id,
        MediaFile.id.in_(activity_media_ids),
        MediaFile.id.in_(question_image_ids),
    )
    media_file = load_authorised_record(
        select(MediaFile).where(MediaFile.id == media_id),
        is_in_scope=or_(is_school_in_scope(membership, MediaFile.school_id), is_attachable),
        is_allowed=is_attachable,
    )
    if media_file.kind is not expected_kind:
        raise InvalidInputError(
            "unsupported_media_type",
            f"Media {media_id} has kind {media_file.kind}; expected {expected_kind}",
        )
    return media_file
