from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunslate.classes.models import Class
from sunslate.clock import get_current_time
from sunslate.drawings.models import IMAGE_HAS_FRAME, DrawingRecord
from sunslate.orm import Base, Record
from sunslate.schools.models import Membership


class WhiteboardStatus(StrEnum):
    LIVE = "live"
    ENDED = "ended"


class PollKind(StrEnum):
    LETTERS = "letters"
    YES_NO = "yesNo"
    UNDERSTANDING = "understanding"


OPTION_COUNT_BY_POLL_KIND = {PollKind.LETTERS: 4, PollKind.YES_NO: 2, PollKind.UNDERSTANDING: 2}


class WhiteboardPage(DrawingRecord):
    """`has_content` lets a list count the non-empty pages without loading their strokes."""

    __tablename__ = "whiteboard_pages"
    __table_args__ = (
        UniqueConstraint("session_id", "index"),
        CheckConstraint(IMAGE_HAS_FRAME, name="image_has_frame"),
    )

    session_id: Mapped[UUID] = mapped_column(ForeignKey("whiteboard_sessions.id"))
    index: Mapped[int]
    has_content: Mapped[bool] = mapped_column(default=False)
    saved_to_plan: Mapped[bool] = mapped_column(default=False)


class WhiteboardSession(Record):
    """The pages hold the operations up to `saved_sequence`; later ones are in the operation log.

    `writer_id` identifies the one device that may add operations.
    """

    __tablename__ = "whiteboard_sessions"
    __table_args__ = (
        CheckConstraint("(status = 'ended') = (ended_at IS NOT NULL)", name="ended_has_end_time"),
        CheckConstraint("status = 'ended' OR NOT has_timed_out", name="only_ended_timed_out"),
        Index(
            "uq_whiteboard_sessions_live_class",
            "class_id",
            unique=True,
            postgresql_where=text("status = 'live'"),
        ),
        Index(None, "class_id", "started_at"),
    )

    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"))
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    plan_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("lesson_plans.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str] = mapped_column(default="")
    status: Mapped[WhiteboardStatus] = mapped_column(default=WhiteboardStatus.LIVE)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    ended_at: Mapped[datetime | None]
    has_timed_out: Mapped[bool] = mapped_column(default=False)
    teacher_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
    writer_id: Mapped[UUID] = mapped_column(default=uuid4)
    saved_sequence: Mapped[int] = mapped_column(default=0)
    current_page: Mapped[int] = mapped_column(default=0)
    is_scroll_locked: Mapped[bool] = mapped_column(default=True)

    school_class: Mapped[Class] = relationship()
    teacher: Mapped[Membership] = relationship()
    pages: Mapped[list[WhiteboardPage]] = relationship(order_by=WhiteboardPage.index)

    @property
    def page_count(self) -> int:
        return len(self.pages)

    @property
    def content_page_indexes(self) -> list[int]:
        return [page.index for page in self.pages if page.has_content]


class Poll(Record):
    """`revision` increases with each change, so that clients can discard an overtaken event."""

    __tablename__ = "polls"
    __table_args__ = (
        Index("uq_polls_open_session", "session_id", unique=True, postgresql_where=text("is_open")),
    )

    session_id: Mapped[UUID] = mapped_column(ForeignKey("whiteboard_sessions.id"), index=True)
    page_index: Mapped[int]
    kind: Mapped[PollKind]
    is_open: Mapped[bool] = mapped_column(default=True)
    is_shared: Mapped[bool] = mapped_column(default=False)
    revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    session: Mapped[WhiteboardSession] = relationship()
    answers: Mapped[list["PollAnswer"]] = relationship()


class PollAnswer(Base):
    __tablename__ = "poll_answers"
    __table_args__ = (CheckConstraint("option_index BETWEEN 0 AND 3", name="option_in_range"),)

    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id"), primary_key=True)
    student_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    option_index: Mapped[int]
