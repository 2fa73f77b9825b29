from datetime import date, timedelta
from itertools import chain

from hypothesis import given, strategies

from sunslate.analytics.parameters import MAX_DAY_COUNT
from sunslate.analytics.periods import Period

periods = strategies.builds(
    Period.from_end_date,
    strategies.dates(date(2000, 1, 1), date(2200, 1, 1)),
    strategies.integers(1, MAX_DAY_COUNT),
)


@given(periods)
def test_intervals_cover_each_day_once(period):
    expected_days = [period.start_date + timedelta(offset) for offset in range(period.day_count)]

    assert list(chain(*period.split_days())) == expected_days


def test_weeks_start_on_monday():
    intervals = Period(date(2027, 1, 1), date(2027, 1, 20)).split_days()

    assert [days[0].day for days in intervals] == [1, 4, 11, 18]
