from collections.abc import Sequence

from sunslate.auth.access import get_current_session
from sunslate.auth.models import User
from sunslate.config import get_settings
from sunslate.errors import ForbiddenError
from sunslate.schools.models import Membership


def get_current_user() -> User:
    user = get_current_session().user
    if user is None:
        raise ForbiddenError("A session started with an access code has no user")
    return user


def can_create_organisation(user: User | None, memberships: Sequence[Membership]) -> bool:
    if user is None or memberships:
        return False
    allowed_emails = {
        email.strip() for email in get_settings().onboarding_emails.lower().split(",")
    }
    return "*" in allowed_emails or user.email in allowed_emails
