"""Video progress counts the distinct seconds that were played."""

from collections.abc import Iterable

PlayedRange = tuple[int, int]

COMPLETION_THRESHOLD_PERCENT = 90


def merge_ranges(ranges: Iterable[PlayedRange]) -> list[PlayedRange]:
    """Return the union of the half-open `ranges` as sorted, disjoint, non-empty ranges."""
    merged: list[PlayedRange] = []
    for start, end in sorted((start, end) for start, end in ranges if start < end):
        if merged and start <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(merged[-1][1], end))
        else:
            merged.append((start, end))
    return merged


def calculate_video_percent(ranges: Iterable[PlayedRange], duration_sec: int) -> int:
    """Return the played share of `duration_sec`, rounded down, or 100 from the threshold up."""
    clipped_ranges = merge_ranges((start, min(end, duration_sec)) for start, end in ranges)
    percent = sum(end - start for start, end in clipped_ranges) * 100 // duration_sec
    return 100 if percent >= COMPLETION_THRESHOLD_PERCENT else percent
