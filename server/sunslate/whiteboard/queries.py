"""Builds the responses that describe sessions."""

from datetime import timedelta

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import joinedload, selectinload

from sunslate.classes.models import Class
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.schools.models import Membership
from sunslate.whiteboard import schemas
from sunslate.whiteboard.access import is_session_member
from sunslate.whiteboard.models import WhiteboardPage, WhiteboardSession, WhiteboardStatus
from sunslate.whiteboard.polls import describe_poll, list_polls

CONTINUATION_OFFER_DURATION = timedelta(hours=1)


def select_summaries() -> Select[WhiteboardSession]:
    """Select sessions with all that `WhiteboardSummary` reads, which excludes their strokes."""
    return select(WhiteboardSession).options(
        joinedload(WhiteboardSession.school_class),
        joinedload(WhiteboardSession.teacher),
        selectinload(WhiteboardSession.pages).defer(WhiteboardPage.strokes),
    )


def is_revisable() -> ColumnElement[bool]:
    return and_(
        WhiteboardSession.status == WhiteboardStatus.ENDED,
        WhiteboardSession.pages.any(WhiteboardPage.has_content),
    )


def list_live_sessions(membership: Membership) -> schemas.LiveWhiteboardList:
    statement = (
        select_summaries()
        .where(is_session_member(membership), WhiteboardSession.status == WhiteboardStatus.LIVE)
        .order_by(WhiteboardSession.started_at.desc())
    )
    return schemas.LiveWhiteboardList(items=db.session.scalars(statement).all())


def list_past_sessions(
    membership: Membership, query: schemas.WhiteboardQuery
) -> schemas.PastWhiteboardList:
    statement = (
        select_summaries()
        .where(is_session_member(membership), is_revisable())
        .order_by(WhiteboardSession.started_at.desc(), WhiteboardSession.id)
    )
    if query.class_id:
        statement = statement.where(WhiteboardSession.class_id == query.class_id)
    rows = db.session.scalars(query.limit_statement(statement)).all()
    sessions, next_offset = query.split_rows(rows)
    return schemas.PastWhiteboardList(items=sessions, next_offset=next_offset)


def describe_class_whiteboard(reader: Membership, school_class: Class) -> schemas.ClassWhiteboard:
    latest = db.session.scalar(
        select_summaries()
        .where(WhiteboardSession.class_id == school_class.id)
        .order_by(WhiteboardSession.ended_at.desc().nulls_first())
        .limit(1)
    )
    return schemas.ClassWhiteboard(
        school_class=school_class,
        live_session=latest if latest and latest.status is WhiteboardStatus.LIVE else None,
        interrupted_session=latest if latest and is_continuation_offered(reader, latest) else None,
    )


def is_continuation_offered(reader: Membership, session: WhiteboardSession) -> bool:
    return (
        session.has_timed_out
        and session.teacher_id == reader.id
        and bool(session.content_page_indexes)
        and get_current_time() - session.teacher_seen_at < CONTINUATION_OFFER_DURATION
    )


def describe_session(reader: Membership, session: WhiteboardSession) -> schemas.WhiteboardDetail:
    polls = list_polls(session)
    return schemas.WhiteboardDetail(
        session=session,
        polls=[describe_poll(poll, reader.role) for poll in polls],
        own_votes={
            str(poll.id): answer.option_index
            for poll in polls
            for answer in poll.answers
            if answer.student_id == reader.id
        },
    )


def describe_whiteboard(reader: Membership, session: WhiteboardSession) -> schemas.SavedWhiteboard:
    return schemas.SavedWhiteboard(
        **dict(describe_session(reader, session)),
        sequence=session.saved_sequence,
        is_scroll_locked=session.is_scroll_locked,
        pages=session.pages,
    )


def describe_writable_whiteboard(session: WhiteboardSession) -> schemas.WritableWhiteboard:
    whiteboard = describe_whiteboard(session.teacher, session)
    return schemas.WritableWhiteboard(writer_id=session.writer_id, whiteboard=whiteboard)
