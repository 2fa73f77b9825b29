from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunslate.assessments.models import Assessment
from sunslate.clock import get_current_time
from sunslate.drawings.models import Snapshot
from sunslate.media.models import MediaFile
from sunslate.orm import Record
from sunslate.schools.models import Membership, School
from sunslate.usage.models import UsageEvent


class PlanStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    ARCHIVED = "archived"


class SharePermission(StrEnum):
    VIEW = "view"
    COPY = "copy"


class ActivityPhase(StrEnum):
    HOME = "home"
    CLASS = "class"


class ActivityType(StrEnum):
    VIDEO = "video"
    PREREAD = "preread"
    IMAGE = "image"
    LINK = "link"
    SNAPSHOT = "snapshot"
    ASSESSMENT = "assessment"


class Activity(Record):
    """A step of a plan. Students see it from `published_at`.

    A published activity is never deleted: `removed_at` takes it out of the plan and keeps results.
    An assessment activity shares its primary key with its `Assessment`.
    """

    __tablename__ = "activities"
    __table_args__ = (
        CheckConstraint("duration_sec > 0", name="duration_is_positive"),
        CheckConstraint("assessment_id = id", name="assessment_shares_id"),
        CheckConstraint(
            "(type = 'assessment') = (assessment_id IS NOT NULL)", name="assessment_matches_type"
        ),
        CheckConstraint("published_at IS NULL OR title <> ''", name="published_has_title"),
    )

    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("lesson_plans.id", ondelete="CASCADE"), index=True
    )
    order: Mapped[int]
    phase: Mapped[ActivityPhase]
    type: Mapped[ActivityType]
    title: Mapped[str]
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.id"), index=True)
    body: Mapped[str | None]
    link_url: Mapped[str | None]
    snapshot_id: Mapped[UUID | None] = mapped_column(ForeignKey("snapshots.id"), index=True)
    assessment_id: Mapped[UUID | None] = mapped_column(ForeignKey("assessments.id"), unique=True)
    duration_sec: Mapped[int | None]
    published_at: Mapped[datetime | None]
    removed_at: Mapped[datetime | None]

    media: Mapped[MediaFile | None] = relationship(lazy="joined")
    snapshot: Mapped[Snapshot | None] = relationship()
    assessment: Mapped[Assessment | None] = relationship(cascade="all")

    @property
    def is_published(self) -> bool:
        return self.published_at is not None

    @property
    def media_url(self) -> str | None:
        return self.media.url if self.media else None


class PlanShare(Record):
    """A share with another school has effect only while the organisation has group sharing on."""

    __tablename__ = "plan_shares"
    __table_args__ = (UniqueConstraint("plan_id", "to_id"),)

    plan_id: Mapped[UUID] = mapped_column(ForeignKey("lesson_plans.id", ondelete="CASCADE"))
    from_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    to_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    permission: Mapped[SharePermission]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    recipient: Mapped[Membership] = relationship(foreign_keys=[to_id])


class LessonPlan(Record):
    __tablename__ = "lesson_plans"
    __table_args__ = (
        CheckConstraint("status = 'draft' OR title <> ''", name="published_has_title"),
        CheckConstraint("status = 'published' OR NOT is_in_library", name="library_is_published"),
        Index(None, "owner_id", "updated_at"),
    )

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"), index=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    title: Mapped[str] = mapped_column(default="")
    subject: Mapped[str] = mapped_column(default="")
    grade: Mapped[str] = mapped_column(default="")
    objectives: Mapped[str] = mapped_column(default="")
    status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.DRAFT)
    is_in_library: Mapped[bool] = mapped_column(default=False, server_default=false())
    version: Mapped[int] = mapped_column(default=1)
    last_save_id: Mapped[UUID | None]
    creation_event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("usage_events.id", ondelete="SET NULL"), unique=True
    )
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    owner: Mapped[Membership] = relationship()
    school: Mapped[School] = relationship()
    creation_event: Mapped[UsageEvent | None] = relationship()
    shares: Mapped[list[PlanShare]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )
    all_activities: Mapped[list[Activity]] = relationship(cascade="all, delete-orphan")

    @property
    def activities(self) -> list[Activity]:
        """The activities that have not been removed, in order."""
        current = [activity for activity in self.all_activities if activity.removed_at is None]
        return sorted(current, key=lambda activity: activity.order)
