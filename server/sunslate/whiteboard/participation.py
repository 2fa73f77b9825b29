"""Joining a session, staying in it and leaving it."""

from sunslate.extensions import db
from sunslate.realtime.access import get_socket_membership
from sunslate.schools.models import Membership
from sunslate.whiteboard import access, polls, presence, rooms
from sunslate.whiteboard.models import WhiteboardSession
from sunslate.whiteboard.operation_log import OperationLog
from sunslate.whiteboard.protocol import JoinRequest, JoinResult, LogPosition, SessionNotice


def get_joinable_session(membership: Membership, request: JoinRequest) -> WhiteboardSession:
    if request.writer_id is None:
        session = access.get_readable_session(membership, request.session_id)
    else:
        session = access.lock_own_session(membership, request.session_id)
        access.require_current_writer(session, request.writer_id)
    access.require_live_session(session)
    return session


def join_session(sid: str, request: JoinRequest) -> JoinResult:
    leave_session(sid)
    membership = get_socket_membership(sid)
    session = get_joinable_session(membership, request)
    participant = rooms.Participant(sid, membership.id, session.id, request.writer_id)

    log = OperationLog(session.id)
    if log.open(session.saved_sequence, request.writer_id):
        # The others may have applied operations that Redis lost and that no writer sends again.
        notice = SessionNotice(session_id=session.id)
        rooms.emit_to_session("session:reset", notice, session.id, skip_sid=sid)

    # Enter the room before reading the log, so that no operation falls between the two.
    rooms.add_participant(participant)
    presence.mark_connected(participant)
    presence.emit_presence_count(session)
    return JoinResult(
        sequence=log.get_last_sequence(),
        operations=log.list_operations_after(request.sequence),
        open_poll=polls.describe_open_poll(session, membership.role),
    )


def record_heartbeat(participant: rooms.Participant) -> LogPosition:
    sequence = OperationLog(participant.session_id).get_last_sequence()
    presence.mark_connected(participant)
    return LogPosition(sequence=sequence)


def leave_session(sid: str) -> None:
    if participant := rooms.remove_participant(sid):
        presence.mark_disconnected(participant)
        presence.emit_presence_count(db.session.get_one(WhiteboardSession, participant.session_id))
