"""The statements that compute each rollup from its source. Labels are the rollup's columns."""

from typing import Any

from sqlalchemy import ColumnElement, Date, Select, Subquery, cast, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import array

from sunslate.analytics.models import ANY_LABEL, DISTRIBUTION_BIN_COUNT, StudentRollup
from sunslate.analytics.results import PERMILLE, select_results
from sunslate.analytics.totals import build_sum_columns
from sunslate.assignments.completion import (
    IS_ACTIVITY_REQUIRED_OF_ENROLMENT,
    IS_PROGRESS_OF_ENROLMENT,
    IS_REQUIRED_ACTIVITY,
)
from sunslate.assignments.models import ActivityProgress, Assignment
from sunslate.classes.models import Class, Enrolment
from sunslate.plans.models import Activity
from sunslate.schools.models import Role, School
from sunslate.usage.models import UsageEvent, UsageEventKind

RollupQuery = Select[*tuple[Any, ...]]

USAGE_EVENT_DAY = cast(func.timezone(School.timezone, UsageEvent.at), Date)


def select_student_work(is_selected_assignment: ColumnElement[bool]) -> Subquery:
    """Select one row per activity that is required of a student, and one per result."""
    activities = (
        select(
            Assignment.id.label("assignment_id"),
            Enrolment.student_id,
            literal(1).label("required_count"),
            func.num_nonnulls(ActivityProgress.completed_at).label("completed_count"),
            literal(0).label("result_count"),
            literal(0).label("result_permille_sum"),
        )
        .select_from(Assignment)
        .join(Activity, IS_REQUIRED_ACTIVITY)
        .join(Enrolment, IS_ACTIVITY_REQUIRED_OF_ENROLMENT)
        .outerjoin(ActivityProgress, IS_PROGRESS_OF_ENROLMENT)
        .where(is_selected_assignment)
    )
    result = select_results(is_selected_assignment).c
    results = select(
        result.assignment_id,
        result.student_id,
        literal(0).label("required_count"),
        literal(0).label("completed_count"),
        literal(1).label("result_count"),
        result.permille.label("result_permille_sum"),
    )
    return union_all(activities, results).subquery()


def select_student_rollups(is_selected_assignment: ColumnElement[bool]) -> RollupQuery:
    work = select_student_work(is_selected_assignment)
    key = (work.c.assignment_id, work.c.student_id)
    totals = select(*key, *build_sum_columns(work)).group_by(*key).subquery()
    return (
        select(
            totals, Class.school_id, Assignment.class_id, Assignment.due_at, Assignment.start_date
        )
        .join_from(totals, Assignment, Assignment.id == totals.c.assignment_id)
        .join(Class)
        .where(is_selected_assignment)
        # Rows stored in date order let a date range read few pages.
        .order_by(Assignment.start_date, Assignment.id)
    )


def select_assignment_rollups(is_selected_assignment: ColumnElement[bool]) -> RollupQuery:
    key = (
        StudentRollup.assignment_id,
        StudentRollup.school_id,
        StudentRollup.class_id,
        StudentRollup.due_at,
        StudentRollup.start_date,
    )
    return (
        select(*key, *build_sum_columns(StudentRollup.__table__))
        .join(Assignment, Assignment.id == StudentRollup.assignment_id)
        .where(is_selected_assignment)
        .group_by(*key)
    )


def select_assessment_rollups(is_selected_assignment: ColumnElement[bool]) -> RollupQuery:
    result = select_results(is_selected_assignment).c
    # The last bin includes 100%.
    bin_index = func.least(
        result.permille * DISTRIBUTION_BIN_COUNT // PERMILLE, DISTRIBUTION_BIN_COUNT - 1
    )
    bins = [func.count().filter(bin_index == index) for index in range(DISTRIBUTION_BIN_COUNT)]
    return select(
        result.assignment_id,
        result.assessment_id,
        func.count().label("result_count"),
        func.sum(result.permille).label("result_permille_sum"),
        array(bins).label("distribution"),
    ).group_by(result.assignment_id, result.assessment_id)


def select_usage_rollups(is_selected_event: ColumnElement[bool]) -> RollupQuery:
    grade, subject = (
        func.unnest(array([literal(ANY_LABEL), func.lower(label)])).column_valued(
            joins_implicitly=True
        )
        for label in (UsageEvent.grade, UsageEvent.subject)
    )
    key = (
        UsageEvent.membership_id.label("teacher_id"),
        UsageEvent.school_id,
        USAGE_EVENT_DAY.label("day"),
        grade.label("grade"),
        subject.label("subject"),
    )
    return (
        select(
            *key,
            count_events(UsageEventKind.PLAN_CREATED).label("plans_created"),
            count_events(UsageEventKind.SESSION_RUN).label("sessions_run"),
            count_events(UsageEventKind.ASSESSMENT_GRADED).label("assessments_graded"),
        )
        .join_from(UsageEvent, School)
        .where(UsageEvent.role == Role.TEACHER, is_selected_event)
        .where(grade.is_not(None), subject.is_not(None))
        .group_by(*key)
    )


def count_events(kind: UsageEventKind) -> ColumnElement[int]:
    return func.count().filter(UsageEvent.kind == kind)
