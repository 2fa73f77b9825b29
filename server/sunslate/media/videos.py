import os
from collections.abc import Iterator
from itertools import islice
from math import ceil
from struct import Struct
from typing import IO, BinaryIO, NamedTuple, cast

from tinytag import TinyTag, TinyTagException

MAX_DURATION_SECONDS = 24 * 60 * 60
MAX_BOX_COUNT = 100_000
ERASE_CHUNK_BYTES = 1024 * 1024
BOX_HEADER = Struct(">I4s")
CONTAINER_BOX_TYPE_BY_DEPTH = {0: b"moov", 1: b"trak"}
# Android writes the location to `udta`, iOS to `meta`, and editors to XMP in `uuid`.
METADATA_BOX_TYPES = {b"udta", b"meta", b"uuid"}


class Box(NamedTuple):
    """An element of an MP4 or MOV file, with byte offsets into that file."""

    type: bytes
    start: int
    content_start: int
    end: int


def read_video_duration(stream: IO[bytes]) -> int | None:
    """Return the seconds that an MP4 or MOV header states. A fragmented MP4 states none."""
    stream.seek(0)
    try:
        # TinyTag selects its parser by the file name's extension.
        duration = TinyTag.get("video.mp4", cast(BinaryIO, stream), tags=False).duration
    except TinyTagException:
        return None
    return ceil(duration) if duration and 0 < duration <= MAX_DURATION_SECONDS else None


def erase_video_metadata(stream: IO[bytes]) -> None:
    """Overwrite the metadata boxes with padding, which keeps every sample at its offset."""
    boxes = read_boxes(stream, 0, stream.seek(0, os.SEEK_END))
    for box in islice(boxes, MAX_BOX_COUNT):
        if box.type in METADATA_BOX_TYPES:
            stream.seek(box.start + BOX_HEADER.size - len(box.type))
            stream.write(b"free")
            stream.seek(box.content_start)
            while remaining_bytes := box.end - stream.tell():
                stream.write(bytes(min(remaining_bytes, ERASE_CHUNK_BYTES)))


def read_boxes(stream: IO[bytes], start: int, end: int, depth: int = 0) -> Iterator[Box]:
    """Yield the boxes from `start` to `end`, depth first, up to the first malformed one."""
    while start + BOX_HEADER.size <= end:
        stream.seek(start)
        size, box_type = BOX_HEADER.unpack(stream.read(BOX_HEADER.size))
        # A size of 1 means that a 64-bit size follows, and 0 that the box extends to `end`.
        size = int.from_bytes(stream.read(8)) if size == 1 else size or end - start
        box = Box(box_type, start, stream.tell(), start + size)
        if not box.content_start <= box.end <= end:
            return
        yield box
        if box.type == CONTAINER_BOX_TYPE_BY_DEPTH.get(depth):
            yield from read_boxes(stream, box.content_start, box.end, depth + 1)
        start = box.end
