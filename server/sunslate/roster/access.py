"""Only managers use the roster, and nobody grants, edits or removes a role above their own."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from sunslate.classes.models import Class
from sunslate.errors import ForbiddenError, NotFoundError
from sunslate.extensions import db
from sunslate.schools.access import get_school
from sunslate.schools.models import MANAGER_ROLES, Membership, MembershipStatus, Role, School


def get_managed_school(manager: Membership, school_id: UUID) -> School:
    return get_school(manager, school_id, *MANAGER_ROLES)


def lock_managed_school(manager: Membership, school_id: UUID) -> School:
    """Return the school with its row locked, so that changes to one roster are serialised."""
    school = get_managed_school(manager, school_id)
    # FOR NO KEY UPDATE does not block the inserts that refer to the school.
    db.session.refresh(school, with_for_update={"key_share": True, "of": School})
    return school


def get_school_class(school: School, class_id: UUID) -> Class:
    school_class = db.session.scalar(
        select(Class).where(Class.id == class_id, Class.school_id == school.id)
    )
    if school_class is None:
        raise NotFoundError("Class not found")
    return school_class


def is_active_class(school: School) -> ColumnElement[bool]:
    return and_(Class.school_id == school.id, Class.archived_at.is_(None))


def is_roster_member(school: School) -> ColumnElement[bool]:
    """Match the current members of `school`, and the group managers of its organisation."""
    return and_(
        Membership.org_id == school.org_id,
        or_(Membership.school_id == school.id, Membership.school_id.is_(None)),
        Membership.status != MembershipStatus.REMOVED,
    )


def get_member(school: School, membership_id: UUID) -> Membership:
    member = db.session.scalar(
        select(Membership).where(Membership.id == membership_id, is_roster_member(school))
    )
    if member is None:
        raise NotFoundError("Membership not found")
    return member


def lock_editable_member(manager: Membership, school: School, membership_id: UUID) -> Membership:
    """Return the member with its row locked, which a concurrent acceptance also needs."""
    member = get_member(school, membership_id)
    db.session.refresh(member, with_for_update={"key_share": True, "of": Membership})
    require_manageable_role(manager, member.role)
    return member


def can_manage_role(manager: Membership, role: Role) -> bool:
    return role is not Role.GROUP_MANAGER or manager.role is Role.GROUP_MANAGER


def require_manageable_role(manager: Membership, role: Role) -> None:
    if not can_manage_role(manager, role):
        raise ForbiddenError(f"Role {role} is above role {manager.role}", "role_not_allowed")
