from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from sunslate.media.models import MediaKind
from sunslate.schemas import RequestModel, ResponseModel


class MediaUpload(RequestModel):
    file: UploadFile


class MediaQuery(RequestModel):
    token: str = Field(max_length=200)


class Media(ResponseModel):
    id: UUID
    url: str
    thumbnail_url: str | None
    kind: MediaKind
    file_name: str
    size_bytes: int
    duration_sec: int | None
