from apiflask import APIBlueprint

from sunslate.accounts import sessions
from sunslate.accounts.access import get_current_user
from sunslate.accounts.rate_limits import limit_failures_per_account, limit_failures_per_address
from sunslate.accounts.schemas import Account, Credentials, ProfileUpdate, SignInResult, UserProfile
from sunslate.auth.access import allow_anonymous, get_current_session
from sunslate.auth.models import AuthSession
from sunslate.http import NO_CONTENT

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/sign-in")
@allow_anonymous
@limit_failures_per_account
@limit_failures_per_address
@blueprint.input(Credentials, arg_name="credentials")
@blueprint.output(SignInResult)
def sign_in(credentials: Credentials) -> SignInResult:
    return sessions.start_session(user_id=sessions.authenticate_user(credentials).id)


@blueprint.post("/auth/renew")
@blueprint.output(Account)
def renew_session() -> Account:
    """Renew the session and return its memberships. The app calls it on entering the foreground."""
    return sessions.renew_session(get_current_session())


@blueprint.post("/auth/sign-out")
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    sessions.revoke_sessions(AuthSession.id == get_current_session().id)
    return NO_CONTENT


@blueprint.patch("/profile")
@blueprint.input(ProfileUpdate, arg_name="update")
@blueprint.output(UserProfile)
def update_profile(update: ProfileUpdate) -> UserProfile:
    user = get_current_user()
    user.language = update.language
    return UserProfile.model_validate(user)
