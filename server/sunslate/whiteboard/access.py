from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import contains_eager

from sunslate.classes.access import is_class_member, is_class_student, is_class_teacher
from sunslate.classes.models import Class
from sunslate.errors import ConflictError, NotFoundError
from sunslate.extensions import db
from sunslate.schools.access import is_school_in_scope, load_authorised_record
from sunslate.schools.models import Membership
from sunslate.whiteboard.models import Poll, WhiteboardPage, WhiteboardSession, WhiteboardStatus


def is_session_member(membership: Membership) -> ColumnElement[bool]:
    return is_class_member(membership, WhiteboardSession.class_id)


def is_session_student(membership: Membership) -> ColumnElement[bool]:
    return is_class_student(membership, WhiteboardSession.class_id)


def is_session_owner(membership: Membership) -> ColumnElement[bool]:
    return and_(
        WhiteboardSession.teacher_id == membership.id,
        is_class_teacher(membership, WhiteboardSession.class_id),
    )


def select_session(session_id: UUID) -> Select[WhiteboardSession]:
    return (
        select(WhiteboardSession)
        .join(WhiteboardSession.school_class)
        .options(contains_eager(WhiteboardSession.school_class))
        .where(WhiteboardSession.id == session_id)
    )


def load_session(
    membership: Membership, statement: Select[WhiteboardSession], is_allowed: ColumnElement[bool]
) -> WhiteboardSession:
    is_in_scope = is_school_in_scope(membership, Class.school_id)
    return load_authorised_record(statement, is_in_scope=is_in_scope, is_allowed=is_allowed)


def get_readable_session(membership: Membership, session_id: UUID) -> WhiteboardSession:
    """Hold a shared lock, so that no save or end comes between this read and the next."""
    statement = select_session(session_id).with_for_update(read=True, of=WhiteboardSession)
    return load_session(membership, statement, is_session_member(membership))


def get_taught_session(membership: Membership, session_id: UUID) -> WhiteboardSession:
    is_teacher = is_class_teacher(membership, WhiteboardSession.class_id)
    return load_session(membership, select_session(session_id), is_teacher)


def lock_own_session(membership: Membership, session_id: UUID) -> WhiteboardSession:
    statement = select_session(session_id).with_for_update(of=WhiteboardSession)
    return load_session(membership, statement, is_session_owner(membership))


def get_page(session: WhiteboardSession, page_index: int) -> WhiteboardPage:
    statement = select(WhiteboardPage).filter_by(session_id=session.id, index=page_index)
    page = db.session.scalar(statement)
    if page is None:
        raise NotFoundError(f"Session {session.id} has no page with index {page_index}")
    return page


def lock_poll(membership: Membership, poll_id: UUID, is_allowed: ColumnElement[bool]) -> Poll:
    return load_authorised_record(
        select(Poll)
        .join(Poll.session)
        .join(WhiteboardSession.school_class)
        .options(contains_eager(Poll.session))
        .where(Poll.id == poll_id)
        .with_for_update(of=Poll),
        is_in_scope=is_school_in_scope(membership, Class.school_id),
        is_allowed=is_allowed,
    )


def require_live_session(session: WhiteboardSession) -> None:
    if session.status is not WhiteboardStatus.LIVE:
        raise ConflictError("session_ended", f"Session {session.id} has ended")


def require_current_writer(session: WhiteboardSession, writer_id: UUID) -> None:
    if writer_id != session.writer_id:
        raise ConflictError("writer_replaced", f"Session {session.id} has another writer")
