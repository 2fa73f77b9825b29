"""Limits on failed sign-ins. Successes are not counted: a whole school shares one IP address."""

from flask import request
from pydantic import ValidationError
from werkzeug import Response

from sunslate.accounts.schemas import Credentials
from sunslate.extensions import limiter


def is_failed_sign_in(response: Response) -> bool:
    return response.status_code == 401


def get_sign_in_email() -> str:
    """Return the normalised address, so that all spellings of an account share one counter."""
    try:
        return Credentials.model_validate(request.get_json(force=True, silent=True)).email
    except ValidationError:
        return "invalid"


limit_failures_per_account = limiter.limit(
    "10 per 15 minutes", key_func=get_sign_in_email, deduct_when=is_failed_sign_in
)
limit_failures_per_address = limiter.limit("1000 per 15 minutes", deduct_when=is_failed_sign_in)
