"""Bearer-token authentication. A view requires a session unless it has `allow_anonymous`."""

from collections.abc import Callable
from typing import Any, TypeVar, cast

from flask import Flask, Request, current_app, request
from flask_login import LoginManager, current_user

from sunslate.auth.models import AuthSession
from sunslate.errors import UnauthenticatedError

View = TypeVar("View", bound=Callable[..., Any])

# A larger body is not read before its session is known to be valid.
MAX_DEFERRED_BODY_BYTES = 64 * 1024

public_views: set[Callable[..., Any]] = set()
deferring_views: set[Callable[..., Any]] = set()


def allow_anonymous(view: View) -> View:
    """Mark `view` as public. Apply it directly below the route decorator."""
    public_views.add(view)
    return view


def defer_authentication(view: View) -> View:
    """Let `view` check a bearer token in its own statement. Apply it like `allow_anonymous`.

    The session is loaded, or refused, only if `view` calls `get_current_session`.
    """
    deferring_views.add(view)
    return view


def get_bearer_token() -> str | None:
    authorization = request.authorization
    return authorization.token if authorization and authorization.type == "bearer" else None


def configure_authentication(app: Flask, find_session: Callable[[str], AuthSession | None]) -> None:
    """Have Flask-Login pass each request's bearer token to `find_session`."""

    def find_request_session(_request: Request) -> AuthSession | None:
        token = get_bearer_token()
        return find_session(token) if token else None

    # Flask-Login would otherwise read a `remember_token` cookie in place of the bearer token.
    app.config["REMEMBER_COOKIE_NAME"] = None
    login_manager = LoginManager(app)
    login_manager.session_protection = None
    login_manager.request_loader(find_request_session)
    app.before_request(require_session)


def require_session() -> None:
    # Flask itself answers OPTIONS, static files and URLs that match no route.
    if request.endpoint is None or request.endpoint == "static" or request.method == "OPTIONS":
        return
    view = current_app.view_functions[request.endpoint]
    has_small_body = 0 < (request.content_length or 0) <= MAX_DEFERRED_BODY_BYTES
    is_deferred = view in deferring_views and has_small_body and get_bearer_token()
    if view not in public_views and not is_deferred:
        get_current_session()


def get_current_session() -> AuthSession:
    """Return the session of the request's bearer token, or raise the 401."""
    if not current_user.is_authenticated:
        raise UnauthenticatedError("unauthenticated", "The bearer token is missing or not valid")
    return cast(AuthSession, current_user)
