"""Bearer-token authentication. A view requires a session unless it has `allow_anonymous`."""

from collections.abc import Callable
from typing import Any, TypeVar, cast

from flask import Flask, Request, current_app, request
from flask_login import LoginManager, current_user

from sunslate.auth.models import AuthSession
from sunslate.errors import UnauthenticatedError

View = TypeVar("View", bound=Callable[..., Any])

public_views: set[Callable[..., Any]] = set()


def allow_anonymous(view: View) -> View:
    """Mark `view` as public. Apply it directly below the route decorator."""
    public_views.add(view)
    return view


def configure_authentication(app: Flask, find_session: Callable[[str], AuthSession | None]) -> None:
    """Have Flask-Login pass each request's bearer token to `find_session`."""

    def find_request_session(incoming_request: Request) -> AuthSession | None:
        authorization = incoming_request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            return None
        return find_session(authorization.token)

    login_manager = LoginManager(app)
    login_manager.session_protection = None
    login_manager.request_loader(find_request_session)
    app.before_request(require_session)


def require_session() -> None:
    # Flask itself answers OPTIONS, static files and URLs that match no route.
    if request.endpoint is None or request.endpoint == "static" or request.method == "OPTIONS":
        return
    is_public = current_app.view_functions[request.endpoint] in public_views
    if not is_public and not current_user.is_authenticated:
        raise UnauthenticatedError("unauthenticated", "The bearer token is missing or not valid")


def get_current_session() -> AuthSession:
    return cast(AuthSession, current_user)
