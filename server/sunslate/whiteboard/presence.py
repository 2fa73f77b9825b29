"""Who is connected to a session. An entry expires, since a crashed process removes none."""

from datetime import UTC, datetime
from typing import cast
from uuid import UUID

from sqlalchemy import CompoundSelect, select, union

from sunslate.classes.models import ClassTeacher
from sunslate.classes.queries import list_students, select_student_ids
from sunslate.clock import get_current_time
from sunslate.extensions import db, get_redis
from sunslate.realtime.models import SocketConnection
from sunslate.realtime.service import disconnect_sockets, emit_to_memberships
from sunslate.whiteboard.models import WhiteboardSession
from sunslate.whiteboard.protocol import PresenceCount
from sunslate.whiteboard.redis_keys import KEY_LIFETIME_SECONDS, build_session_key
from sunslate.whiteboard.rooms import Participant
from sunslate.whiteboard.schemas import PresenceList

PRESENCE_TIMEOUT_SECONDS = 75


def build_presence_entry(participant: Participant) -> str:
    return f"{participant.membership_id}:{participant.sid}"


def mark_connected(participant: Participant) -> None:
    key = build_session_key(participant.session_id, "presence")
    timestamp = get_current_time().timestamp()
    pipeline = get_redis().pipeline(transaction=False)
    pipeline.zadd(key, {build_presence_entry(participant): timestamp})
    pipeline.expire(key, PRESENCE_TIMEOUT_SECONDS)
    if participant.writer_id:
        heartbeat_key = build_session_key(participant.session_id, "writer_heartbeat")
        pipeline.set(heartbeat_key, timestamp, ex=KEY_LIFETIME_SECONDS)
    pipeline.execute()


def update_teacher_seen_at(session: WhiteboardSession) -> None:
    """Copy the writer's last heartbeat from Redis. SQL in its handler would delay the strokes."""
    if timestamp := get_redis().get(build_session_key(session.id, "writer_heartbeat")):
        heartbeat_at = datetime.fromtimestamp(float(timestamp), UTC)
        session.teacher_seen_at = max(session.teacher_seen_at, heartbeat_at)


def mark_disconnected(participant: Participant) -> None:
    key = build_session_key(participant.session_id, "presence")
    get_redis().zrem(key, build_presence_entry(participant))


def get_connected_membership_ids(session_id: UUID) -> set[UUID]:
    oldest_timestamp = get_current_time().timestamp() - PRESENCE_TIMEOUT_SECONDS
    key = build_session_key(session_id, "presence")
    entries = cast(list[bytes], get_redis().zrangebyscore(key, oldest_timestamp, "+inf"))
    return {UUID(entry.decode().partition(":")[0]) for entry in entries}


def select_member_ids(class_id: UUID) -> CompoundSelect[UUID]:
    teacher_ids = select(ClassTeacher.teacher_id).filter_by(class_id=class_id)
    return union(select_student_ids(class_id), teacher_ids)


def emit_presence_count(session: WhiteboardSession) -> None:
    student_ids = set(db.session.scalars(select_student_ids(session.class_id)))
    count = PresenceCount(
        session_id=session.id,
        connected_count=len(student_ids & get_connected_membership_ids(session.id)),
        student_count=len(student_ids),
    )
    emit_to_memberships("presence:count", count, [session.teacher_id])


def list_presence(session: WhiteboardSession) -> PresenceList:
    connected_ids = get_connected_membership_ids(session.id)
    students = list_students(session.class_id)
    return PresenceList(
        connected=[student for student in students if student.id in connected_ids],
        absent=[student for student in students if student.id not in connected_ids],
    )


def disconnect_former_members(session: WhiteboardSession) -> None:
    """Disconnect whoever was taken out of the class after joining `session`."""
    member_ids = set(db.session.scalars(select_member_ids(session.class_id)))
    if former_ids := get_connected_membership_ids(session.id) - member_ids:
        disconnect_sockets(SocketConnection.membership_id.in_(former_ids))
