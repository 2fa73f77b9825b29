from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sunslate.clock import get_current_time
from sunslate.orm import Record
from sunslate.schools.models import Role


class UsageEventKind(StrEnum):
    PLAN_CREATED = "planCreated"
    PLAN_SHARED = "planShared"
    SESSION_RUN = "sessionRun"
    ASSESSMENT_GRADED = "assessmentGraded"
    ACTIVITY_COMPLETED = "activityCompleted"
    SIGN_IN = "signIn"


class UsageEvent(Record):
    __tablename__ = "usage_events"
    __table_args__ = (Index(None, "membership_id", "at"),)

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    role: Mapped[Role]
    kind: Mapped[UsageEventKind]
    grade: Mapped[str | None]
    subject: Mapped[str | None]
    at: Mapped[datetime] = mapped_column(default=get_current_time)
