"""Rate limits. Successful sign-ins are not counted: a whole school shares one IP address."""

from flask import request
from pydantic import ValidationError
from werkzeug import Response

from sunslate.accounts.access import get_current_user
from sunslate.accounts.schemas import EmailAddress, EmailTokenReference
from sunslate.auth.tokens import hash_token
from sunslate.extensions import limiter

FAILURE_LIMIT = "10 per 15 minutes"
INVALID_BODY_KEY = "invalid"


def is_failed_sign_in(response: Response) -> bool:
    return response.status_code == 401


def is_refused_input(response: Response) -> bool:
    return response.status_code == 422


def get_email_key() -> str:
    """Return the normalised address, so that all spellings of an account share one counter."""
    try:
        return EmailAddress.model_validate(request.get_json(force=True, silent=True)).email
    except ValidationError:
        return INVALID_BODY_KEY


def get_token_key() -> str:
    """Return the hash of the token in a page's path or in an API request's body."""
    parameters = request.view_args or request.get_json(force=True, silent=True)
    try:
        return hash_token(EmailTokenReference.model_validate(parameters).token)
    except ValidationError:
        return INVALID_BODY_KEY


def get_user_key() -> str:
    return str(get_current_user().id)


limit_failures_per_account = limiter.limit(
    FAILURE_LIMIT, key_func=get_email_key, deduct_when=is_failed_sign_in
)
limit_failures_per_ip_address = limiter.limit("1000 per 15 minutes", deduct_when=is_failed_sign_in)
limit_failures_per_user = limiter.limit(
    FAILURE_LIMIT, key_func=get_user_key, deduct_when=is_refused_input
)
limit_failures_per_token = limiter.shared_limit(
    FAILURE_LIMIT, "redemption", key_func=get_token_key, deduct_when=is_refused_input
)
limit_mail_per_recipient = limiter.shared_limit("5 per hour", "mail", key_func=get_email_key)
limit_mail_per_ip_address = limiter.shared_limit("500 per hour", "mail")
