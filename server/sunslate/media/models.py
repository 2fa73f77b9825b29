from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunslate.clock import get_current_time
from sunslate.media.signing import build_signed_url
from sunslate.orm import Record


class MediaKind(StrEnum):
    VIDEO = "video"
    PDF = "pdf"
    IMAGE = "image"


class MediaFile(Record):
    __tablename__ = "media_files"

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    kind: Mapped[MediaKind]
    file_name: Mapped[str]
    storage_name: Mapped[str] = mapped_column(unique=True)
    thumbnail_name: Mapped[str | None] = mapped_column(unique=True)
    size_bytes: Mapped[int]
    duration_sec: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    unreferenced_since: Mapped[datetime | None]

    @property
    def url(self) -> str:
        return build_signed_url(self.storage_name)

    @property
    def thumbnail_url(self) -> str | None:
        return build_signed_url(self.thumbnail_name) if self.thumbnail_name else None
