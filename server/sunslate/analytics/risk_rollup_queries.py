"""The statement that computes a `RiskRollup` from the student rollups and the enrolments."""

from datetime import date

from sqlalchemy import (
    ColumnElement,
    Integer,
    Subquery,
    cast,
    false,
    func,
    literal,
    select,
    union_all,
)

from sunslate.analytics.margins import AVERAGE_MARGIN, COMPLETION_MARGIN
from sunslate.analytics.models import StudentRollup
from sunslate.analytics.rollup_queries import RollupQuery
from sunslate.classes.models import Class, Enrolment

STUDENT_MARGINS = union_all(
    select(
        StudentRollup.school_id,
        StudentRollup.class_id,
        StudentRollup.student_id,
        false().label("is_enrolled"),
        StudentRollup.start_date,
        AVERAGE_MARGIN.label("average"),
        COMPLETION_MARGIN.label("completion"),
    ),
    # An enrolment supplies `is_enrolled` and the first element of each array.
    select(
        Class.school_id,
        Enrolment.class_id,
        Enrolment.student_id,
        Enrolment.unenrolled_at.is_(None).label("is_enrolled"),
        literal(date.min).label("start_date"),
        literal(0).label("average"),
        literal(0).label("completion"),
    ).join_from(Enrolment, Class),
).subquery()


def select_running_sums(key: tuple[str, ...], is_selected: ColumnElement[bool]) -> Subquery:
    """Select a row per `key` and start date, with the margins of that date and all before it."""
    margin = STUDENT_MARGINS.c
    running_sums = [
        # Without the cast, the outer sum would use the slower type numeric.
        func.sum(cast(func.sum(column), Integer))
        .over(partition_by=list(margin[key]), order_by=margin.start_date)
        .label(column.name)
        for column in (margin.average, margin.completion)
    ]
    is_enrolled = func.bool_or(margin.is_enrolled).label("is_enrolled")
    return (
        select(*margin[key], margin.start_date, is_enrolled, *running_sums)
        .where(is_selected)
        .group_by(*margin[key], margin.start_date)
        .subquery()
    )


def select_risk_rollups(key: tuple[str, ...], is_selected: ColumnElement[bool]) -> RollupQuery:
    """`key` names columns of `STUDENT_MARGINS`, and `is_selected` is a condition on its rows."""
    day = select_running_sums(key, is_selected).c
    arrays = [
        func.array_agg(column).aggregate_order_by(day.start_date).label(name)
        for name, column in (
            ("start_dates", day.start_date),
            ("average_margins", day.average),
            ("completion_margins", day.completion),
        )
    ]
    is_enrolled = func.bool_or(day.is_enrolled).label("is_enrolled")
    return select(*day[key], is_enrolled, *arrays).group_by(*day[key])
