from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunslate.classes.models import Class
from sunslate.clock import get_current_time, get_day_start
from sunslate.orm import Record
from sunslate.plans.models import LessonPlan


class Assignment(Record):
    """A plan given to a class. `start_date` is a date of the school's time zone."""

    __tablename__ = "assignments"
    __table_args__ = (
        UniqueConstraint("plan_id", "class_id"),
        Index(
            "ix_assignments_unannounced",
            "start_date",
            postgresql_where=text("announced_at IS NULL"),
        ),
    )

    plan_id: Mapped[UUID] = mapped_column(ForeignKey("lesson_plans.id"))
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    start_date: Mapped[date]
    due_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    announced_at: Mapped[datetime | None]

    plan: Mapped[LessonPlan] = relationship()
    school_class: Mapped[Class] = relationship()

    @property
    def title(self) -> str:
        return self.plan.title

    @property
    def starts_at(self) -> datetime:
        return get_day_start(self.start_date, self.school_class.school.timezone)

    @property
    def has_started(self) -> bool:
        return self.starts_at <= get_current_time()


NEWEST_FIRST = (Assignment.start_date.desc(), Assignment.created_at.desc(), Assignment.id)


class ActivityProgress(Record):
    """`played_ranges` holds a video's played seconds as sorted, disjoint [start, end) pairs."""

    __tablename__ = "activity_progress"
    __table_args__ = (
        UniqueConstraint("assignment_id", "student_id", "activity_id"),
        CheckConstraint("percent BETWEEN 0 AND 100", name="percent_in_range"),
        CheckConstraint("(percent = 100) = (completed_at IS NOT NULL)", name="complete_at_100"),
    )

    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"))
    activity_id: Mapped[UUID] = mapped_column(ForeignKey("activities.id"), index=True)
    student_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    percent: Mapped[int] = mapped_column(default=0)
    completed_at: Mapped[datetime | None]
    played_ranges: Mapped[list[tuple[int, int]]] = mapped_column(JSONB, default=list)
    position_sec: Mapped[int] = mapped_column(default=0)
