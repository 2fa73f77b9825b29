from apiflask import APIBlueprint

from sunslate.access_codes import service
from sunslate.access_codes.schemas import AccessCodeCredentials
from sunslate.accounts.rate_limits import limit_failures_per_address
from sunslate.accounts.schemas import SignInResult
from sunslate.accounts.sessions import start_session
from sunslate.auth.access import allow_anonymous

blueprint = APIBlueprint("access_codes", __name__)


@blueprint.post("/auth/sign-in/access-code")
@allow_anonymous
@limit_failures_per_address
@blueprint.input(AccessCodeCredentials, arg_name="credentials")
@blueprint.output(SignInResult)
def sign_in_with_access_code(credentials: AccessCodeCredentials) -> SignInResult:
    return start_session(membership_id=service.authenticate_student(credentials.code).id)
