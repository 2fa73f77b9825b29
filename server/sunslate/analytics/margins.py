"""A margin is a student's distance above a risk threshold.

A mean is below the threshold exactly when the sum of its margins is negative, which needs no
division and is never true without data.
"""

from datetime import date
from typing import Any, Literal

from sqlalchemy import (
    ColumnElement,
    Label,
    Select,
    Subquery,
    case,
    false,
    func,
    null,
    select,
    union_all,
)

from sunslate.analytics.date_ranges import ReportDateRange
from sunslate.analytics.models import ClassRiskRollup, RiskRollup, SchoolRiskRollup, StudentRollup
from sunslate.analytics.scope import ReportScope
from sunslate.clock import get_current_time

GroupKey = Literal["school_id", "class_id"]
DateRangeName = Literal["current", "previous"]

# `RiskRollup` stores margins, so a change of a threshold needs a rebuild of the rollups.
MIN_AVERAGE_PERMILLE = 500
MIN_COMPLETION_PERCENT = 60

AVERAGE_MARGIN = (
    StudentRollup.result_permille_sum - StudentRollup.result_count * MIN_AVERAGE_PERMILLE
)
COMPLETION_MARGIN = (
    StudentRollup.completed_count * 100 - StudentRollup.required_count * MIN_COMPLETION_PERCENT
)


def is_work_due() -> ColumnElement[bool]:
    return StudentRollup.due_at <= get_current_time()


def select_margins(scope: ReportScope, key: GroupKey) -> Subquery:
    """Select rows that add up to each student's margins, in the date range and the previous one."""
    stored_margins = [
        select_stored_margins(part, key, today)
        for today, part in scope.split_by_current_date().items()
    ]
    return union_all(*stored_margins, select_corrections(scope, key)).subquery()


def select_stored_margins(
    scope: ReportScope, key: GroupKey, today: date
) -> Select[*tuple[Any, ...]]:
    """Select the margins of all work that has started by `today`, whether it is due or not."""
    model: type[RiskRollup]
    if scope.class_conditions or key == "class_id":
        model, is_in_scope = ClassRiskRollup, ClassRiskRollup.class_id.in_(scope.select_class_ids())
    else:
        model, is_in_scope = SchoolRiskRollup, SchoolRiskRollup.school_id.in_(scope.school_ids)
    return select(
        model.__table__.c[key],
        model.student_id,
        model.is_enrolled,
        *build_margin_columns(model, "current", scope.date_range, today),
        *build_margin_columns(model, "previous", scope.date_range.previous, today),
    ).where(is_in_scope)


def build_margin_columns(
    model: type[RiskRollup], name: DateRangeName, date_range: ReportDateRange, today: date
) -> list[Label[int]]:
    """Return both margins of `date_range`. The average's is NULL if the range has no data."""
    # `width_bucket` returns the index of the last element that is not after the date.
    start_index, end_index = (
        func.width_bucket(min(day, today), model.start_dates)
        for day in (date_range.previous.end_date, date_range.end_date)
    )
    average = model.average_margins[end_index] - model.average_margins[start_index]
    completion = model.completion_margins[end_index] - model.completion_margins[start_index]
    return [
        case((end_index > start_index, average)).label(f"{name}_average"),
        completion.label(f"{name}_completion"),
    ]


def select_corrections(scope: ReportScope, key: GroupKey) -> Select[*tuple[Any, ...]]:
    """Select rows that cancel the stored completion margins of the work that is not due yet."""
    is_current = StudentRollup.start_date >= scope.date_range.start_date
    return select(
        StudentRollup.__table__.c[key],
        StudentRollup.student_id,
        false().label("is_enrolled"),
        null().label("current_average"),
        case((is_current, -COMPLETION_MARGIN)).label("current_completion"),
        null().label("previous_average"),
        case((~is_current, -COMPLETION_MARGIN)).label("previous_completion"),
    ).where(scope.with_previous.match_rollups(StudentRollup), ~is_work_due())
