from sqlalchemy import func, select

from sunslate.access_codes.models import AccessCode
from sunslate.accounts.models import EmailToken
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.plans.models import LessonPlan
from sunslate.roster.access import can_manage_role, is_active_class, is_roster_member
from sunslate.roster.class_members import find_class_codes, select_member_classes
from sunslate.roster.members.roles import list_assignable_roles
from sunslate.roster.members.schemas import (
    MemberDetail,
    MemberPage,
    MemberPageQuery,
    MemberSummary,
)
from sunslate.schools.models import Membership, School

MEMBER_ORDER = (func.lower(Membership.display_name), Membership.id)


def list_members(school: School, query: MemberPageQuery) -> MemberPage:
    # Columns and dictionaries, because building a thousand objects takes longer than the query.
    field_names = list(MemberSummary.model_fields)
    columns = [getattr(Membership, name) for name in field_names]
    statement = select(*columns).where(is_roster_member(school)).order_by(*MEMBER_ORDER)
    rows, next_offset = query.split_rows(db.session.execute(query.limit_statement(statement)).all())
    members = [dict(zip(field_names, row, strict=True)) for row in rows]
    class_codes = find_class_codes(school)
    return MemberPage(
        items=[member | {"class_codes": class_codes[str(member["id"])]} for member in members],
        next_offset=next_offset,
        total_count=db.session.scalar(select(func.count()).where(is_roster_member(school))),
    )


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
