from datetime import date, timedelta
from itertools import chain

from hypothesis import given, strategies

from sunslate.analytics.date_ranges import ReportDateRange
from sunslate.analytics.parameters import MAX_DAY_COUNT

date_ranges = strategies.builds(
    ReportDateRange.from_end_date,
    strategies.dates(date(2000, 1, 1), date(2200, 1, 1)),
    strategies.integers(1, MAX_DAY_COUNT),
)


@given(date_ranges)
def test_intervals_cover_each_day_once(date_range):
    expected_days = [
        date_range.start_date + timedelta(offset) for offset in range(date_range.day_count)
    ]

    assert list(chain(*date_range.split_days())) == expected_days


def test_weeks_start_on_monday():
    intervals = ReportDateRange(date(2027, 1, 1), date(2027, 1, 20)).split_days()

    assert [days[0].day for days in intervals] == [1, 4, 11, 18]
