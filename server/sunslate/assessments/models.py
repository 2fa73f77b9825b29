from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunslate.media.models import MediaFile
from sunslate.orm import Record


class QuestionType(StrEnum):
    MCQ = "mcq"
    MULTI = "multi"
    SHORT = "short"
    NUMERIC = "numeric"
    LONG = "long"


CHOICE_TYPES = (QuestionType.MCQ, QuestionType.MULTI)


class StoredOption(TypedDict):
    id: str
    text: str


class Question(Record):
    """`answer_key` holds the correct option ids of a choice, or the accepted answers."""

    __tablename__ = "questions"
    __table_args__ = (
        CheckConstraint("points >= 0", name="points_not_negative"),
        CheckConstraint("tolerance >= 0", name="tolerance_not_negative"),
    )

    assessment_id: Mapped[UUID] = mapped_column(
        ForeignKey("assessments.id", ondelete="CASCADE"), index=True
    )
    order: Mapped[int]
    type: Mapped[QuestionType]
    prompt: Mapped[str]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.id"), index=True)
    options: Mapped[list[StoredOption]] = mapped_column(JSONB, default=list)
    answer_key: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    tolerance: Mapped[Decimal | None]
    points: Mapped[Decimal]

    image: Mapped[MediaFile | None] = relationship(lazy="joined")

    @property
    def correct(self) -> list[str]:
        """The API's name for `answer_key`."""
        return self.answer_key


class Assessment(Record):
    """The content of one assessment activity, owned by the owner of that activity's plan.

    `opens_at` and `closes_at` are the default window. NULL stands for the assignment's own date.
    `answers_revealed_at` is the last time at which the answer key became visible to students.
    """

    __tablename__ = "assessments"
    __table_args__ = (
        CheckConstraint("time_limit_min > 0", name="time_limit_is_positive"),
        CheckConstraint("attempts_allowed BETWEEN 1 AND 3", name="attempts_in_range"),
        CheckConstraint("closes_at > opens_at", name="closes_after_opening"),
    )

    title: Mapped[str] = mapped_column(default="")
    time_limit_min: Mapped[int | None]
    attempts_allowed: Mapped[int] = mapped_column(default=1)
    opens_at: Mapped[datetime | None]
    closes_at: Mapped[datetime | None]
    show_answers: Mapped[bool] = mapped_column(default=False)
    answers_revealed_at: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(default=1)
    last_save_id: Mapped[UUID | None]

    questions: Mapped[list[Question]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=Question.order
    )

    @property
    def time_limit_sec(self) -> int | None:
        return None if self.time_limit_min is None else self.time_limit_min * 60

    @property
    def question_count(self) -> int:
        return len(self.questions)

    @property
    def max_score(self) -> Decimal:
        return sum((question.points for question in self.questions), Decimal(0))
