from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, HttpUrl

from sunslate.drawings.schemas import SnapshotDetail
from sunslate.media.schemas import Media
from sunslate.media.videos import MAX_DURATION_SECONDS
from sunslate.plans.models import ActivityPhase, ActivityType, PlanStatus
from sunslate.plans.rich_text import RichText
from sunslate.schemas import UNIQUE_IDS, Label, Page, PageQuery, RequestModel, ResponseModel, Title
from sunslate.versions import Version

MAX_ACTIVITY_COUNT = 100


class ActivityContent(RequestModel):
    """An activity as the editor holds it. The app generates `id`."""

    id: UUID
    phase: ActivityPhase
    type: ActivityType
    title: Title
    media_id: UUID | None = None
    body: RichText | None = None
    link_url: HttpUrl | None = None
    snapshot_id: UUID | None = None
    duration_sec: int | None = Field(default=None, gt=0, le=MAX_DURATION_SECONDS)


class PlanSave(RequestModel):
    """The whole content of a plan.

    `version` is the one that the edit is based on; 0 creates the plan. `saveId` is random and is
    returned as `lastSaveId`, by which a client recognises a save whose response it did not get.
    """

    version: Version
    save_id: UUID
    title: Title
    subject: Label
    grade: Label
    objectives: RichText
    activities: Annotated[list[ActivityContent], Field(max_length=MAX_ACTIVITY_COUNT), UNIQUE_IDS]


class PlanPublication(RequestModel):
    version: Version
    is_in_library: bool = False


class PlanLibraryUpdate(RequestModel):
    is_in_library: bool


class PlanDuplication(RequestModel):
    title: Title


class PlanScope(StrEnum):
    MINE = "mine"
    SHARED = "shared"
    LIBRARY = "library"
    ARCHIVED = "archived"


class PlanQuery(PageQuery):
    scope: PlanScope = PlanScope.MINE
    search: str = Field(default="", max_length=100)


class PlanPermission(StrEnum):
    """What the reader may do with a plan."""

    OWNER = "owner"
    COPY = "copy"
    VIEW = "view"


class ActivitySummary(ResponseModel):
    id: UUID
    plan_id: UUID
    order: int
    phase: ActivityPhase
    type: ActivityType
    title: str
    assessment_id: UUID | None
    duration_sec: int | None


class ActivityDetail(ActivitySummary):
    media: Media | None
    media_url: str | None
    body: str | None
    link_url: str | None
    snapshot: SnapshotDetail | None
    is_published: bool


class PlanSummary(ResponseModel):
    id: UUID
    school_id: UUID
    school_name: str
    owner_id: UUID
    owner_name: str
    permission: PlanPermission
    title: str
    subject: str
    grade: str
    status: PlanStatus
    is_in_library: bool
    updated_at: datetime
    home_activity_count: int
    class_activity_count: int


class PlanDetail(PlanSummary):
    version: int
    last_save_id: UUID | None
    objectives: str
    activities: list[ActivityDetail]


class PlanDeletion(ResponseModel):
    is_archived: bool


class PlanPage(Page):
    items: list[PlanSummary]
