from typing import cast

from flask import request
from sqlalchemy import select

from sunslate.errors import UnauthenticatedError
from sunslate.extensions import db
from sunslate.realtime.models import SocketConnection
from sunslate.schools.models import Membership


def get_socket_id() -> str:
    """Return the id that Flask-SocketIO sets on `request` for the current event."""
    return cast(str, request.sid)  # type: ignore[attr-defined]


def get_socket_membership(sid: str) -> Membership:
    statement = select(Membership).join(SocketConnection).where(SocketConnection.sid == sid)
    membership = db.session.scalar(statement)
    if membership is None:
        raise UnauthenticatedError("unauthenticated", "The socket's session was revoked")
    return membership
