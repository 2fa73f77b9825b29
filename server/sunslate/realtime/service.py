"""Emits events and disconnects sockets from any process, through the Redis message queue."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete

from sunslate.extensions import db, socketio
from sunslate.realtime.models import SocketConnection
from sunslate.schemas import ResponseModel
from sunslate.transactions import run_after_commit


def build_membership_room(membership_id: UUID) -> str:
    return f"membership:{membership_id}"


def emit_to_memberships(event: str, payload: ResponseModel, membership_ids: Iterable[UUID]) -> None:
    """Send `event` to every socket of `membership_ids` after the commit."""
    rooms = [build_membership_room(membership_id) for membership_id in membership_ids]
    # Socket.IO would broadcast to every client if `to` were empty.
    if rooms:
        run_after_commit(
            partial(socketio.server.emit, event, payload.model_dump(mode="json"), to=rooms)
        )


def disconnect_sockets(condition: ColumnElement[bool]) -> None:
    """Disconnect the `SocketConnection` rows that match `condition` after the commit."""
    statement = delete(SocketConnection).where(condition).returning(SocketConnection.sid)
    for sid in db.session.scalars(statement):
        run_after_commit(partial(socketio.server.disconnect, sid))
