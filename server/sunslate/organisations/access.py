from sunslate.accounts.access import can_create_organisation, get_current_user
from sunslate.auth.access import get_current_session
from sunslate.auth.models import User
from sunslate.errors import ForbiddenError
from sunslate.extensions import db
from sunslate.schools.access import list_session_memberships, require_role
from sunslate.schools.models import Membership, Organisation, Role


def get_onboarding_user() -> User:
    user = get_current_user()
    # The lock makes a repeated request wait, and then see the first one's membership.
    db.session.refresh(user, with_for_update=True)
    if not can_create_organisation(user, list_session_memberships(get_current_session())):
        raise ForbiddenError(
            "The user has a membership or is not in ONBOARDING_EMAILS", "onboarding_not_allowed"
        )
    return user


def get_managed_organisation(membership: Membership) -> Organisation:
    require_role(membership, Role.GROUP_MANAGER)
    return membership.organisation
