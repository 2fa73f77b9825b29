import os
from typing import IO
from uuid import uuid4

from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from sunslate.errors import TooLargeError
from sunslate.extensions import db
from sunslate.media.formats import FILE_HEADER_BYTES, MAX_BYTES_BY_KIND, detect_format
from sunslate.media.images import normalise_image
from sunslate.media.models import MediaFile, MediaKind
from sunslate.media.schemas import MAX_FILE_NAME_LENGTH
from sunslate.media.storage import write_files
from sunslate.media.videos import erase_video_metadata, read_video_duration
from sunslate.schools.models import Membership


def store_upload(uploader: Membership, upload: FileStorage) -> MediaFile:
    media_format = detect_format(upload.stream.read(FILE_HEADER_BYTES))
    size_bytes = upload.stream.seek(0, os.SEEK_END)
    require_size_within_limit(media_format.kind, size_bytes)
    media_file = MediaFile(
        id=uuid4(),
        school_id=uploader.school_id,
        uploader_id=uploader.id,
        kind=media_format.kind,
        file_name=(upload.filename or "")[:MAX_FILE_NAME_LENGTH],
    )
    if media_file.kind is MediaKind.VIDEO:
        erase_video_metadata(upload.stream)
        media_file.duration_sec = read_video_duration(upload.stream)
    if media_file.kind is MediaKind.IMAGE:
        store_image(media_file, upload.stream)
    else:
        store_original(media_file, upload.stream, media_format.extension)
    db.session.add(media_file)
    db.session.flush()
    return media_file


def require_size_within_limit(kind: MediaKind, size_bytes: int) -> None:
    max_bytes = MAX_BYTES_BY_KIND[kind]
    if size_bytes > max_bytes:
        raise TooLargeError(
            "file_too_large", f"file has {size_bytes} bytes; the limit for {kind} is {max_bytes}"
        )


def store_original(media_file: MediaFile, stream: IO[bytes], extension: str) -> None:
    media_file.storage_name = secure_filename(f"{media_file.id}.{extension}")
    media_file.size_bytes = stream.seek(0, os.SEEK_END)
    write_files({media_file.storage_name: stream})


def store_image(media_file: MediaFile, stream: IO[bytes]) -> None:
    image = normalise_image(stream)
    media_file.storage_name = secure_filename(f"{media_file.id}.{image.extension}")
    media_file.thumbnail_name = secure_filename(f"{media_file.id}.thumbnail.{image.extension}")
    media_file.size_bytes = image.content.seek(0, os.SEEK_END)
    write_files(
        {media_file.storage_name: image.content, media_file.thumbnail_name: image.thumbnail}
    )
