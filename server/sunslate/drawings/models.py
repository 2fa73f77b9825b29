from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from sunslate.clock import get_current_time
from sunslate.media.models import MediaFile
from sunslate.orm import Record

IMAGE_HAS_FRAME = "(image_id IS NULL) = (image_frame IS NULL)"


class DrawingRecord(Record):
    """The content of one 16:10 page: strokes over at most one image."""

    __abstract__ = True

    # JSON and not JSONB: no query reads inside it, and JSONB converts every coordinate.
    strokes: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.id"), index=True)
    image_frame: Mapped[dict[str, float] | None] = mapped_column(JSON(none_as_null=True))

    @declared_attr
    def image(self) -> Mapped[MediaFile | None]:
        return relationship(MediaFile, lazy="joined")

    @property
    def image_url(self) -> str | None:
        return self.image.url if self.image else None


class Snapshot(DrawingRecord):
    """An immutable copy of a whiteboard page. Activities share it, as they share a media file."""

    __tablename__ = "snapshots"
    __table_args__ = (CheckConstraint(IMAGE_HAS_FRAME, name="image_has_frame"),)

    creator_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
