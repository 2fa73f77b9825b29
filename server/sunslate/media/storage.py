"""Reads and writes the files in MEDIA_DIRECTORY."""

import mimetypes
import shutil
from collections.abc import Iterator, Mapping
from pathlib import Path
from typing import IO

from flask import current_app, request
from werkzeug import Response
from werkzeug.utils import send_from_directory

from sunslate.config import get_settings
from sunslate.media.signing import SIGNING_PERIOD_SECONDS

STORAGE_NAME_GLOB = "????????-????-????-????-????????????.*"


def write_files(streams_by_storage_name: Mapping[str, IO[bytes]]) -> None:
    """Write every stream or, if one write fails, none."""
    directory = get_settings().media_directory
    directory.mkdir(parents=True, exist_ok=True)
    try:
        for storage_name, stream in streams_by_storage_name.items():
            stream.seek(0)
            with (directory / storage_name).open("wb") as file:
                shutil.copyfileobj(stream, file)
    except OSError:
        for storage_name in streams_by_storage_name:
            (directory / storage_name).unlink(missing_ok=True)
        raise


def list_stored_files() -> Iterator[Path]:
    """List the files that are named after a UUID, and so leave out any that the operator added."""
    return get_settings().media_directory.glob(STORAGE_NAME_GLOB)


def send_media_file(storage_name: str) -> Response:
    if get_settings().use_x_accel_redirect:
        response = build_nginx_redirect(storage_name)
    else:
        response = build_file_response(storage_name)
    response.headers["Cache-Control"] = f"private, max-age={SIGNING_PERIOD_SECONDS}"
    return response


def build_nginx_redirect(storage_name: str) -> Response:
    """Have nginx send the file, so that a class that watches a video occupies no API thread."""
    return current_app.response_class(
        mimetype=mimetypes.guess_type(storage_name)[0],
        headers={"X-Accel-Redirect": f"/internal-media/{storage_name}"},
    )


def build_file_response(storage_name: str) -> Response:
    # gunicorn's file wrapper cannot seek, so each range request would read the file from byte 0.
    environ = {key: value for key, value in request.environ.items() if key != "wsgi.file_wrapper"}
    return send_from_directory(
        get_settings().media_directory,
        storage_name,
        environ,
        response_class=current_app.response_class,
    )
