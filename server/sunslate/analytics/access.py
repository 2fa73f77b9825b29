"""Managers and viewers read the reports of their schools, and teachers those of their classes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select

from sunslate.analytics.date_ranges import ReportDateRange
from sunslate.analytics.labels import match_any_spelling
from sunslate.analytics.parameters import DashboardQuery, DateRangeQuery, StudentReportQuery
from sunslate.analytics.scope import ReportScope
from sunslate.assignments.access import get_assignment
from sunslate.assignments.models import Assignment
from sunslate.classes.access import get_class, is_class_teacher
from sunslate.classes.models import Class, Enrolment
from sunslate.clock import get_current_date
from sunslate.extensions import db
from sunslate.schools.access import (
    get_school,
    has_role,
    is_school_in_scope,
    load_authorised_record,
    require_role,
)
from sunslate.schools.models import MANAGER_ROLES, Membership, Role, School

DASHBOARD_ROLES = (*MANAGER_ROLES, Role.VIEWER)


def can_read_class_report(membership: Membership) -> ColumnElement[bool]:
    return or_(has_role(membership, *DASHBOARD_ROLES), is_class_teacher(membership, Class.id))


def list_dashboard_schools(membership: Membership, school_id: UUID | None) -> Sequence[School]:
    """Return the school `school_id`, or all of the membership's schools if it is None."""
    if school_id:
        return [get_school(membership, school_id, *DASHBOARD_ROLES)]
    require_role(membership, *DASHBOARD_ROLES)
    return db.session.scalars(
        select(School).where(is_school_in_scope(membership, School.id)).order_by(School.name)
    ).all()


def get_dashboard_scope(membership: Membership, query: DashboardQuery) -> ReportScope:
    schools = list_dashboard_schools(membership, query.school_id)
    class_conditions = [
        match_any_spelling(column, label, schools)
        for column, label in ((Class.grade, query.grade), (Class.subject, query.subject))
        if label
    ]
    return ReportScope(schools, resolve_date_range(query, schools), class_conditions)


def get_class_scope(
    membership: Membership, class_id: UUID, query: DateRangeQuery
) -> tuple[Class, ReportScope]:
    school_class = get_class(membership, class_id, can_read_class_report(membership))
    schools = [school_class.school]
    return school_class, ReportScope(
        schools, resolve_date_range(query, schools), [Class.id == class_id]
    )


def get_student_scope(
    membership: Membership, student_id: UUID, query: StudentReportQuery
) -> tuple[Membership, ReportScope]:
    """Return the student, and a scope of only those classes that `membership` may read."""
    was_taught = exists().where(
        Enrolment.student_id == Membership.id, is_class_teacher(membership, Enrolment.class_id)
    )
    student = load_authorised_record(
        select(Membership).where(Membership.id == student_id, Membership.role == Role.STUDENT),
        is_in_scope=is_school_in_scope(membership, Membership.school_id),
        is_allowed=or_(has_role(membership, *DASHBOARD_ROLES), was_taught),
    )
    schools = [student.require_school()]
    class_conditions = [can_read_class_report(membership)]
    if query.class_id:
        class_conditions.append(Class.id == query.class_id)
    return student, ReportScope(schools, resolve_date_range(query, schools), class_conditions)


def get_reported_assignment(membership: Membership, assignment_id: UUID) -> Assignment:
    return get_assignment(membership, assignment_id, can_read_class_report(membership))


def resolve_date_range(query: DateRangeQuery, schools: Sequence[School]) -> ReportDateRange:
    if query.start_date and query.end_date:
        return ReportDateRange(query.start_date, query.end_date)
    today = max(get_current_date(school.timezone) for school in schools)
    return ReportDateRange.from_end_date(today, query.day_count)
