"""Coordinates are fractions of the page's width and height."""

from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from sunslate.media.schemas import Media
from sunslate.schemas import RequestModel, ResponseModel

MAX_STROKE_POINT_COUNT = 2000
MAX_STROKE_DURATION_MS = 60_000
MAX_TEXT_LENGTH = 500

Coordinate = Annotated[float, Field(ge=0, le=1)]
Pressure = Annotated[int, Field(ge=0, le=100)]
StrokeId = Annotated[str, Field(pattern=r"^[\w-]+$", max_length=36)]


class RelayedModel(RequestModel):
    """Input from one client that the server also sends to others."""

    model_config = ConfigDict(serialize_by_alias=True)


class StrokeTool(StrEnum):
    PEN = "pen"
    HIGHLIGHTER = "highlighter"
    SHAPE = "shape"
    TEXT = "text"


class StrokeShape(StrEnum):
    LINE = "line"
    ARROW = "arrow"
    RECTANGLE = "rectangle"
    ELLIPSE = "ellipse"


class StrokeStyle(RelayedModel):
    """`width`, which is a text's font size, is in units of 1/1600 of the page's width."""

    tool: StrokeTool
    shape: StrokeShape | None = None
    color: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$", max_length=7)
    width: int = Field(ge=1, le=200)


class Stroke(StrokeStyle):
    """`points` holds x, y pairs. A shape has its two ends, and a text the two corners of its box.

    A freehand stroke has one of `pressures` per point. `startTimeMs` orders a page's strokes.
    """

    id: StrokeId
    points: list[Coordinate] = Field(min_length=2, max_length=2 * MAX_STROKE_POINT_COUNT)
    pressures: list[Pressure] = Field(max_length=MAX_STROKE_POINT_COUNT)
    text: str | None = Field(default=None, min_length=1, max_length=MAX_TEXT_LENGTH)
    start_time_ms: int = Field(ge=0, lt=2**53)
    duration_ms: int = Field(ge=0, le=MAX_STROKE_DURATION_MS)

    @model_validator(mode="after")
    def require_fields_of_tool(self) -> Self:
        is_freehand = self.tool in (StrokeTool.PEN, StrokeTool.HIGHLIGHTER)
        coordinate_count = 2 * len(self.pressures) if is_freehand else 4
        if len(self.points) != coordinate_count:
            raise ValueError(f"points has {len(self.points)} items; expected {coordinate_count}")
        if (self.tool is StrokeTool.SHAPE) != (self.shape is not None):
            raise ValueError("shape must be set if and only if tool is shape")
        if (self.tool is StrokeTool.TEXT) != (self.text is not None):
            raise ValueError("text must be set if and only if tool is text")
        return self


class ImageFrame(RelayedModel):
    x: Coordinate
    y: Coordinate
    width: Coordinate
    height: Coordinate


class PageImage(Media):
    """`Media` that is also read back, from the writer and from the operation log."""

    model_config = ConfigDict(validate_by_alias=True)


class Drawing(ResponseModel):
    strokes: list[Stroke]
    image: PageImage | None
    image_frame: ImageFrame | None


class SnapshotDetail(Drawing):
    id: UUID
