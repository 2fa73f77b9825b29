from sqlalchemy import update

from sunslate.accounts.schemas import ProfileUpdate
from sunslate.auth.models import User
from sunslate.extensions import db
from sunslate.schools.models import Membership, MembershipStatus, Role


def update_profile(user: User, changes: ProfileUpdate) -> None:
    user.language = changes.language or user.language
    if changes.name:
        rename_user(user, changes.name)


def rename_user(user: User, name: str) -> None:
    """Rename staff memberships too. A student's stays, so that none can pose as a classmate."""
    user.name = name
    db.session.execute(
        update(Membership)
        .where(
            Membership.user_id == user.id,
            Membership.role != Role.STUDENT,
            Membership.status == MembershipStatus.ACTIVE,
        )
        .values(display_name=name)
    )
