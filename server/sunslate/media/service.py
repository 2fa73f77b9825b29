import os
from uuid import uuid4

from flask import current_app, request
from werkzeug import Response
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename, send_from_directory

from sunslate.config import get_settings
from sunslate.errors import TooLargeError, UnavailableError
from sunslate.extensions import db
from sunslate.media.formats import MAX_BYTES_BY_KIND, detect_format
from sunslate.media.models import MediaFile
from sunslate.media.signing import SIGNING_PERIOD_SECONDS
from sunslate.schools.models import Membership

FILE_HEADER_BYTES = 2048
MAX_FILE_NAME_LENGTH = 200


def store_upload(uploader: Membership, upload: FileStorage) -> MediaFile:
    media_format = detect_format(upload.stream.read(FILE_HEADER_BYTES))
    size_bytes = upload.stream.seek(0, os.SEEK_END)
    max_bytes = MAX_BYTES_BY_KIND[media_format.kind]
    if size_bytes > max_bytes:
        raise TooLargeError(
            "file_too_large",
            f"file has {size_bytes} bytes; the limit for {media_format.kind} is {max_bytes}",
        )
    media_id = uuid4()
    media_file = MediaFile(
        id=media_id,
        school_id=uploader.school_id,
        uploader_id=uploader.id,
        kind=media_format.kind,
        file_name=(upload.filename or "")[:MAX_FILE_NAME_LENGTH],
        storage_name=secure_filename(f"{media_id}.{media_format.extension}"),
        size_bytes=size_bytes,
    )
    db.session.add(media_file)
    db.session.flush()
    write_upload(upload, media_file.storage_name)
    return media_file


def write_upload(upload: FileStorage, storage_name: str) -> None:
    path = get_settings().media_directory / storage_name
    upload.stream.seek(0)
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        upload.save(path)
    except OSError as error:
        path.unlink(missing_ok=True)
        raise UnavailableError(
            "storage_unavailable", f"Writing to MEDIA_DIRECTORY failed: {error.strerror}"
        ) from error


def send_media_file(storage_name: str) -> Response:
    # gunicorn's file wrapper cannot seek, so each range request would read the file from byte 0.
    environ = {key: value for key, value in request.environ.items() if key != "wsgi.file_wrapper"}
    response = send_from_directory(
        get_settings().media_directory,
        storage_name,
        environ,
        response_class=current_app.response_class,
    )
    response.headers["Cache-Control"] = f"private, max-age={SIGNING_PERIOD_SECONDS}"
    return response
