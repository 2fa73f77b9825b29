"""A report's date range, and the intervals into which its trend is divided."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from itertools import groupby

MAX_DAYS_BY_DAY = 14
MAX_DAYS_BY_WEEK = 190


class TrendInterval(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


@dataclass(frozen=True)
class ReportDateRange:
    """The days from `start_date` to `end_date`, both included."""

    start_date: date
    end_date: date

    @classmethod
    def from_end_date(cls, end_date: date, day_count: int) -> "ReportDateRange":
        return cls(end_date - timedelta(days=day_count - 1), end_date)

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def previous(self) -> "ReportDateRange":
        """The date range of the same length that ends on the day before this one."""
        return ReportDateRange.from_end_date(self.start_date - timedelta(days=1), self.day_count)

    @property
    def interval(self) -> TrendInterval:
        if self.day_count <= MAX_DAYS_BY_DAY:
            return TrendInterval.DAY
        return TrendInterval.WEEK if self.day_count <= MAX_DAYS_BY_WEEK else TrendInterval.MONTH

    def split_days(self) -> list[list[date]]:
        """Return the days of each interval. The first and the last interval may be partial."""
        days = (self.start_date + timedelta(days=offset) for offset in range(self.day_count))
        return [list(group) for _, group in groupby(days, self.get_interval_start)]

    def get_interval_start(self, day: date) -> date:
        match self.interval:
            case TrendInterval.DAY:
                return day
            case TrendInterval.WEEK:
                return day - timedelta(days=day.weekday())
            case TrendInterval.MONTH:
                return day.replace(day=1)
