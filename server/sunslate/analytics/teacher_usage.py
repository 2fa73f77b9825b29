"""Teacher usage. An active day is a day of the school's time zone with at least one event."""

from collections import Counter
from collections.abc import Iterable
from datetime import date
from typing import Any

from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, Select, and_, func, or_, select

from sunslate.analytics.models import ANY_LABEL, UsageRollup
from sunslate.analytics.parameters import DashboardQuery, TeacherPageQuery, TeacherQuery
from sunslate.analytics.schemas import (
    TeacherUsage,
    TeacherUsagePage,
    UsageCounts,
    UsagePoint,
    UsageSummary,
)
from sunslate.analytics.scope import ReportScope
from sunslate.classes.models import ClassTeacher
from sunslate.extensions import db
from sunslate.schools.models import Membership, MembershipStatus, Role, School

COUNT_COLUMNS = (
    func.sum(UsageRollup.plans_created).label("plans_created"),
    func.sum(UsageRollup.sessions_run).label("sessions_run"),
    func.sum(UsageRollup.assessments_graded).label("assessments_graded"),
    func.count().label("active_days"),
)


def match_usage(scope: ReportScope, query: DashboardQuery) -> ColumnElement[bool]:
    return and_(
        UsageRollup.grade == func.lower(query.grade or ANY_LABEL),
        UsageRollup.subject == func.lower(query.subject or ANY_LABEL),
        UsageRollup.school_id.in_(scope.school_ids),
        UsageRollup.day.between(scope.date_range.start_date, scope.date_range.end_date),
    )


def build_usage_summary(scope: ReportScope, query: DashboardQuery) -> UsageSummary:
    by_day = count_usage_by_day(scope, query)
    previous_by_day = count_usage_by_day(scope.previous, query)
    totals = add_counts(by_day.values())
    previous_totals = dict(add_counts(previous_by_day.values()))
    changes = UsageCounts(**{name: count - previous_totals[name] for name, count in totals})
    return UsageSummary(
        date_range=scope.date_range,
        totals=totals,
        changes=changes if previous_by_day else None,
        trend=[
            UsagePoint(
                start_date=days[0],
                end_date=days[-1],
                counts=add_counts(by_day[day] for day in days if day in by_day),
            )
            for days in scope.date_range.split_days()
        ],
    )


def count_usage_by_day(scope: ReportScope, query: DashboardQuery) -> dict[date, UsageCounts]:
    rows = db.session.execute(
        select(UsageRollup.day, *COUNT_COLUMNS)
        .where(match_usage(scope, query))
        .group_by(UsageRollup.day)
    )
    return {row.day: UsageCounts.model_validate(row) for row in rows}


def add_counts(items: Iterable[UsageCounts]) -> UsageCounts:
    totals = Counter[str]()
    for counts in items:
        totals.update(dict(counts))
    return UsageCounts(**totals)


def select_teacher_usage(scope: ReportScope, query: TeacherQuery) -> Select[*tuple[Any, ...]]:
    """Select the teachers who have matching events, and the scope's current ones who have none."""
    usage = (
        select(UsageRollup.teacher_id, func.max(UsageRollup.day).label("last_day"), *COUNT_COLUMNS)
        .where(match_usage(scope, query))
        .group_by(UsageRollup.teacher_id)
        .subquery()
    )
    is_current_teacher = Membership.status != MembershipStatus.REMOVED
    if scope.class_conditions:
        is_current_teacher &= Membership.id.in_(
            select(ClassTeacher.teacher_id).where(
                ClassTeacher.class_id.in_(scope.select_class_ids())
            )
        )
    statement = (
        select(
            Membership.id,
            Membership.display_name.label("name"),
            Membership.status,
            School.name.label("school_name"),
            usage.c.last_day.label("last_active_date"),
            *(func.coalesce(usage.c[count.name], 0).label(count.name) for count in COUNT_COLUMNS),
        )
        .join_from(Membership, School)
        .outerjoin(usage, usage.c.teacher_id == Membership.id)
        .where(Membership.school_id.in_(scope.school_ids), Membership.role == Role.TEACHER)
        .where(or_(usage.c.teacher_id.is_not(None), is_current_teacher))
    )
    sort_column = statement.selected_columns[to_snake(query.sort_key)]
    return statement.order_by(
        sort_column.desc() if query.is_descending else sort_column,
        Membership.display_name,
        Membership.id,
    )


def list_teacher_usage(scope: ReportScope, query: TeacherQuery) -> list[TeacherUsage]:
    rows = db.session.execute(select_teacher_usage(scope, query))
    return [TeacherUsage.model_validate(row) for row in rows]


def build_teacher_usage_page(scope: ReportScope, query: TeacherPageQuery) -> TeacherUsagePage:
    statement = query.limit_statement(select_teacher_usage(scope, query))
    rows, next_offset = query.split_rows(db.session.execute(statement).all())
    return TeacherUsagePage(items=rows, next_offset=next_offset)
