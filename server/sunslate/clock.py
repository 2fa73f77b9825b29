"""The source of the current time. SQL takes it as a parameter and never calls now()."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date(timezone: str) -> date:
    return convert_to_local_date(get_current_time(), timezone)


def convert_to_local_date(timestamp: datetime, timezone: str) -> date:
    return timestamp.astimezone(ZoneInfo(timezone)).date()


def get_day_start(day: date, timezone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(timezone))
