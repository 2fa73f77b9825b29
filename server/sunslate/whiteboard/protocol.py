"""The payloads of the whiteboard's Socket.IO events. docs/whiteboard.md describes their order."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from sunslate.drawings.schemas import (
    MAX_STROKE_POINT_COUNT,
    ImageFrame,
    PageImage,
    RelayedModel,
    Stroke,
    StrokeId,
    StrokeStyle,
)
from sunslate.schemas import RequestModel, ResponseModel
from sunslate.whiteboard.models import PollKind

MAX_PAGE_COUNT = 50
MAX_ADDED_STROKE_COUNT = 20
MAX_REMOVED_STROKE_COUNT = 1000

PageIndex = Annotated[int, Field(ge=0, lt=MAX_PAGE_COUNT)]
SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]
SampleDelta = Annotated[int, Field(ge=-1600, le=1600)]


class StrokeAddition(RelayedModel):
    type: Literal["stroke:add"]
    sequence: SequenceNumber
    page_index: PageIndex
    strokes: list[Stroke] = Field(min_length=1, max_length=MAX_ADDED_STROKE_COUNT)


class StrokeRemoval(RelayedModel):
    type: Literal["stroke:remove"]
    sequence: SequenceNumber
    page_index: PageIndex
    stroke_ids: list[StrokeId] = Field(min_length=1, max_length=MAX_REMOVED_STROKE_COUNT)


class ImageChange(RelayedModel):
    """Sets, moves or removes a page's image. Of `image`, the server trusts only `id`."""

    type: Literal["image:change"]
    sequence: SequenceNumber
    page_index: PageIndex
    image: PageImage | None
    image_frame: ImageFrame | None

    @model_validator(mode="after")
    def require_frame_with_image(self) -> Self:
        if (self.image is None) != (self.image_frame is None):
            raise ValueError("image and imageFrame must both be set or both be null")
        return self


class PageChange(RelayedModel):
    """Makes `pageIndex` the current page. An operation creates the pages up to its `pageIndex`."""

    type: Literal["page:add", "page:change"]
    sequence: SequenceNumber
    page_index: PageIndex


class ScrollLock(RelayedModel):
    type: Literal["lock:scroll"]
    sequence: SequenceNumber
    is_locked: bool


Operation = Annotated[
    StrokeAddition | StrokeRemoval | ImageChange | PageChange | ScrollLock,
    Field(discriminator="type"),
]


class DraftStart(RelayedModel):
    page_index: PageIndex
    style: StrokeStyle


class DraftBatch(RelayedModel):
    """New samples of the stroke being drawn: x, y and pressure, each relative to the last sample.

    Only a stroke's first batch has `start`. Empty `deltas` cancel the stroke.
    """

    start: DraftStart | None = None
    deltas: list[SampleDelta] = Field(max_length=3 * MAX_STROKE_POINT_COUNT)

    @model_validator(mode="after")
    def require_whole_samples(self) -> Self:
        if len(self.deltas) % 3:
            raise ValueError(f"deltas has {len(self.deltas)} items; expected a multiple of 3")
        return self


class StrokeBatch(RelayedModel):
    """Events of the pen that waited together: finished strokes, then samples of the next one."""

    additions: list[StrokeAddition] = Field(max_length=MAX_ADDED_STROKE_COUNT)
    draft: DraftBatch | None


class JoinRequest(RequestModel):
    """`sequence` is that of the client's last operation. Only the writer sends `writerId`."""

    session_id: UUID
    sequence: SequenceNumber
    writer_id: UUID | None = None


class EmptyPayload(RequestModel):
    pass


class PollDetail(ResponseModel):
    """`counts` has one item per option. Students get it only while `isShared` is true."""

    id: UUID
    session_id: UUID
    page_index: int
    kind: PollKind
    is_open: bool
    is_shared: bool
    revision: int
    counts: list[int] | None = None


class LogPosition(ResponseModel):
    sequence: int


class JoinResult(LogPosition):
    operations: list[Operation]
    open_poll: PollDetail | None


class SessionNotice(ResponseModel):
    session_id: UUID


class SaveNotice(SessionNotice):
    sequence: int


class PresenceCount(SessionNotice):
    connected_count: int
    student_count: int
