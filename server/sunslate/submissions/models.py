from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Text,
    UniqueConstraint,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunslate.assessments.models import Assessment, Question
from sunslate.assignments.models import Assignment
from sunslate.classes.models import Class
from sunslate.orm import Base, Record
from sunslate.percentages import calculate_percentage
from sunslate.schools.models import Membership

# An answer that arrives this long after the deadline is still on time.
GRACE_PERIOD = timedelta(seconds=30)


class SubmissionStatus(StrEnum):
    IN_PROGRESS = "inProgress"
    SUBMITTED = "submitted"
    GRADED = "graded"
    RELEASED = "released"


class LateAnswerStatus(StrEnum):
    COUNTED = "counted"
    PENDING = "pending"
    DISCARDED = "discarded"


class LateAnswer(Record):
    """A value that arrived after the attempt had ended. It never overwrites the on-time value."""

    __tablename__ = "late_answers"
    __table_args__ = (
        ForeignKeyConstraint(
            ["submission_id", "question_id"], ["answers.submission_id", "answers.question_id"]
        ),
        UniqueConstraint("submission_id", "question_id", "revision"),
    )

    submission_id: Mapped[UUID]
    question_id: Mapped[UUID]
    value: Mapped[list[str]] = mapped_column(ARRAY(Text))
    revision: Mapped[int] = mapped_column(BigInteger)
    received_at: Mapped[datetime]
    status: Mapped[LateAnswerStatus]


class Answer(Base):
    """One row per question of an attempt, created blank when the attempt starts.

    `points` is NULL until the answer is graded. A regrade keeps those that a teacher set.
    """

    __tablename__ = "answers"
    __table_args__ = (
        CheckConstraint("points >= 0", name="points_not_negative"),
        CheckConstraint("points IS NOT NULL OR NOT is_manually_graded", name="manual_has_points"),
    )

    submission_id: Mapped[UUID] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id"), primary_key=True, index=True
    )
    value: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    received_at: Mapped[datetime | None]
    points: Mapped[Decimal | None]
    is_manually_graded: Mapped[bool] = mapped_column(server_default="false")
    comment: Mapped[str] = mapped_column(server_default="")

    late_answers: Mapped[list[LateAnswer]] = relationship(
        cascade="all, delete-orphan", lazy="joined", order_by=LateAnswer.revision
    )

    @property
    def counted_value(self) -> list[str]:
        """The value that is graded: the newest late one that counts, or else the on-time one."""
        counted = [late for late in self.late_answers if late.status is LateAnswerStatus.COUNTED]
        return counted[-1].value if counted else self.value


class AttemptKey(TypedDict):
    """The columns that all of a student's attempts at one assigned assessment share."""

    student_id: UUID
    assignment_id: UUID
    assessment_id: UUID


class Submission(Record):
    """One attempt.

    `is_confirmed` means that the student's own Submit arrived. `version` increases whenever an
    ended attempt changes, so that a teacher cannot grade or release what they have not seen.
    """

    __tablename__ = "submissions"
    __table_args__ = (
        UniqueConstraint("assignment_id", "assessment_id", "student_id", "attempt"),
        CheckConstraint("(status = 'inProgress') = (submitted_at IS NULL)", name="ended_has_time"),
        CheckConstraint(
            "(status = 'released') = (released_at IS NOT NULL)", name="released_has_time"
        ),
        CheckConstraint(
            "total_score = auto_score + coalesce(manual_score, 0)", name="total_is_sum"
        ),
        CheckConstraint("total_score BETWEEN 0 AND max_score", name="total_in_range"),
        Index(
            "uq_submissions_in_progress",
            "assignment_id",
            "assessment_id",
            "student_id",
            unique=True,
            postgresql_where=text("status = 'inProgress'"),
        ),
        Index(None, "deadline_at", postgresql_where=text("status = 'inProgress'")),
        Index(None, "grader_id", "graded_at"),
    )

    assessment_id: Mapped[UUID] = mapped_column(ForeignKey("assessments.id"), index=True)
    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    attempt: Mapped[int]
    status: Mapped[SubmissionStatus] = mapped_column(default=SubmissionStatus.IN_PROGRESS)
    auto_score: Mapped[Decimal] = mapped_column(server_default="0")
    manual_score: Mapped[Decimal | None]
    total_score: Mapped[Decimal] = mapped_column(server_default="0")
    max_score: Mapped[Decimal]
    feedback: Mapped[str] = mapped_column(server_default="")
    flagged_question_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    started_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    submitted_at: Mapped[datetime | None]
    is_confirmed: Mapped[bool] = mapped_column(server_default="false")
    is_late: Mapped[bool] = mapped_column(server_default="false")
    has_unseen_answers: Mapped[bool] = mapped_column(server_default="false")
    grader_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"))
    graded_at: Mapped[datetime | None]
    released_at: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(server_default="1")

    assessment: Mapped[Assessment] = relationship()
    assignment: Mapped[Assignment] = relationship()
    student: Mapped[Membership] = relationship(foreign_keys=student_id)
    answers: Mapped[list[Answer]] = relationship()

    @property
    def attempt_key(self) -> AttemptKey:
        return AttemptKey(
            student_id=self.student_id,
            assignment_id=self.assignment_id,
            assessment_id=self.assessment_id,
        )

    @property
    def percent(self) -> float | None:
        return calculate_percentage(self.total_score, self.max_score)

    @property
    def title(self) -> str:
        return self.assessment.title

    @property
    def school_class(self) -> Class:
        return self.assignment.school_class

    @property
    def is_in_progress(self) -> bool:
        return self.status is SubmissionStatus.IN_PROGRESS

    @property
    def counted_values(self) -> dict[UUID, list[str]]:
        return {answer.question_id: answer.counted_value for answer in self.answers}

    def list_question_answers(self) -> list[tuple[Question, Answer]]:
        answers_by_question_id = {answer.question_id: answer for answer in self.answers}
        return [
            (question, answers_by_question_id[question.id])
            for question in self.assessment.questions
        ]
