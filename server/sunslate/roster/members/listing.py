from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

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
    # Columns, because building a thousand ORM objects takes longer than the query.
    columns = [getattr(Membership, name) for name in MemberSummary.model_fields]
    statement = select(*columns).where(is_roster_member(school)).order_by(*MEMBER_ORDER)
    rows = db.session.execute(query.limit_statement(statement)).all()
    members, next_offset = query.split_rows(rows)
    class_codes = find_class_codes(school, [member.id for member in members])
    return MemberPage(
        items=[
            MemberListItem(**member._asdict(), class_codes=class_codes[member.id])
            for member in members
        ],
        next_offset=next_offset,
        total_count=db.session.scalar(select(func.count()).where(is_roster_member(school))),
    )


def find_class_codes(school: School, membership_ids: list[UUID]) -> dict[UUID, Sequence[str]]:
    """Return the codes of the active classes of each of `membership_ids`."""
    rows = db.session.execute(
        select(
            CLASS_MEMBERS.c.membership_id,
            func.array_agg(aggregate_order_by(Class.code, *CLASS_ORDER)),
        )
        .join(Class, Class.id == CLASS_MEMBERS.c.class_id)
        .where(CLASS_MEMBERS.c.membership_id == any_(literal(membership_ids, ARRAY(Uuid))))
        .where(is_active_class(school))
        .group_by(CLASS_MEMBERS.c.membership_id)
    )
    return defaultdict(list, rows.all())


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
