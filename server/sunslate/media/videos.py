from math import ceil
from typing import IO, BinaryIO, cast

from tinytag import TinyTag, TinyTagException

MAX_DURATION_SECONDS = 24 * 60 * 60


def read_video_duration(stream: IO[bytes]) -> int | None:
    """Return the seconds that an MP4 or MOV header states. A fragmented MP4 states none."""
    stream.seek(0)
    try:
        # TinyTag selects its parser by the file name's extension.
        duration = TinyTag.get("video.mp4", cast(BinaryIO, stream), tags=False).duration
    except TinyTagException:
        return None
    return ceil(duration) if duration and 0 < duration <= MAX_DURATION_SECONDS else None
