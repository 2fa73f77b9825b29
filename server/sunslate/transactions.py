"""One transaction per request, task or socket event, with side effects after the commit."""

import logging
from collections.abc import Callable

from flask import Response, current_app, g, make_response
from sqlalchemy.exc import DBAPIError

from sunslate.extensions import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits, and never if it rolls back.

    A callback that is registered several times runs once.
    """
    g.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    callbacks = g.pop(CALLBACKS_KEY, [])
    # A stroke's event runs no SQL, so it does not pay for creating a session.
    if db.session.registry.has():
        db.session.commit()
    for callback in dict.fromkeys(callbacks):
        try:
            callback()
        except Exception:
            # The data is committed, so a Redis outage must not turn the response into an error.
            logger.exception("After-commit callback failed")


def finish_request_transaction(response: Response) -> Response:
    """Commit if `response` is a success. Otherwise the session's teardown rolls back."""
    if response.status_code >= 400:
        return response
    try:
        commit_transaction()
    except DBAPIError as error:
        # Flask does not apply its error handlers to an `after_request` function.
        return make_response(current_app.handle_user_exception(error))
    return response
