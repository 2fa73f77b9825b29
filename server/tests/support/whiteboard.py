"""Whiteboard records and payloads. Keyword arguments override their fields."""

from sunslate.clock import get_current_time
from sunslate.media.schemas import Media
from sunslate.whiteboard.models import (
    Poll,
    PollKind,
    WhiteboardPage,
    WhiteboardSession,
    WhiteboardStatus,
)
from tests.support.factories import save_record

IMAGE_FRAME = {"x": 0.1, "y": 0.2, "width": 0.5, "height": 0.4}


def build_stroke(number=1, **overrides):
    return {
        "id": f"stroke-{number}",
        "tool": "pen",
        "shape": None,
        "color": "#1A1A2E",
        "width": 6,
        "points": [0.1, 0.1, 0.2, 0.25],
        "pressures": [50, 60],
        "text": None,
        "startTimeMs": number,
        "durationMs": 200,
        **overrides,
    }


def build_addition(sequence, page_index=0, **stroke_overrides):
    return {
        "type": "stroke:add",
        "sequence": sequence,
        "pageIndex": page_index,
        "strokes": [build_stroke(sequence, **stroke_overrides)],
    }


def build_image_change(media_file):
    image = {**Media.model_validate(media_file).model_dump(mode="json"), "url": "untrusted"}
    return {
        "type": "image:change",
        "sequence": 1,
        "pageIndex": 0,
        "image": image,
        "imageFrame": IMAGE_FRAME,
    }


def create_live_session(school_class, teacher, strokes=(), **overrides):
    page = WhiteboardPage(index=0, strokes=list(strokes), has_content=bool(strokes))
    defaults = {"school_class": school_class, "teacher": teacher, "pages": [page]}
    return save_record(WhiteboardSession, defaults, overrides)


def create_ended_session(school_class, teacher, **overrides):
    defaults = {
        "strokes": [build_stroke()],
        "status": WhiteboardStatus.ENDED,
        "ended_at": get_current_time(),
    }
    return create_live_session(school_class, teacher, **{**defaults, **overrides})


def create_poll(session, **overrides):
    defaults = {"session": session, "kind": PollKind.YES_NO, "page_index": 0}
    return save_record(Poll, defaults, overrides)
