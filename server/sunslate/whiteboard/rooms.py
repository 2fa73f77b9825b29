"""The Socket.IO room of a session, and the sockets of this process that are in one."""

from dataclasses import dataclass
from functools import partial
from uuid import UUID

import orjson
from pydantic import BaseModel

from sunslate.errors import ConflictError, ForbiddenError
from sunslate.extensions import socketio
from sunslate.transactions import run_after_commit


@dataclass(frozen=True)
class Participant:
    """What a join established, kept in memory so that the stroke handlers need no SQL."""

    sid: str
    membership_id: UUID
    session_id: UUID
    writer_id: UUID | None

    def require_writer_id(self) -> UUID:
        if self.writer_id is None:
            raise ForbiddenError("Only the session's writer can change the whiteboard")
        return self.writer_id


participants_by_sid: dict[str, Participant] = {}


def build_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_participant(sid: str) -> Participant:
    if sid not in participants_by_sid:
        raise ConflictError("join_required", "The socket has not joined a session")
    return participants_by_sid[sid]


def add_participant(participant: Participant) -> None:
    socketio.server.enter_room(participant.sid, build_session_room(participant.session_id))
    participants_by_sid[participant.sid] = participant


def remove_participant(sid: str) -> Participant | None:
    participant = participants_by_sid.pop(sid, None)
    if participant:
        socketio.server.leave_room(sid, build_session_room(participant.session_id))
    return participant


def emit_to_session(
    event: str, payload: BaseModel, session_id: UUID, *, skip_sid: str | None = None
) -> None:
    """Send `event` to the session's room after the commit."""
    # Socket.IO would search a dict for bytes and encode it, both for the room and for Redis.
    data = orjson.Fragment(payload.model_dump_json(exclude_unset=True))
    room = build_session_room(session_id)
    run_after_commit(partial(socketio.server.emit, event, data, to=room, skip_sid=skip_sid))


def close_session_room(session_id: UUID) -> None:
    run_after_commit(partial(socketio.server.close_room, build_session_room(session_id), "/"))
