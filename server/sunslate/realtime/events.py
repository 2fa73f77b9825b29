"""The lifecycle of the app's one Socket.IO connection."""

import logging

from blinker import Signal
from flask_socketio import join_room
from pydantic import ValidationError
from sqlalchemy import delete

from sunslate.errors import ForbiddenError
from sunslate.extensions import db, socketio
from sunslate.realtime.access import get_socket_id
from sunslate.realtime.models import SocketConnection
from sunslate.realtime.schemas import SocketHandshake
from sunslate.realtime.service import build_membership_room
from sunslate.schools.access import find_session, get_session_membership
from sunslate.transactions import commit_transaction

logger = logging.getLogger(__name__)

socket_disconnected = Signal("Sent with the socket id. Socket.IO allows one handler per event.")


@socketio.on("connect")
def authenticate_socket(auth: object) -> bool:
    """Accept the connection if `auth` names a valid session and one of its memberships."""
    try:
        handshake = SocketHandshake.model_validate(auth)
        session = find_session(handshake.token)
        if session is None:
            return False
        membership = get_session_membership(session, handshake.membership_id)
    except (ValidationError, ForbiddenError):
        return False
    db.session.add(
        SocketConnection(
            sid=get_socket_id(), auth_session_id=session.id, membership_id=membership.id
        )
    )
    commit_transaction()
    join_room(build_membership_room(membership.id))
    return True


@socketio.on("disconnect")
def unregister_socket(_reason: str) -> None:
    socket_disconnected.send(get_socket_id())
    db.session.execute(delete(SocketConnection).where(SocketConnection.sid == get_socket_id()))
    commit_transaction()


@socketio.on_error_default
def refuse_socket(error: BaseException) -> bool:
    """Let Socket.IO complete a `connect` or `disconnect` that failed, as during an outage.

    After an exception it would leave the client without an answer, and keep the socket's rooms.
    """
    logger.error("The connection handler of socket %s failed", get_socket_id(), exc_info=error)
    return False
