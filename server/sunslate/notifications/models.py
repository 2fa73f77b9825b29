from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sunslate.clock import get_current_time
from sunslate.orm import Base, Record


class NotificationKind(StrEnum):
    PLAN_SHARED = "planShared"
    WORK_ASSIGNED = "workAssigned"
    ASSIGNMENT_REMINDER = "assignmentReminder"
    RESULT_RELEASED = "resultReleased"
    RESULT_CHANGED = "resultChanged"
    LIVE_SESSION = "liveSession"


class NotificationChannel(StrEnum):
    INBOX = "inbox"
    EMAIL = "email"


class Notification(Record):
    """An inbox item. `subject_id` is, by `kind`, a plan, an assignment, a submission or a class."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "membership_id", "created_at"),)

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    kind: Mapped[NotificationKind]
    subject_id: Mapped[UUID]
    subject_title: Mapped[str]
    source_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]


class NotificationPreference(Base):
    """A toggle that a member has set. Without a row, the default applies."""

    __tablename__ = "notification_preferences"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
    channel: Mapped[NotificationChannel] = mapped_column(primary_key=True)
    is_enabled: Mapped[bool]
