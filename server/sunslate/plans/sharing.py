from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager, joinedload

from sunslate.errors import InvalidInputError
from sunslate.extensions import db
from sunslate.notifications.models import NotificationKind
from sunslate.notifications.service import notify_memberships
from sunslate.plans.access import is_colleague
from sunslate.plans.models import LessonPlan, PlanShare
from sunslate.plans.service import require_unarchived_plan
from sunslate.plans.share_schemas import (
    MAX_SHARE_COUNT,
    ColleaguePage,
    ColleagueQuery,
    PlanShareList,
    PlanShareUpdate,
)
from sunslate.schools.models import Membership, MembershipStatus, Role
from sunslate.usage.models import UsageEventKind
from sunslate.usage.service import record_usage_event


def list_colleagues(teacher: Membership, query: ColleagueQuery) -> ColleaguePage:
    """List the teachers with whom `teacher` can share, those of the same school first."""
    statement = (
        select(Membership)
        .where(is_colleague(teacher))
        .where(Membership.display_name.icontains(query.search.strip(), autoescape=True))
        .options(joinedload(Membership.school))
        .order_by(Membership.school_id != teacher.school_id, Membership.display_name, Membership.id)
    )
    rows = db.session.scalars(query.limit_statement(statement)).all()
    colleagues, next_offset = query.split_rows(rows)
    return ColleaguePage(items=colleagues, next_offset=next_offset)


def list_shares(plan: LessonPlan) -> PlanShareList:
    shares = db.session.scalars(
        select(PlanShare)
        .join(PlanShare.recipient)
        .where(PlanShare.plan_id == plan.id, PlanShare.to_id != plan.owner_id)
        .where(Membership.role == Role.TEACHER, Membership.status != MembershipStatus.REMOVED)
        .options(contains_eager(PlanShare.recipient).joinedload(Membership.school, innerjoin=True))
        .order_by(Membership.display_name, Membership.id)
    )
    return PlanShareList(items=shares.all())


def update_shares(owner: Membership, plan: LessonPlan, update: PlanShareUpdate) -> None:
    require_unarchived_plan(plan)
    permissions = {change.to_id: change.permission for change in update.changes}
    require_colleagues(owner, [to_id for to_id, permission in permissions.items() if permission])
    existing_shares = {share.to_id: share for share in plan.shares}
    new_recipient_ids = []
    for to_id, permission in permissions.items():
        share = existing_shares.get(to_id)
        if share and permission:
            share.permission = permission
        elif share:
            plan.shares.remove(share)
        elif permission:
            plan.shares.append(PlanShare(from_id=owner.id, to_id=to_id, permission=permission))
            new_recipient_ids.append(to_id)
    if len(plan.shares) > MAX_SHARE_COUNT:
        raise InvalidInputError("too_many_shares", f"A plan has at most {MAX_SHARE_COUNT} shares")
    if new_recipient_ids and not plan.title:
        raise InvalidInputError("plan_untitled", "Sharing requires a plan with a title")
    if new_recipient_ids:
        announce_shares(owner, plan, new_recipient_ids)


def require_colleagues(teacher: Membership, membership_ids: Collection[UUID]) -> None:
    colleague_count = db.session.scalar(
        select(func.count()).where(Membership.id.in_(membership_ids), is_colleague(teacher))
    )
    if colleague_count != len(membership_ids):
        raise InvalidInputError(
            "not_a_colleague",
            "toId must be another teacher of the school or, with group sharing, of the group",
        )


def announce_shares(owner: Membership, plan: LessonPlan, recipient_ids: list[UUID]) -> None:
    record_usage_event(owner, UsageEventKind.PLAN_SHARED, grade=plan.grade, subject=plan.subject)
    notify_memberships(
        NotificationKind.PLAN_SHARED,
        dict.fromkeys(recipient_ids, plan.id),
        subject_title=plan.title,
        source_name=owner.display_name,
    )
