from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from sunslate.errors import ConflictError, InvalidInputError
from sunslate.extensions import db
from sunslate.realtime.service import emit_to_memberships
from sunslate.schools.models import Membership, Role
from sunslate.whiteboard.access import require_live_session
from sunslate.whiteboard.models import (
    OPTION_COUNT_BY_POLL_KIND,
    Poll,
    PollAnswer,
    WhiteboardSession,
)
from sunslate.whiteboard.protocol import PollDetail
from sunslate.whiteboard.rooms import emit_to_session
from sunslate.whiteboard.schemas import PollChange, PollCreation


def list_polls(session: WhiteboardSession) -> list[Poll]:
    statement = (
        select(Poll)
        .filter_by(session_id=session.id)
        .options(selectinload(Poll.answers))
        .order_by(Poll.created_at)
    )
    return list(db.session.scalars(statement))


def select_open_poll(session: WhiteboardSession) -> Select[Poll]:
    return select(Poll).filter_by(session_id=session.id, is_open=True)


def describe_open_poll(session: WhiteboardSession, role: Role) -> PollDetail | None:
    poll = db.session.scalar(select_open_poll(session))
    return describe_poll(poll, role) if poll else None


def describe_poll(poll: Poll, role: Role) -> PollDetail:
    detail = PollDetail.model_validate(poll)
    detail.counts = count_votes(poll) if role is Role.TEACHER or poll.is_shared else None
    return detail


def count_votes(poll: Poll) -> list[int]:
    chosen_indexes = [answer.option_index for answer in poll.answers]
    return [chosen_indexes.count(index) for index in range(OPTION_COUNT_BY_POLL_KIND[poll.kind])]


def open_poll(session: WhiteboardSession, creation: PollCreation) -> Poll:
    require_live_session(session)
    close_open_poll(session)
    poll = Poll(session=session, kind=creation.kind, page_index=creation.page_index)
    db.session.add(poll)
    publish_poll(poll, is_for_students=True)
    return poll


def close_open_poll(session: WhiteboardSession) -> None:
    if poll := db.session.scalar(select_open_poll(session).with_for_update()):
        change_poll(poll, PollChange(is_open=False, is_shared=poll.is_shared))


def change_poll(poll: Poll, change: PollChange) -> None:
    require_open_poll(poll)
    poll.is_open = change.is_open
    poll.is_shared = change.is_shared
    publish_poll(poll, is_for_students=True)


def record_vote(poll: Poll, student: Membership, option_index: int) -> None:
    require_open_poll(poll)
    if option_index >= OPTION_COUNT_BY_POLL_KIND[poll.kind]:
        raise InvalidInputError("invalid_input", f"A {poll.kind} poll has no option {option_index}")
    db.session.merge(PollAnswer(poll_id=poll.id, student_id=student.id, option_index=option_index))
    publish_poll(poll, is_for_students=poll.is_shared)


def require_open_poll(poll: Poll) -> None:
    if not poll.is_open:
        raise ConflictError("poll_closed", f"Poll {poll.id} is closed")


def publish_poll(poll: Poll, *, is_for_students: bool) -> None:
    db.session.flush()
    poll.revision += 1
    results = describe_poll(poll, Role.TEACHER)
    emit_to_memberships("poll:results", results, [poll.session.teacher_id])
    if is_for_students:
        emit_to_session("poll:change", describe_poll(poll, Role.STUDENT), poll.session_id)
