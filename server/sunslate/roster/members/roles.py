"""The rules for changing and ending a role."""

from sqlalchemy import exists, select

from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.roster.access import can_manage_role, is_roster_member
from sunslate.roster.class_members import CLASS_ROLES
from sunslate.schools.models import (
    MANAGER_ROLES,
    Membership,
    MembershipStatus,
    Organisation,
    Role,
    School,
)


def list_assignable_roles(manager: Membership, member: Membership) -> list[Role]:
    """Return the roles that `manager` can give `member`.

    Plans and results belong to a membership, so an active teacher or student keeps that role.
    """
    roles = [role for role in Role if can_manage_role(manager, role)]
    if member.status is MembershipStatus.INVITED:
        return roles
    if member.role in CLASS_ROLES:
        return [member.role]
    return [role for role in roles if role not in CLASS_ROLES]


def require_remaining_manager(school: School, member: Membership) -> None:
    """Refuse to end the role of `member` if no other active manager covers its schools."""
    if member.role not in MANAGER_ROLES:
        return
    # Two group managers can remove each other from the rosters of different schools.
    db.session.refresh(school.organisation, with_for_update={"key_share": True, "of": Organisation})
    has_other_manager = exists().where(
        is_roster_member(school),
        Membership.role.in_([member.role, Role.GROUP_MANAGER]),
        Membership.status == MembershipStatus.ACTIVE,
        Membership.id != member.id,
    )
    if not db.session.scalar(select(has_other_manager)):
        raise ConflictError("last_manager", f"Membership {member.id} is the last active manager")
