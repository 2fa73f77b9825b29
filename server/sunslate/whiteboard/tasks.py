from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import defaultload

from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.jobs import register_periodic_job, register_task
from sunslate.whiteboard import presence
from sunslate.whiteboard.models import WhiteboardPage, WhiteboardSession, WhiteboardStatus
from sunslate.whiteboard.pages import save_operations
from sunslate.whiteboard.service import end_session

SAVE_INTERVAL = timedelta(seconds=5)
TEACHER_TIMEOUT = timedelta(minutes=2)
TASK_EXPIRY_SECONDS = 60


@register_periodic_job(SAVE_INTERVAL)
def enqueue_live_session_tasks() -> None:
    statement = select(WhiteboardSession.id).filter_by(status=WhiteboardStatus.LIVE)
    for session_id in db.session.scalars(statement):
        maintain_live_session.apply_async((session_id,), expires=TASK_EXPIRY_SECONDS)


@register_task
def maintain_live_session(session_id: UUID) -> None:
    if session := lock_live_session(session_id):
        save_operations(session)
        check_presence(session)


def check_presence(session: WhiteboardSession) -> None:
    """End `session` if its writer's last heartbeat is older than `TEACHER_TIMEOUT`."""
    presence.update_teacher_seen_at(session)
    if get_current_time() - session.teacher_seen_at > TEACHER_TIMEOUT:
        end_session(session, has_timed_out=True)
    else:
        presence.disconnect_former_members(session)
        presence.emit_presence_count(session)


def lock_live_session(session_id: UUID) -> WhiteboardSession | None:
    return db.session.scalar(
        select(WhiteboardSession)
        .filter_by(id=session_id, status=WhiteboardStatus.LIVE)
        # Deferred, so that only the strokes of the changed pages are loaded.
        .options(defaultload(WhiteboardSession.pages).defer(WhiteboardPage.strokes))
        .with_for_update()
    )
