import pytest
from hypothesis import given
from hypothesis import strategies as st

from sunslate.assignments.playback import calculate_video_percent, merge_ranges

range_lists = st.lists(st.tuples(st.integers(0, 120), st.integers(0, 120)))


def list_seconds(ranges):
    return [second for start, end in ranges for second in range(start, end)]


@pytest.mark.parametrize(
    ("ranges", "expected_percent"),
    [
        ([(0, 5), (95, 100)], 10),
        ([(0, 50), (0, 50)], 50),
        ([(0, 89)], 89),
        ([(0, 90)], 100),
        ([(50, 500)], 50),
    ],
)
def test_percent_of_a_100_second_video(ranges, expected_percent):
    assert calculate_video_percent(ranges, duration_sec=100) == expected_percent


@given(range_lists)
def test_merged_ranges_list_each_played_second_once(ranges):
    assert list_seconds(merge_ranges(ranges)) == sorted(set(list_seconds(ranges)))
