from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from sunslate.access_codes.service import issue_access_codes, revoke_membership_access
from sunslate.accounts.invitations import invite_memberships, revoke_invitations
from sunslate.classes.models import Class
from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.roster.access import is_active_class, is_roster_member, require_manageable_role
from sunslate.roster.class_members import (
    add_class_members,
    remove_class_members,
    remove_from_all_classes,
)
from sunslate.roster.members.roles import list_assignable_roles, require_remaining_manager
from sunslate.roster.members.schemas import MemberSave
from sunslate.roster.schemas import IdChanges
from sunslate.schools.models import Membership, MembershipStatus, Role, School


def build_membership(
    school: School, role: Role, display_name: str, email: str | None, external_id: str | None
) -> Membership:
    """Return a new membership. One without `email` has no invitation to accept, so it is active."""
    return Membership(
        org_id=school.org_id,
        school_id=get_role_school_id(school, role),
        role=role,
        display_name=display_name,
        email=email,
        external_id=external_id,
        status=MembershipStatus.INVITED if email else MembershipStatus.ACTIVE,
    )


def get_role_school_id(school: School, role: Role) -> UUID | None:
    return None if role is Role.GROUP_MANAGER else school.id


def issue_credentials(manager: Membership, members: Sequence[Membership]) -> None:
    """Invite each of `members` that has an address, and give the others an access code."""
    invite_memberships([member for member in members if member.email], manager.language)
    issue_access_codes([member for member in members if not member.email])


def create_member(manager: Membership, school: School, save: MemberSave) -> Membership:
    require_manageable_role(manager, save.role)
    require_unique_member(school, save, None)
    member = build_membership(school, save.role, save.display_name, save.email, save.external_id)
    db.session.add(member)
    issue_credentials(manager, [member])
    change_classes(school, member, save.classes)
    return member


def update_member(
    manager: Membership, school: School, member: Membership, save: MemberSave
) -> None:
    require_manageable_role(manager, save.role)
    if save.role not in list_assignable_roles(manager, member):
        raise ConflictError("role_locked", f"An active {member.role} cannot become {save.role}")
    has_new_email = save.email != member.email
    if has_new_email and member.user_id:
        raise ConflictError("email_locked", "The address belongs to the member's user")
    require_unique_member(school, save, member.id)
    has_new_role = save.role is not member.role
    if has_new_role:
        end_role(school, member)
    member.role = save.role
    member.school_id = get_role_school_id(school, save.role)
    member.display_name = save.display_name
    member.email = save.email
    member.external_id = save.external_id
    if save.email is None:
        member.status = MembershipStatus.ACTIVE
        revoke_invitations([member])
    if member.user_id is None and (has_new_email or has_new_role):
        issue_credentials(manager, [member])
    change_classes(school, member, save.classes)


def end_role(school: School, member: Membership) -> None:
    """Withdraw what `member` has through its role: classes, invitation, access code and sockets."""
    require_remaining_manager(school, member)
    remove_from_all_classes(member)
    revoke_membership_access(member)


def require_unique_member(school: School, save: MemberSave, member_id: UUID | None) -> None:
    other_member = exists().where(is_roster_member(school), Membership.id != member_id)
    has_email = other_member.where(Membership.email == save.email, Membership.role == save.role)
    has_external_id = other_member.where(Membership.external_id == save.external_id)
    if save.email and db.session.scalar(select(has_email)):
        raise ConflictError("member_email_taken", f"Another {save.role} has this email")
    if save.external_id and db.session.scalar(select(has_external_id)):
        raise ConflictError("external_id_taken", "Another student has this externalId")


def change_classes(school: School, member: Membership, changes: IdChanges) -> None:
    added_classes = db.session.scalars(
        select(Class).where(Class.id.in_(changes.added), is_active_class(school))
    ).all()
    if len(added_classes) < len(set(changes.added)):
        raise ConflictError("class_unavailable", "classes.added has an id of no active class")
    remove_class_members(changes.removed, [member.id])
    add_class_members([(school_class, member) for school_class in added_classes])


def resend_invitations(manager: Membership, school: School, membership_ids: list[UUID]) -> int:
    """Invite those of `membership_ids` that have not accepted yet, and return their count."""
    members = db.session.scalars(
        select(Membership).where(
            Membership.id.in_(membership_ids),
            is_roster_member(school),
            Membership.email.is_not(None),
            Membership.user_id.is_(None),
        )
    ).all()
    for member in members:
        require_manageable_role(manager, member.role)
    issue_credentials(manager, members)
    return len(members)
