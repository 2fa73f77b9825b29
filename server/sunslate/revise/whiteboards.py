"""The Revise source of ended whiteboard sessions that have a non-empty page."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from sunslate.extensions import db
from sunslate.revise.schemas import ReviseWhiteboard
from sunslate.schools.models import Membership
from sunslate.whiteboard.access import is_session_student
from sunslate.whiteboard.models import WhiteboardSession
from sunslate.whiteboard.queries import is_revisable, select_summaries


def select_entries(student: Membership, search: str) -> Select[UUID, UUID, datetime]:
    return select(
        WhiteboardSession.id, WhiteboardSession.class_id, WhiteboardSession.started_at
    ).where(
        is_session_student(student),
        is_revisable(),
        WhiteboardSession.title.icontains(search, autoescape=True),
    )


def load_contents(student: Membership, ids: Sequence[UUID]) -> dict[UUID, ReviseWhiteboard]:
    sessions = db.session.scalars(
        select_summaries().where(is_session_student(student), WhiteboardSession.id.in_(ids))
    )
    return {session.id: ReviseWhiteboard(session=session) for session in sessions}
