"""How an assessment's settings differ for one assignment, or for one student of it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunslate.orm import Base


class AssignedAssessmentRecord(Base):
    __abstract__ = True

    assignment_id: Mapped[UUID] = mapped_column(
        ForeignKey("assignments.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    assessment_id: Mapped[UUID] = mapped_column(
        ForeignKey("assessments.id"), primary_key=True, index=True, sort_order=-1
    )


class AssessmentWindow(AssignedAssessmentRecord):
    """Replaces the assessment's default window for the class of one assignment."""

    __tablename__ = "assessment_windows"
    __table_args__ = (CheckConstraint("closes_at > opens_at", name="closes_after_opening"),)

    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime]


class AssessmentOverride(AssignedAssessmentRecord):
    """One student's extra time and attempts. `closes_at` can only extend the window."""

    __tablename__ = "assessment_overrides"
    __table_args__ = (
        CheckConstraint("extra_time_min >= 0 AND extra_attempts >= 0", name="extras_not_negative"),
    )

    student_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    extra_time_min: Mapped[int] = mapped_column(default=0)
    extra_attempts: Mapped[int] = mapped_column(default=0)
    closes_at: Mapped[datetime | None]
