"""A student is at risk with an average below 50%, or with less than 60% of due work complete.

A student who is no longer enrolled is never at risk, although their results stay in the averages.
"""

from collections.abc import Sequence
from itertools import compress
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Label, Select, Subquery, cast, func, or_, select

from sunslate.analytics.margins import DateRangeName, GroupKey, select_margins
from sunslate.analytics.schemas import AtRiskCounts, RiskReason
from sunslate.analytics.scope import ReportScope
from sunslate.extensions import db


class CountsByDateRange(NamedTuple):
    """Each has the id of every school or class that has data in that date range."""

    current: dict[UUID, int]
    previous: dict[UUID, int]


def select_enrolled_students(margins: Subquery, key: GroupKey) -> Select[*tuple[Any, ...]]:
    """Group `margins` by student, within each school or class in which they are still enrolled."""
    return (
        select(margins.c.student_id)
        .group_by(margins.c[key], margins.c.student_id)
        .having(func.bool_or(margins.c.is_enrolled))
    )


def build_risk_conditions(
    margins: Subquery, name: DateRangeName
) -> dict[RiskReason, ColumnElement[bool]]:
    """Return each reason's condition on a student's rows. The first is NULL without data."""
    return {
        RiskReason.LOW_AVERAGE: func.sum(margins.c[f"{name}_average"]) < 0,
        RiskReason.LOW_COMPLETION: func.sum(margins.c[f"{name}_completion"]) < 0,
    }


def find_risk_reasons(
    scope: ReportScope, student_ids: Sequence[UUID]
) -> dict[UUID, list[RiskReason]]:
    margins = select_margins(scope, "school_id")
    conditions = build_risk_conditions(margins, "current")
    rows = db.session.execute(
        select_enrolled_students(margins, "school_id")
        .add_columns(*conditions.values())
        .where(margins.c.student_id.in_(student_ids))
    )
    return {student_id: list(compress(conditions, flags)) for student_id, *flags in rows}


def build_risk_flag(margins: Subquery, name: DateRangeName) -> Label[int]:
    """Return 1 for a student at risk, 0 for another, and NULL for one without data."""
    return cast(or_(*build_risk_conditions(margins, name).values()), Integer).label(name)


def count_at_risk(scope: ReportScope, key: GroupKey) -> CountsByDateRange:
    """Count the students at risk within each school or class, for both date ranges in one scan."""
    margins = select_margins(scope, key)
    flags = (build_risk_flag(margins, "current"), build_risk_flag(margins, "previous"))
    students = select_enrolled_students(margins, key).add_columns(margins.c[key], *flags)
    student = students.subquery().c
    counts = select(student[key], func.sum(student.current), func.sum(student.previous))
    rows = db.session.execute(counts.group_by(student[key])).all()
    return CountsByDateRange(
        current={group_id: count for group_id, count, _ in rows if count is not None},
        previous={group_id: count for group_id, _, count in rows if count is not None},
    )


def build_at_risk_counts(scope: ReportScope) -> AtRiskCounts:
    """The total judges a student on all their work in `scope`; a class row, on that class's."""
    by_school = count_at_risk(scope, "school_id")
    by_row = count_at_risk(scope, "class_id") if scope.is_single_school else by_school
    count, previous_count = (sum(counts.values()) for counts in by_school)
    return AtRiskCounts(
        count=count if by_school.current else None,
        change=count - previous_count if by_school.current and by_school.previous else None,
        counts_by_id=by_row.current,
    )
