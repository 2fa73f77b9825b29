from datetime import datetime, time
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunslate.clock import get_current_time
from sunslate.orm import Base, Record
from sunslate.schools.models import Membership, School


class ClassTeacher(Base):
    __tablename__ = "class_teachers"

    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), primary_key=True)
    teacher_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id"), primary_key=True, index=True
    )


class Enrolment(Record):
    """One period of a student's attendance. It is current while `unenrolled_at` is NULL."""

    __tablename__ = "enrolments"
    __table_args__ = (
        CheckConstraint("unenrolled_at >= enrolled_at", name="ends_after_start"),
        Index(
            "uq_enrolments_current",
            "class_id",
            "student_id",
            unique=True,
            postgresql_where=text("unenrolled_at IS NULL"),
        ),
    )

    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    student_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    enrolled_at: Mapped[datetime] = mapped_column(default=get_current_time)
    unenrolled_at: Mapped[datetime | None]


class TimetableSlot(Record):
    """A weekly period in the school's time zone. `weekday` is ISO 8601's: Monday is 1."""

    __tablename__ = "timetable_slots"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 1 AND 7", name="weekday_is_iso"),
        CheckConstraint("end_time > start_time", name="ends_after_start"),
    )

    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    weekday: Mapped[int]
    start_time: Mapped[time]
    end_time: Mapped[time]


class Class(Record):
    __tablename__ = "classes"
    __table_args__ = (
        Index(
            "uq_classes_active_code",
            "school_id",
            text("lower(code)"),
            unique=True,
            postgresql_where=text("archived_at IS NULL"),
        ),
    )

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"), index=True)
    code: Mapped[str]
    grade: Mapped[str]
    subject: Mapped[str]
    term: Mapped[str]
    archived_at: Mapped[datetime | None]

    school: Mapped[School] = relationship()
    teachers: Mapped[list[Membership]] = relationship(
        secondary="class_teachers", order_by=Membership.display_name
    )
    timetable: Mapped[list[TimetableSlot]] = relationship(
        cascade="all, delete-orphan", order_by=(TimetableSlot.weekday, TimetableSlot.start_time)
    )

    @property
    def name(self) -> str:
        """The display name: `subject` and `code`, or `code` alone if it contains `subject`."""
        if self.subject.casefold() in self.code.casefold():
            return self.code
        return f"{self.subject} {self.code}"
