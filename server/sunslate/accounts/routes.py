from apiflask import APIBlueprint

from sunslate.accounts import invitations, passwords, profiles, sessions
from sunslate.accounts.access import get_current_user
from sunslate.accounts.rate_limits import (
    limit_failures_per_account,
    limit_failures_per_ip_address,
    limit_failures_per_user,
)
from sunslate.accounts.schemas import (
    Account,
    Credentials,
    PasswordChange,
    ProfileUpdate,
    SignInResult,
    UserProfile,
)
from sunslate.auth.access import allow_anonymous, get_current_session
from sunslate.auth.models import AuthSession
from sunslate.http import NO_CONTENT

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/sign-in")
@allow_anonymous
@limit_failures_per_account
@limit_failures_per_ip_address
@blueprint.input(Credentials, arg_name="credentials")
@blueprint.output(SignInResult)
def sign_in(credentials: Credentials) -> SignInResult:
    user = sessions.authenticate_user(credentials)
    invitations.accept_invitations(user)
    return sessions.start_session(user_id=user.id)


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


@blueprint.post("/auth/sign-out-others")
@blueprint.output({}, status_code=204)
def sign_out_other_devices() -> str:
    sessions.revoke_other_sessions(get_current_session())
    return NO_CONTENT


@blueprint.post("/auth/accept-invitations")
@blueprint.output(Account)
def accept_invitations() -> Account:
    """Accept the invitations that arrived after the user signed in."""
    invitations.accept_invitations(get_current_user())
    return sessions.renew_session(get_current_session())


@blueprint.patch("/profile")
@blueprint.input(ProfileUpdate, arg_name="update")
@blueprint.output(UserProfile)
def update_profile(update: ProfileUpdate) -> UserProfile:
    user = get_current_user()
    profiles.update_profile(user, update)
    return UserProfile.model_validate(user)


@blueprint.put("/profile/password")
@limit_failures_per_user
@blueprint.input(PasswordChange, arg_name="change")
@blueprint.output({}, status_code=204)
def change_password(change: PasswordChange) -> str:
    user = get_current_user()
    passwords.verify_password(user, change.current_password)
    passwords.set_password(user, change.new_password)
    sessions.revoke_other_sessions(get_current_session())
    return NO_CONTENT
