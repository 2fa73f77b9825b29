"""Starting, resuming and ending a session."""

from uuid import UUID, uuid4

from sqlalchemy import select

from sunslate.assignments.access import has_assignment_started
from sunslate.assignments.models import NEWEST_FIRST, Assignment
from sunslate.classes.access import require_active_class
from sunslate.classes.models import Class
from sunslate.classes.queries import select_student_ids
from sunslate.clock import get_current_time
from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.notifications.models import NotificationKind
from sunslate.notifications.service import notify_memberships
from sunslate.plans.models import LessonPlan
from sunslate.realtime.service import emit_to_memberships
from sunslate.schools.models import Membership
from sunslate.transactions import run_after_commit
from sunslate.usage.models import UsageEventKind
from sunslate.usage.service import record_usage_event
from sunslate.whiteboard.access import require_current_writer, require_live_session
from sunslate.whiteboard.models import WhiteboardPage, WhiteboardSession, WhiteboardStatus
from sunslate.whiteboard.operation_log import OperationLog
from sunslate.whiteboard.pages import save_operations, save_operations_through
from sunslate.whiteboard.polls import close_open_poll
from sunslate.whiteboard.presence import select_member_ids
from sunslate.whiteboard.protocol import SessionNotice
from sunslate.whiteboard.rooms import close_session_room, emit_to_session
from sunslate.whiteboard.schemas import WhiteboardEnding


def start_session(teacher: Membership, school_class: Class) -> WhiteboardSession:
    require_available_class(school_class)
    plan = find_current_plan(school_class)
    session = WhiteboardSession(
        school_class=school_class,
        teacher=teacher,
        plan_id=plan.id if plan else None,
        title=plan.title if plan else "",
        pages=[WhiteboardPage(index=0, strokes=[])],
    )
    db.session.add(session)
    db.session.flush()
    record_usage_event(
        teacher, UsageEventKind.SESSION_RUN, grade=school_class.grade, subject=school_class.subject
    )
    announce_status(session)
    notify_memberships(
        NotificationKind.LIVE_SESSION,
        dict.fromkeys(db.session.scalars(select_student_ids(school_class.id)), school_class.id),
        subject_title=school_class.name,
        source_name=teacher.display_name,
    )
    return session


def require_available_class(school_class: Class) -> None:
    # The lock makes the second of two simultaneous starts wait, and then find the first.
    db.session.refresh(school_class, with_for_update={"key_share": True})
    require_active_class(school_class)
    live_session_id = select(WhiteboardSession.id).filter_by(
        class_id=school_class.id, status=WhiteboardStatus.LIVE
    )
    if db.session.scalar(live_session_id):
        raise ConflictError("session_already_live", f"Class {school_class.id} has a live session")


def find_current_plan(school_class: Class) -> LessonPlan | None:
    return db.session.scalar(
        select(LessonPlan)
        .join(Assignment)
        .where(Assignment.class_id == school_class.id, has_assignment_started(school_class.school))
        .order_by(*NEWEST_FIRST)
        .limit(1)
    )


def resume_session(session: WhiteboardSession, writer_id: UUID | None) -> None:
    """Make `session` live if it timed out. Without `writer_id`, also give it a new writer."""
    if writer_id:
        require_current_writer(session, writer_id)
    if session.has_timed_out:
        require_available_class(session.school_class)
        session.status = WhiteboardStatus.LIVE
        session.ended_at = None
        session.has_timed_out = False
        announce_status(session)
    require_live_session(session)
    session.teacher_seen_at = get_current_time()
    if writer_id is None:
        replace_writer(session)


def replace_writer(session: WhiteboardSession) -> None:
    OperationLog(session.id).close()
    save_operations(session)
    session.writer_id = uuid4()
    emit_to_session("session:reset", SessionNotice(session_id=session.id), session.id)


def finish_session(session: WhiteboardSession, ending: WhiteboardEnding) -> None:
    """End `session` at its teacher's request. Repeating the request is harmless."""
    save_operations_through(session, ending.sequence)
    session.title = ending.title
    end_session(session, has_timed_out=False)


def end_session(session: WhiteboardSession, *, has_timed_out: bool) -> None:
    log = OperationLog(session.id)
    # Close the log first, so that no operation is acknowledged after the last save.
    log.close()
    save_operations(session)
    close_open_poll(session)
    session.status = WhiteboardStatus.ENDED
    session.ended_at = session.ended_at or get_current_time()
    session.has_timed_out = has_timed_out
    run_after_commit(log.delete)
    emit_to_session("session:end", SessionNotice(session_id=session.id), session.id)
    close_session_room(session.id)
    announce_status(session)


def announce_status(session: WhiteboardSession) -> None:
    """Tell the whole class, joined or not, that `session` has become live or has ended."""
    member_ids = db.session.scalars(select_member_ids(session.class_id))
    emit_to_memberships("session:status", SessionNotice(session_id=session.id), member_ids)
