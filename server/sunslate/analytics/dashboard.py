"""Student performance across a school or a group of schools."""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import selectinload

from sunslate.analytics.models import AssignmentRollup
from sunslate.analytics.schemas import (
    Comparison,
    ComparisonLevel,
    ComparisonRow,
    PerformanceDashboard,
    SubjectPerformance,
)
from sunslate.analytics.scope import ReportScope
from sunslate.analytics.summary import build_summary
from sunslate.analytics.totals import Totals, add_totals, build_sum_columns, sum_rollups
from sunslate.classes.labels import match_label
from sunslate.classes.models import Class, Enrolment
from sunslate.classes.queries import CLASS_ORDER, count_students
from sunslate.extensions import db
from sunslate.schools.models import Membership, MembershipStatus, Role


class SubjectTotals(NamedTuple):
    """The totals of one spelling of a subject in one school."""

    spelling: str
    school_id: UUID
    totals: Totals


def build_dashboard(scope: ReportScope) -> PerformanceDashboard:
    subject_totals = list_subject_totals(scope)
    return PerformanceDashboard(
        summary=build_summary(AssignmentRollup, scope),
        subjects=list_subjects(subject_totals),
        comparison=build_comparison(scope, subject_totals),
    )


def list_subject_totals(scope: ReportScope) -> list[SubjectTotals]:
    key = (Class.subject, AssignmentRollup.school_id)
    rows = db.session.execute(
        select(*key, *build_sum_columns(AssignmentRollup.__table__))
        .where(Class.id == AssignmentRollup.class_id, scope.match_rollups(AssignmentRollup))
        .group_by(*key)
    )
    return [
        SubjectTotals(spelling, school_id, Totals(*sums)) for spelling, school_id, *sums in rows
    ]


def list_subjects(subject_totals: list[SubjectTotals]) -> list[SubjectPerformance]:
    """List the subjects that have results, highest average first."""
    by_subject: dict[str, Totals] = {}
    for spelling, _, totals in sorted(subject_totals):
        subject = match_label(spelling, by_subject)
        by_subject[subject] = add_totals([by_subject.get(subject, Totals()), totals])
    subjects = [
        SubjectPerformance(subject=subject, performance=totals)
        for subject, totals in by_subject.items()
        if totals.result_count
    ]
    return sorted(subjects, key=lambda item: -(item.performance.average_percent or 0))


def build_comparison(scope: ReportScope, subject_totals: list[SubjectTotals]) -> Comparison:
    """Compare the scope's schools or, if it has only one, that school's classes."""
    student_counts = count_school_students(scope)
    if scope.is_single_school:
        level, rows = ComparisonLevel.CLASS, list_class_rows(scope)
    else:
        level, rows = (
            ComparisonLevel.SCHOOL,
            list_school_rows(scope, subject_totals, student_counts),
        )
    return Comparison(level=level, student_count=sum(student_counts.values()), rows=rows)


def count_school_students(scope: ReportScope) -> dict[UUID, int]:
    """Count each school's roster or, under a class filter, the students of the matching classes."""
    if scope.class_conditions:
        return count_enrolled_students(scope)
    rows = db.session.execute(
        select(Membership.school_id, func.count())
        .where(
            Membership.school_id.in_(scope.school_ids),
            Membership.role == Role.STUDENT,
            Membership.status != MembershipStatus.REMOVED,
        )
        .group_by(Membership.school_id)
    )
    return {school_id: count for school_id, count in rows if school_id}


def count_enrolled_students(scope: ReportScope) -> dict[UUID, int]:
    """This needs no membership: a student's removal or change of role ends their enrolments."""
    counts = (
        scope.select_class_ids()
        .with_only_columns(Class.school_id, func.count(Enrolment.student_id.distinct()))
        .join_from(Class, Enrolment)
        .where(Class.archived_at.is_(None), Enrolment.unenrolled_at.is_(None))
        .group_by(Class.school_id)
    )
    return dict(db.session.execute(counts).all())


def list_school_rows(
    scope: ReportScope, subject_totals: list[SubjectTotals], student_counts: dict[UUID, int]
) -> list[ComparisonRow]:
    by_school = defaultdict(list)
    for _, school_id, totals in subject_totals:
        by_school[school_id].append(totals)
    return [
        ComparisonRow(
            id=school.id,
            name=school.name,
            student_count=student_counts.get(school.id, 0),
            performance=add_totals(by_school[school.id]),
            school_class=None,
            teachers=[],
        )
        for school in scope.schools
    ]


def list_class_rows(scope: ReportScope) -> list[ComparisonRow]:
    """List the active classes, and the archived ones that have data in the date range."""
    totals = sum_rollups(
        AssignmentRollup, AssignmentRollup.class_id, scope.match_rollups(AssignmentRollup)
    )
    classes = db.session.scalars(
        select(Class)
        .where(Class.id.in_(scope.select_class_ids()))
        .where(or_(Class.archived_at.is_(None), Class.id.in_(totals)))
        .options(selectinload(Class.teachers))
        .order_by(*CLASS_ORDER)
    ).all()
    student_counts = count_students([school_class.id for school_class in classes])
    return [
        ComparisonRow(
            id=school_class.id,
            name=school_class.name,
            student_count=student_counts.get(school_class.id, 0),
            performance=totals.get(school_class.id, Totals()),
            school_class=school_class,
            teachers=school_class.teachers,
        )
        for school_class in classes
    ]
