from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from sunslate.access_codes.models import AccessCode
from sunslate.accounts.models import EmailToken
from sunslate.classes.models import Class
from sunslate.classes.queries import CLASS_ORDER
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.plans.models import LessonPlan
from sunslate.roster.access import can_manage_role, is_active_class, is_roster_member
from sunslate.roster.class_members import CLASS_MEMBERS, select_member_classes
from sunslate.roster.members.roles import list_assignable_roles
from sunslate.roster.members.schemas import (
    MemberDetail,
    MemberListItem,
    MemberPage,
    MemberPageQuery,
    MemberSummary,
)
from sunslate.schools.models import Membership, School

MEMBER_ORDER = (func.lower(Membership.display_name), Membership.id)


def list_members(school: School, query: MemberPageQuery) -> MemberPage:
    statement = select(Membership).where(is_roster_member(school)).order_by(*MEMBER_ORDER)
    rows = db.session.scalars(query.limit_statement(statement)).all()
    members, next_offset = query.split_rows(rows)
    class_codes = find_class_codes(school, members)
    return MemberPage(
        items=[
            MemberListItem(
                **dict(MemberSummary.model_validate(member)), class_codes=class_codes[member.id]
            )
            for member in members
        ],
        next_offset=next_offset,
        total_count=db.session.scalar(select(func.count()).where(is_roster_member(school))),
    )


def find_class_codes(school: School, members: Sequence[Membership]) -> dict[UUID, list[str]]:
    """Return the codes of the active classes of each of `members`, keyed by membership id."""
    rows = db.session.execute(
        select(CLASS_MEMBERS.c.membership_id, Class.code)
        .join(Class, Class.id == CLASS_MEMBERS.c.class_id)
        .where(CLASS_MEMBERS.c.membership_id.in_([member.id for member in members]))
        .where(is_active_class(school))
        .order_by(*CLASS_ORDER)
    )
    class_codes = defaultdict(list)
    for membership_id, code in rows:
        class_codes[membership_id].append(code)
    return class_codes


def build_member_detail(manager: Membership, school: School, member: Membership) -> MemberDetail:
    classes = db.session.scalars(select_member_classes(member).where(is_active_class(school)))
    invitation = db.session.scalar(
        select(EmailToken).where(
            EmailToken.membership_id == member.id, EmailToken.expires_at > get_current_time()
        )
    )
    return MemberDetail(
        member=member,
        classes=classes.all(),
        invitation=invitation,
        has_access_code=db.session.get(AccessCode, member.id) is not None,
        has_user=member.user_id is not None,
        is_editable=can_manage_role(manager, member.role),
        assignable_roles=list_assignable_roles(manager, member),
        plan_count=db.session.scalar(select(func.count()).where(LessonPlan.owner_id == member.id)),
    )
