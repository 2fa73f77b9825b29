"""The headline figures and the trend that every performance report starts with."""

from sqlalchemy import ColumnElement

from sunslate.analytics.models import PerformanceRollup
from sunslate.analytics.schemas import PerformancePoint, PerformanceSummary
from sunslate.analytics.scope import ReportScope
from sunslate.analytics.totals import add_totals, sum_rollups


def build_summary(
    model: type[PerformanceRollup], scope: ReportScope, *conditions: ColumnElement[bool]
) -> PerformanceSummary:
    is_in_either_range = scope.with_previous.match_rollups(model)
    by_day = sum_rollups(model, model.start_date, is_in_either_range, *conditions)
    start_date = scope.date_range.start_date
    current = add_totals(totals for day, totals in by_day.items() if day >= start_date)
    previous = add_totals(totals for day, totals in by_day.items() if day < start_date)
    return PerformanceSummary(
        date_range=scope.date_range,
        performance=current,
        average_change=calculate_change(current.average_percent, previous.average_percent),
        completion_change=calculate_change(current.completion_percent, previous.completion_percent),
        trend=[
            PerformancePoint(
                start_date=days[0],
                end_date=days[-1],
                performance=add_totals(by_day[day] for day in days if day in by_day),
            )
            for days in scope.date_range.split_days()
        ],
    )


def calculate_change(current: float | None, previous: float | None) -> float | None:
    if current is None or previous is None:
        return None
    return round(current - previous, 1)
