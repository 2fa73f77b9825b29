"""The accepted file formats, detected from content and never from the file name."""

from contextlib import suppress
from dataclasses import dataclass

import puremagic

from sunslate.errors import InvalidInputError
from sunslate.media.models import MediaKind

MEGABYTE = 1024 * 1024
MAX_BYTES_BY_KIND = {
    MediaKind.VIDEO: 500 * MEGABYTE,
    MediaKind.PDF: 25 * MEGABYTE,
    MediaKind.IMAGE: 25 * MEGABYTE,
}


@dataclass(frozen=True)
class MediaFormat:
    kind: MediaKind
    extension: str


FORMATS_BY_MIME_TYPE = {
    "video/mp4": MediaFormat(MediaKind.VIDEO, "mp4"),
    "video/x-m4v": MediaFormat(MediaKind.VIDEO, "mp4"),
    "video/3gpp": MediaFormat(MediaKind.VIDEO, "mp4"),
    "video/quicktime": MediaFormat(MediaKind.VIDEO, "mov"),
    "application/pdf": MediaFormat(MediaKind.PDF, "pdf"),
    "image/jpeg": MediaFormat(MediaKind.IMAGE, "jpg"),
    "image/png": MediaFormat(MediaKind.IMAGE, "png"),
}


def detect_format(file_header: bytes) -> MediaFormat:
    # puremagic raises PureError for unknown content and ValueError for empty content.
    with suppress(puremagic.PureError, ValueError):
        for match in puremagic.magic_string(file_header):
            if match.mime_type in FORMATS_BY_MIME_TYPE:
                return FORMATS_BY_MIME_TYPE[match.mime_type]
    raise InvalidInputError(
        "unsupported_media_type",
        f"The content of file is not one of: {', '.join(FORMATS_BY_MIME_TYPE)}",
    )
