"""A student is at risk with an average below 50%, or with less than 60% of due work complete.

A student who is no longer enrolled is never at risk, although their results stay in the averages.
"""

from itertools import compress
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    SQLColumnExpression,
    cast,
    func,
    or_,
    select,
    true,
    tuple_,
)

from sunslate.analytics.models import StudentRollup
from sunslate.analytics.schemas import AtRiskCounts, RiskReason
from sunslate.analytics.scope import ReportScope
from sunslate.classes.models import Class, Enrolment
from sunslate.clock import get_current_time
from sunslate.extensions import db

MIN_AVERAGE_PERMILLE = 500
MIN_COMPLETION_PERCENT = 60

# A margin is a row's distance above a threshold. A mean is below the threshold exactly when the sum
# of its margins is negative, which needs no division and is never true without data.
AVERAGE_MARGIN = (
    StudentRollup.result_permille_sum - StudentRollup.result_count * MIN_AVERAGE_PERMILLE
)
COMPLETION_MARGIN = (
    StudentRollup.completed_count * 100 - StudentRollup.required_count * MIN_COMPLETION_PERCENT
)


class Grouping(NamedTuple):
    """The id of a school or of a class, as a column of a rollup and as a column of a class."""

    rollup_key: SQLColumnExpression[UUID]
    class_key: SQLColumnExpression[UUID]


BY_SCHOOL = Grouping(StudentRollup.school_id, Class.school_id)
BY_CLASS = Grouping(StudentRollup.class_id, Class.id)


class CountsByDateRange(NamedTuple):
    """Each has the id of every school or class that has data in that date range."""

    current: dict[UUID, int]
    previous: dict[UUID, int]


def is_work_due() -> ColumnElement[bool]:
    return StudentRollup.due_at <= get_current_time()


def is_still_enrolled(scope: ReportScope, grouping: Grouping) -> ColumnElement[bool]:
    """Match a student unless all their enrolments in the group's classes in `scope` have ended.

    Ended enrolments are few, so excluding those students is cheaper than joining all the others.
    """
    has_ended = Enrolment.unenrolled_at.is_not(None)
    is_in_scope = Enrolment.class_id.in_(scope.select_class_ids())
    candidate_ids = select(Enrolment.student_id).where(is_in_scope, has_ended)
    former_students = (
        select(grouping.class_key, Enrolment.student_id)
        .join_from(Enrolment, Class)
        .where(is_in_scope, Enrolment.student_id.in_(candidate_ids))
        .group_by(grouping.class_key, Enrolment.student_id)
        .having(func.every(has_ended))
    )
    return tuple_(grouping.rollup_key, StudentRollup.student_id).not_in(former_students)


def build_risk_conditions(is_counted: ColumnElement[bool]) -> dict[RiskReason, ColumnElement[bool]]:
    """Return each reason's condition on a student's rows that match `is_counted`.

    The first is NULL if no row matches.
    """
    average_margin = func.sum(AVERAGE_MARGIN).filter(is_counted)
    completion_margin = func.sum(COMPLETION_MARGIN).filter(is_counted, is_work_due())
    return {
        RiskReason.LOW_AVERAGE: average_margin < 0,
        RiskReason.LOW_COMPLETION: func.coalesce(completion_margin, 0) < 0,
    }


def find_risk_reasons(
    scope: ReportScope, is_selected: ColumnElement[bool]
) -> dict[UUID, list[RiskReason]]:
    conditions = build_risk_conditions(true())
    rows = db.session.execute(
        select(StudentRollup.student_id, *conditions.values())
        .where(is_selected)
        .group_by(StudentRollup.school_id, StudentRollup.student_id)
        .having(is_still_enrolled(scope, BY_SCHOOL))
    )
    return {student_id: list(compress(conditions, flags)) for student_id, *flags in rows}


def build_risk_flag(is_counted: ColumnElement[bool]) -> ColumnElement[int]:
    """Return 1 for a student at risk, 0 for another, and NULL if no row matches `is_counted`."""
    return cast(or_(*build_risk_conditions(is_counted).values()), Integer)


def count_at_risk(scope: ReportScope, grouping: Grouping) -> CountsByDateRange:
    """Count the students at risk within each school or class, for both date ranges in one scan."""
    is_current = StudentRollup.start_date >= scope.date_range.start_date
    students = (
        select(
            grouping.rollup_key.label("key"),
            build_risk_flag(is_current).label("current"),
            build_risk_flag(~is_current).label("previous"),
        )
        .where(scope.with_previous.match_rollups(StudentRollup))
        .group_by(grouping.rollup_key, StudentRollup.student_id)
        .having(is_still_enrolled(scope, grouping))
        .subquery()
    )
    rows = db.session.execute(
        select(
            students.c.key, func.sum(students.c.current), func.sum(students.c.previous)
        ).group_by(students.c.key)
    ).all()
    return CountsByDateRange(
        current={key: count for key, count, _ in rows if count is not None},
        previous={key: count for key, _, count in rows if count is not None},
    )


def build_at_risk_counts(scope: ReportScope) -> AtRiskCounts:
    """The total judges a student on all their work in `scope`; a class row, on that class's."""
    by_school = count_at_risk(scope, BY_SCHOOL)
    by_row = count_at_risk(scope, BY_CLASS) if scope.is_single_school else by_school
    count, previous_count = (sum(counts.values()) for counts in by_school)
    return AtRiskCounts(
        count=count if by_school.current else None,
        change=count - previous_count if by_school.current and by_school.previous else None,
        counts_by_id=by_row.current,
    )
