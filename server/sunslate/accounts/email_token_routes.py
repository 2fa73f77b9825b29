from apiflask import APIBlueprint

from sunslate.accounts import email_tokens
from sunslate.accounts.models import EmailTokenPurpose
from sunslate.accounts.rate_limits import (
    limit_failures_per_token,
    limit_mail_per_ip_address,
    limit_mail_per_recipient,
)
from sunslate.accounts.schemas import (
    EmailTokenDetail,
    EmailTokenRedemption,
    EmailTokenReference,
    EmailTokenRequest,
    SignInResult,
)
from sunslate.accounts.sessions import start_session
from sunslate.auth.access import allow_anonymous
from sunslate.http import NO_CONTENT

blueprint = APIBlueprint("email_tokens", __name__)


@blueprint.post("/auth/sign-up")
@allow_anonymous
@limit_mail_per_recipient
@limit_mail_per_ip_address
@blueprint.input(EmailTokenRequest, arg_name="token_request")
@blueprint.output({}, status_code=204)
def request_sign_up(token_request: EmailTokenRequest) -> str:
    """Mail a link that creates an account, or resets the password if the address has one."""
    email_tokens.request_token(token_request, EmailTokenPurpose.SIGN_UP)
    return NO_CONTENT


@blueprint.post("/auth/forgot")
@allow_anonymous
@limit_mail_per_recipient
@limit_mail_per_ip_address
@blueprint.input(EmailTokenRequest, arg_name="token_request")
@blueprint.output({}, status_code=204)
def request_password_reset(token_request: EmailTokenRequest) -> str:
    """Mail a link that sets a password, if the address has an account or an invitation."""
    email_tokens.request_token(token_request, EmailTokenPurpose.PASSWORD_RESET)
    return NO_CONTENT


@blueprint.post("/auth/email-tokens/inspect")
@allow_anonymous
@blueprint.input(EmailTokenReference, arg_name="reference")
@blueprint.output(EmailTokenDetail)
def inspect_email_token(reference: EmailTokenReference) -> EmailTokenDetail:
    return EmailTokenDetail.model_validate(email_tokens.get_email_token(reference.token))


@blueprint.post("/auth/email-tokens/redeem")
@allow_anonymous
@limit_failures_per_token
@blueprint.input(EmailTokenRedemption, arg_name="redemption")
@blueprint.output(SignInResult)
def redeem_email_token(redemption: EmailTokenRedemption) -> SignInResult:
    return start_session(user_id=email_tokens.redeem_token(redemption).id)
