"""The accepted file formats, detected from content and never from the file name."""

import re
from dataclasses import dataclass

from sunslate.errors import InvalidInputError
from sunslate.media.models import MediaKind

MEGABYTE = 1024 * 1024
MAX_BYTES_BY_KIND = {
    MediaKind.VIDEO: 500 * MEGABYTE,
    MediaKind.PDF: 25 * MEGABYTE,
    MediaKind.IMAGE: 25 * MEGABYTE,
}
FILE_HEADER_BYTES = 12


@dataclass(frozen=True)
class MediaFormat:
    kind: MediaKind
    extension: str
    signature: bytes


# The first match wins. Cameras and editors write dozens of MP4 brands after "ftyp", so every brand
# that is not an image's or an audio file's counts as MP4.
FORMATS = [
    MediaFormat(MediaKind.PDF, "pdf", rb"%PDF-"),
    MediaFormat(MediaKind.IMAGE, "jpg", rb"\xff\xd8\xff"),
    MediaFormat(MediaKind.IMAGE, "png", rb"\x89PNG"),
    MediaFormat(MediaKind.IMAGE, "webp", rb"RIFF.{4}WEBP"),
    MediaFormat(MediaKind.IMAGE, "heic", rb".{4}ftyp(hei[cmsx]|hev[cmsx]|mif1|msf1)"),
    MediaFormat(MediaKind.IMAGE, "avif", rb".{4}ftypavi[fs]"),
    MediaFormat(MediaKind.VIDEO, "mov", rb".{4}ftypqt"),
    MediaFormat(MediaKind.VIDEO, "mp4", rb".{4}ftyp(?!M4[ABP])"),
]


def detect_format(file_header: bytes) -> MediaFormat:
    for media_format in FORMATS:
        if re.match(media_format.signature, file_header, re.DOTALL):
            return media_format
    extensions = ", ".join(media_format.extension for media_format in FORMATS)
    raise InvalidInputError(
        "unsupported_media_type", f"The content of file is not one of: {extensions}"
    )
