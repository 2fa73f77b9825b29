"""Requests, finds and redeems the tokens of mailed links."""

from datetime import timedelta

from sqlalchemy import select

from sunslate.accounts.invitations import accept_invitations
from sunslate.accounts.models import EmailToken, EmailTokenPurpose
from sunslate.accounts.passwords import set_password, verify_password
from sunslate.accounts.schemas import EmailTokenRedemption, EmailTokenRequest
from sunslate.accounts.sessions import revoke_sessions
from sunslate.accounts.token_mail import mail_unsent_tokens
from sunslate.auth.models import AuthSession, User
from sunslate.auth.tokens import hash_token
from sunslate.clock import get_current_time
from sunslate.errors import InvalidInputError, NotFoundError
from sunslate.extensions import db
from sunslate.transactions import run_after_commit

REQUESTED_TOKEN_LIFETIME = timedelta(hours=2)


def request_token(token_request: EmailTokenRequest, purpose: EmailTokenPurpose) -> None:
    db.session.add(
        EmailToken(
            purpose=purpose,
            email=token_request.email,
            language=token_request.language,
            expires_at=get_current_time() + REQUESTED_TOKEN_LIFETIME,
        )
    )
    run_after_commit(mail_unsent_tokens.delay)


def get_email_token(token: str) -> EmailToken:
    """Return the row of `token`, locked so that only one of two concurrent requests redeems it."""
    email_token = db.session.scalar(
        select(EmailToken)
        .where(
            EmailToken.token_hash == hash_token(token), EmailToken.expires_at > get_current_time()
        )
        .with_for_update()
    )
    if email_token is None:
        raise NotFoundError("The token is unknown, used or expired", "invalid_email_token")
    return email_token


def redeem_token(redemption: EmailTokenRedemption) -> User:
    """Create the user, verify their password for an invitation, or else reset their password."""
    email_token = get_email_token(redemption.token)
    user = email_token.user
    if user is None:
        user = create_user(email_token, redemption)
    elif email_token.purpose is EmailTokenPurpose.INVITATION:
        verify_password(user, redemption.password)
    else:
        set_password(user, redemption.password)
        revoke_sessions(AuthSession.user_id == user.id)
    accept_invitations(user)
    return user


def create_user(email_token: EmailToken, redemption: EmailTokenRedemption) -> User:
    name = email_token.membership.display_name if email_token.membership else redemption.name
    if name is None:
        raise InvalidInputError("invalid_input", "name is required without an invitation")
    user = User(email=email_token.email, name=name, language=redemption.language)
    set_password(user, redemption.password)
    db.session.add(user)
    db.session.flush()
    return user
