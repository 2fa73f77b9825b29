"""Yesterday's whiteboard session of the demo teacher's class."""

import math
import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from typing import Any
from zoneinfo import ZoneInfo

from dev.server.demo.handwriting import Curve, interpolate_curve, parse_points, write_text
from dev.server.demo.schools import DemoClass
from sunslate.clock import get_current_date
from sunslate.drawings.schemas import Stroke, StrokeTool
from sunslate.extensions import db
from sunslate.whiteboard.models import (
    Poll,
    PollAnswer,
    PollKind,
    WhiteboardPage,
    WhiteboardSession,
    WhiteboardStatus,
)

WHITEBOARD = tomllib.loads(Path(__file__).with_suffix(".toml").read_text("utf-8"))
COLORS = {
    "black": "#1A1A2E",
    "blue": "#4338CA",
    "red": "#D92D35",
    "green": "#15703F",
    "highlight": "#FFD700",
}
PAGE_WIDTH = 1600
PAGE_HEIGHT = 1000
DEFAULT_TEXT_SCALE = 7.4
POINT_INTERVAL_MS = 12
STROKE_PAUSE_MS = 140


def create_whiteboard_session(random: Random, demo_class: DemoClass) -> None:
    school_class = demo_class.school_class
    timezone = school_class.school.timezone
    yesterday = get_current_date(timezone) - timedelta(days=1)
    period = school_class.timetable[0]
    session = WhiteboardSession(
        school_class=school_class,
        teacher=demo_class.teacher,
        title=WHITEBOARD["title"],
        status=WhiteboardStatus.ENDED,
        started_at=datetime.combine(yesterday, period.start_time, ZoneInfo(timezone)),
        ended_at=datetime.combine(yesterday, period.end_time, ZoneInfo(timezone)),
    )
    db.session.add(session)
    for index, page in enumerate(WHITEBOARD["pages"]):
        strokes = build_strokes(page["items"])
        session.pages.append(WhiteboardPage(index=index, strokes=strokes, has_content=True))
        if "poll" in page:
            poll = build_poll(random, demo_class, page["poll"])
            poll.session, poll.page_index = session, index
            db.session.add(poll)


def build_poll(random: Random, demo_class: DemoClass, poll: dict[str, Any]) -> Poll:
    weights = poll["weights"]
    choices = random.choices(range(len(weights)), weights, k=len(demo_class.students))
    answers = [
        PollAnswer(student_id=student.id, option_index=option_index)
        for student, option_index in zip(demo_class.students, choices, strict=True)
    ]
    return Poll(kind=PollKind(poll["kind"]), is_open=False, is_shared=True, answers=answers)


def list_curves(item: dict[str, Any]) -> list[Curve]:
    if "curve" in item:
        return [interpolate_curve(interpolate_curve(parse_points(item["curve"])))]
    [origin] = parse_points(item["at"])
    return write_text(item["text"], origin, item.get("scale", DEFAULT_TEXT_SCALE))


def build_strokes(items: list[dict[str, Any]]) -> list[dict[str, Any]]:
    strokes = []
    start_time_ms = 0
    for item in items:
        for curve in list_curves(item):
            stroke = build_stroke(curve, item.get("color", "black"), start_time_ms)
            strokes.append(stroke.model_dump(mode="json"))
            start_time_ms += stroke.duration_ms + STROKE_PAUSE_MS
    return strokes


def build_stroke(curve: Curve, color_name: str, start_time_ms: int) -> Stroke:
    is_highlight = color_name == "highlight"
    fractions = [(point.real / PAGE_WIDTH, point.imag / PAGE_HEIGHT) for point in curve]
    return Stroke(
        id=str(start_time_ms),
        tool=StrokeTool.HIGHLIGHTER if is_highlight else StrokeTool.PEN,
        color=COLORS[color_name],
        width=96 if is_highlight else 7,
        points=[round(value, 4) for pair in fractions for value in pair],
        pressures=[
            round(42 + 20 * math.sin(math.pi * index / len(curve))) for index in range(len(curve))
        ],
        start_time_ms=start_time_ms,
        duration_ms=len(curve) * POINT_INTERVAL_MS,
    )
