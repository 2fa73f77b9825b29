"""Rollups hold sums and counts, never averages, so that any selection of rows can be added up.

They have no foreign keys: a rollup is derived data and must never block a write to its source.
"""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Date, ForeignKey, Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sunslate.orm import Base

ANY_LABEL = ""
DISTRIBUTION_BIN_COUNT = 10


class ChangeScope(StrEnum):
    ASSESSMENT = "assessment"
    ASSIGNMENT = "assignment"
    CLASS = "class"
    PLAN = "plan"
    SCHOOL = "school"
    USAGE_EVENT = "usageEvent"


class SourceChange(Base):
    """Says that the rollups of one record are stale.

    Triggers on the source tables append these rows in the writer's own transaction, so that no
    change is lost and no feature has to report its changes. Migration 0002 defines the triggers.
    """

    __tablename__ = "source_changes"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    scope: Mapped[ChangeScope]
    record_id: Mapped[UUID]


class PerformanceRollup(Base):
    """A result is stored in per mille: a percentage with one decimal is then an integer."""

    __abstract__ = True

    assignment_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    school_id: Mapped[UUID]
    class_id: Mapped[UUID] = mapped_column(index=True)
    due_at: Mapped[datetime]
    start_date: Mapped[date]
    required_count: Mapped[int]
    completed_count: Mapped[int]
    result_count: Mapped[int]
    result_permille_sum: Mapped[int]


class StudentRollup(PerformanceRollup):
    __tablename__ = "student_rollups"
    __table_args__ = (Index(None, "school_id", "start_date"), Index(None, "due_at"))

    student_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)


class AssignmentRollup(PerformanceRollup):
    """The sum of an assignment's `StudentRollup` rows."""

    __tablename__ = "assignment_rollups"
    __table_args__ = (Index(None, "school_id", "start_date"),)


class AssessmentRollup(Base):
    """`distribution` counts the results in equal bins from 0% to 100%."""

    __tablename__ = "assessment_rollups"

    assignment_id: Mapped[UUID] = mapped_column(primary_key=True)
    assessment_id: Mapped[UUID] = mapped_column(primary_key=True)
    result_count: Mapped[int]
    result_permille_sum: Mapped[int]
    distribution: Mapped[list[int]] = mapped_column(ARRAY(Integer))


class RiskRollup(Base):
    """The running sums of a student's margins, which `margins.py` defines, up to each start date.

    The sum over any date range is the difference of two elements. `start_dates` ascends from
    `date.min`, whose sums are 0.
    """

    __abstract__ = True

    student_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    is_enrolled: Mapped[bool]
    start_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    average_margins: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    completion_margins: Mapped[list[int]] = mapped_column(ARRAY(Integer))


class ClassRiskRollup(RiskRollup):
    __tablename__ = "class_risk_rollups"

    class_id: Mapped[UUID] = mapped_column(primary_key=True)
    school_id: Mapped[UUID]


class SchoolRiskRollup(RiskRollup):
    """Covers all of a student's classes. `is_enrolled` is true if it is for any of them."""

    __tablename__ = "school_risk_rollups"

    school_id: Mapped[UUID] = mapped_column(primary_key=True)


class UsageRollup(Base):
    """One active day of a teacher, once for each grade and subject filter that it matches.

    `grade` and `subject` are lowercase, or `ANY_LABEL` for no filter. A filter therefore selects at
    most one row per teacher and day, and the number of rows is the number of active days.
    """

    __tablename__ = "usage_rollups"
    __table_args__ = (
        Index(
            None,
            "grade",
            "subject",
            "school_id",
            "day",
            postgresql_include=[
                "teacher_id",
                "plans_created",
                "sessions_run",
                "assessments_graded",
            ],
        ),
    )

    teacher_id: Mapped[UUID] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    grade: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    school_id: Mapped[UUID]
    plans_created: Mapped[int]
    sessions_run: Mapped[int]
    assessments_graded: Mapped[int]


class AssignmentReminder(Base):
    """The latest reminder that a teacher sent about an assignment's home activities."""

    __tablename__ = "assignment_reminders"

    assignment_id: Mapped[UUID] = mapped_column(
        ForeignKey("assignments.id", ondelete="CASCADE"), primary_key=True
    )
    sent_at: Mapped[datetime]
