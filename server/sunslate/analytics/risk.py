"""A student is at risk with an average below 50%, or with less than 60% of due work complete.

The rule compares sums of `StudentRollup` rows, so a student without data is never at risk.
"""

from itertools import compress
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select

from sunslate.analytics.models import StudentRollup
from sunslate.analytics.schemas import AtRiskCounts, RiskReason
from sunslate.analytics.scope import ReportScope
from sunslate.clock import get_current_time
from sunslate.extensions import db

MIN_AVERAGE_PERMILLE = 500
MIN_COMPLETION_PERCENT = 60


def is_work_due() -> ColumnElement[bool]:
    return StudentRollup.due_at <= get_current_time()


def build_risk_conditions() -> dict[RiskReason, ColumnElement[bool]]:
    """Return the aggregate condition of each reason, for a statement grouped by student."""
    result_sum = func.sum(StudentRollup.result_permille_sum)
    result_count = func.sum(StudentRollup.result_count)
    completed_count = func.sum(StudentRollup.completed_count).filter(is_work_due())
    required_count = func.sum(StudentRollup.required_count).filter(is_work_due())
    return {
        RiskReason.LOW_AVERAGE: result_sum < result_count * MIN_AVERAGE_PERMILLE,
        RiskReason.LOW_COMPLETION: completed_count * 100 < required_count * MIN_COMPLETION_PERCENT,
    }


def find_risk_reasons(is_selected: ColumnElement[bool]) -> dict[UUID, list[RiskReason]]:
    conditions = build_risk_conditions()
    rows = db.session.execute(
        select(StudentRollup.student_id, *conditions.values())
        .where(is_selected)
        .group_by(StudentRollup.student_id)
    )
    return {student_id: list(compress(conditions, flags)) for student_id, *flags in rows}


def count_at_risk(scope: ReportScope, group_by: SQLColumnExpression[UUID]) -> dict[UUID, int]:
    """Count the students at risk within each school or class that has data."""
    students = (
        select(group_by.label("key"), or_(*build_risk_conditions().values()).label("is_at_risk"))
        .where(scope.match_rollups(StudentRollup))
        .group_by(group_by, StudentRollup.student_id)
        .subquery()
    )
    rows = db.session.execute(
        select(students.c.key, func.count().filter(students.c.is_at_risk)).group_by(students.c.key)
    )
    return dict(rows.all())


def build_at_risk_counts(scope: ReportScope) -> AtRiskCounts:
    """The total judges a student on all their work in `scope`; a class row, on that class's."""
    by_school = count_at_risk(scope, StudentRollup.school_id)
    previous_by_school = count_at_risk(scope.previous, StudentRollup.school_id)
    count = sum(by_school.values())
    return AtRiskCounts(
        count=count if by_school else None,
        change=count - sum(previous_by_school.values())
        if by_school and previous_by_school
        else None,
        counts_by_id=(
            count_at_risk(scope, StudentRollup.class_id) if scope.is_single_school else by_school
        ),
    )
