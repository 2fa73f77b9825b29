"""Bearer-token authentication. A view requires a session unless it has `allow_anonymous`."""

from collections.abc import Callable
from functools import cache
from typing import Any, TypeVar, cast

from flask import Flask, Request, current_app, request
from flask_login import LoginManager, current_user
from sqlalchemy import Select, bindparam, select

from sunslate.auth.models import AuthSession
from sunslate.auth.tokens import hash_token
from sunslate.clock import get_current_time
from sunslate.errors import UnauthenticatedError
from sunslate.extensions import db

View = TypeVar("View", bound=Callable[..., Any])

public_views: set[Callable[..., Any]] = set()


def allow_anonymous(view: View) -> View:
    """Mark `view` as public. Apply it directly below the route decorator."""
    public_views.add(view)
    return view


def configure_authentication(app: Flask) -> None:
    login_manager = LoginManager(app)
    login_manager.session_protection = None
    login_manager.request_loader(find_request_session)
    app.before_request(require_session)


def find_request_session(incoming_request: Request) -> AuthSession | None:
    authorization = incoming_request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return find_session(authorization.token)


@cache
def select_session() -> Select[AuthSession]:
    """Build the statement only once, since every request runs it."""
    return select(AuthSession).where(
        AuthSession.token_hash == bindparam("token_hash"), AuthSession.expires_at > bindparam("now")
    )


def find_session(token: str) -> AuthSession | None:
    parameters = {"token_hash": hash_token(token), "now": get_current_time()}
    return db.session.scalar(select_session(), parameters)


def require_session() -> None:
    # Flask itself answers OPTIONS, static files and URLs that match no route.
    if request.endpoint is None or request.endpoint == "static" or request.method == "OPTIONS":
        return
    is_public = current_app.view_functions[request.endpoint] in public_views
    if not is_public and not current_user.is_authenticated:
        raise UnauthenticatedError("unauthenticated", "The bearer token is missing or not valid")


def get_current_session() -> AuthSession:
    return cast(AuthSession, current_user)
