"""The page of a mailed link. Opening it uses nothing up, because mail scanners open links too."""

from apiflask import APIBlueprint
from flask import Response, request
from pydantic import ValidationError
from werkzeug.exceptions import TooManyRequests

from sunslate.accounts.email_tokens import get_email_token, redeem_token
from sunslate.accounts.passwords import MIN_PASSWORD_LENGTH
from sunslate.accounts.rate_limits import limit_failures_per_token
from sunslate.accounts.schemas import EmailTokenRedemption
from sunslate.auth.access import allow_anonymous
from sunslate.auth.models import Language
from sunslate.errors import InvalidInputError, NotFoundError
from sunslate.pages import render_page, select_language

blueprint = APIBlueprint("email_token_pages", __name__, enable_openapi=False)


def select_form_language() -> Language:
    """An error page keeps the language of the form that was submitted, if there is one."""
    return select_language(request.form.get("language", type=Language))


def render_form(token: str, status_code: int = 200) -> Response:
    email_token = get_email_token(token)
    return render_page(
        "email_token",
        select_language(email_token.language),
        status_code,
        token=token,
        email_token=email_token,
        is_refused=status_code != 200,
        min_password_length=MIN_PASSWORD_LENGTH,
    )


@blueprint.get("/links/<token>")
@allow_anonymous
def show_form(token: str) -> Response:
    return render_form(token)


@blueprint.post("/links/<token>")
@allow_anonymous
@limit_failures_per_token
def submit_form(token: str) -> Response:
    try:
        redemption = EmailTokenRedemption.model_validate({**request.form.to_dict(), "token": token})
        user = redeem_token(redemption)
    except (ValidationError, InvalidInputError):
        return render_form(token, InvalidInputError.status_code)
    return render_page("email_token_redeemed", redemption.language, email=user.email)


@blueprint.errorhandler(NotFoundError)
def render_invalid_token(error: NotFoundError) -> Response:
    return render_page("email_token_invalid", select_form_language(), error.status_code)


@blueprint.errorhandler(TooManyRequests)
def render_rate_limit(_error: TooManyRequests) -> Response:
    return render_page("rate_limited", select_form_language(), 429)
