from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from sunslate.media.formats import MAX_BYTES_BY_KIND
from sunslate.media.models import MediaKind
from sunslate.media.videos import MAX_DURATION_SECONDS
from sunslate.schemas import RequestModel, ResponseModel

MAX_FILE_NAME_LENGTH = 200

Url = Annotated[str, Field(max_length=2083)]


class MediaUpload(RequestModel):
    file: UploadFile


class MediaQuery(RequestModel):
    token: str = Field(max_length=200)


class Media(ResponseModel):
    """It has limits because the socket event `image:change` sends it back."""

    id: UUID
    url: Url
    thumbnail_url: Url | None
    kind: MediaKind
    file_name: str = Field(max_length=MAX_FILE_NAME_LENGTH)
    size_bytes: int = Field(ge=0, le=max(MAX_BYTES_BY_KIND.values()))
    duration_sec: int | None = Field(ge=0, le=MAX_DURATION_SECONDS)
