"""Starts, renews and revokes sessions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from sunslate.accounts.access import can_create_organisation
from sunslate.accounts.passwords import check_password, hash_password
from sunslate.accounts.schemas import Account, Credentials, SignInResult
from sunslate.auth.models import AuthSession, User
from sunslate.auth.tokens import generate_token, hash_token
from sunslate.clock import get_current_time
from sunslate.errors import UnauthenticatedError
from sunslate.extensions import db
from sunslate.realtime.models import SocketConnection
from sunslate.realtime.service import disconnect_sockets
from sunslate.schools.access import list_session_memberships
from sunslate.usage.service import record_daily_sign_in

SESSION_IDLE_TIMEOUT = timedelta(days=30)


def authenticate_user(credentials: Credentials) -> User:
    # A concurrent password reset waits for this sign-in, and then revokes its session too.
    statement = select(User).where(User.email == credentials.email).with_for_update(read=True)
    user = db.session.scalar(statement)
    if user is None:
        # Hash anyway, so that the response time does not reveal whether the account exists.
        hash_password(credentials.password)
    elif check_password(user, credentials.password):
        return user
    raise UnauthenticatedError("invalid_credentials", "The email or password is incorrect")


def start_session(
    *, user_id: UUID | None = None, membership_id: UUID | None = None
) -> SignInResult:
    token = generate_token()
    session = AuthSession(
        token_hash=hash_token(token),
        user_id=user_id,
        membership_id=membership_id,
        expires_at=get_current_time() + SESSION_IDLE_TIMEOUT,
    )
    db.session.add(session)
    return SignInResult(token=token, **dict(renew_session(session)))


def renew_session(session: AuthSession) -> Account:
    """Postpone the session's expiry, record today's use of the app and return the account."""
    session.expires_at = get_current_time() + SESSION_IDLE_TIMEOUT
    memberships = list_session_memberships(session)
    for membership in memberships:
        record_daily_sign_in(membership)
    return Account(
        id=session.user_id or session.membership_id,
        user=session.user,
        memberships=memberships,
        can_create_organisation=can_create_organisation(session.user, memberships),
    )


def revoke_other_sessions(session: AuthSession) -> None:
    """Revoke the other sessions of the user, or of the access code, that `session` belongs to."""
    has_same_principal = (
        AuthSession.user_id == session.user_id
        if session.user_id
        else AuthSession.membership_id == session.membership_id
    )
    revoke_sessions(has_same_principal & (AuthSession.id != session.id))


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the `AuthSession` rows that match `condition`, and disconnect their sockets."""
    session_ids = select(AuthSession.id).where(condition)
    disconnect_sockets(SocketConnection.auth_session_id.in_(session_ids))
    db.session.execute(delete(AuthSession).where(condition))
