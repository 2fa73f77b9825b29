from datetime import datetime
from uuid import UUID

from pydantic import Field

from sunslate.classes.schemas import ClassSummary
from sunslate.drawings.schemas import Drawing
from sunslate.schemas import Page, PageQuery, RequestModel, ResponseModel, Title
from sunslate.schools.schemas import MembershipName
from sunslate.whiteboard.models import OPTION_COUNT_BY_POLL_KIND, PollKind, WhiteboardStatus
from sunslate.whiteboard.protocol import MAX_PAGE_COUNT, PageIndex, PollDetail, SequenceNumber


class WhiteboardQuery(PageQuery):
    class_id: UUID | None = None


class WhiteboardResumption(RequestModel):
    """With `writerId`, the writer continues with its unsent operations. Without, it is replaced."""

    writer_id: UUID | None = None


class WhiteboardEnding(RequestModel):
    """`sequence` is that of the writer's last operation, which must have arrived."""

    sequence: SequenceNumber
    title: Title


class PageSelection(RequestModel):
    index: PageIndex
    title: Title = Field(min_length=1)


class PlanPagesAddition(RequestModel):
    """Copies the pages as they are after operation `sequence`. A null `planId` creates a plan."""

    sequence: SequenceNumber
    plan_id: UUID | None
    pages: list[PageSelection] = Field(min_length=1, max_length=MAX_PAGE_COUNT)


class PollCreation(RequestModel):
    kind: PollKind
    page_index: PageIndex


class PollChange(RequestModel):
    is_open: bool
    is_shared: bool


class PollVote(RequestModel):
    option_index: int = Field(ge=0, lt=max(OPTION_COUNT_BY_POLL_KIND.values()))


class WhiteboardPageDetail(Drawing):
    id: UUID
    session_id: UUID
    index: int
    image_url: str | None
    saved_to_plan: bool


class WhiteboardSummary(ResponseModel):
    id: UUID
    class_id: UUID
    teacher_id: UUID
    plan_id: UUID | None
    title: str
    status: WhiteboardStatus
    started_at: datetime
    ended_at: datetime | None
    current_page: int
    page_count: int
    content_page_indexes: list[int]
    school_class: ClassSummary
    teacher: MembershipName


class WhiteboardDetail(ResponseModel):
    """`ownVotes` maps a poll's id to the index of the option that the reader chose."""

    session: WhiteboardSummary
    polls: list[PollDetail]
    own_votes: dict[str, int]


class SavedWhiteboard(WhiteboardDetail):
    """The state of a session after its operations up to `sequence`."""

    sequence: int
    is_scroll_locked: bool
    pages: list[WhiteboardPageDetail]


class WritableWhiteboard(ResponseModel):
    writer_id: UUID
    whiteboard: SavedWhiteboard


class ClassWhiteboard(ResponseModel):
    """`interruptedSession` is the reader's own latest session, if it recently timed out."""

    school_class: ClassSummary
    live_session: WhiteboardSummary | None
    interrupted_session: WhiteboardSummary | None


class LiveWhiteboardList(ResponseModel):
    items: list[WhiteboardSummary]


class PastWhiteboardList(Page):
    items: list[WhiteboardSummary]


class PresenceList(ResponseModel):
    connected: list[MembershipName]
    absent: list[MembershipName]
