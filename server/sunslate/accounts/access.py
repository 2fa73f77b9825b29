from sunslate.auth.access import get_current_session
from sunslate.auth.models import User
from sunslate.errors import ForbiddenError


def get_current_user() -> User:
    user = get_current_session().user
    if user is None:
        raise ForbiddenError("A session started with an access code has no user")
    return user
