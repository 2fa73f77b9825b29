"""Replaces stale rollups.

A `SourceChange` is deleted in the transaction that recomputes its rollups, so a crash puts it back.
It is deleted first: the statements that follow then see at least the write that it stands for.
"""

from collections import defaultdict
from collections.abc import Set
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    delete,
    exists,
    func,
    literal,
    or_,
    select,
    true,
    tuple_,
)

from sunslate.analytics import rollup_queries
from sunslate.analytics.models import (
    AssessmentRollup,
    AssignmentRollup,
    ChangeScope,
    ClassRiskRollup,
    SchoolRiskRollup,
    SourceChange,
    StudentRollup,
    UsageRollup,
)
from sunslate.analytics.planner import configure_planner
from sunslate.analytics.risk_rollup_queries import STUDENT_MARGINS, select_risk_rollups
from sunslate.analytics.rollup_queries import USAGE_EVENT_DAY
from sunslate.analytics.rollup_writes import merge_student_rollups, replace_rows
from sunslate.assignments.models import Assignment
from sunslate.classes.models import Enrolment
from sunslate.extensions import db
from sunslate.plans.models import Activity
from sunslate.schools.models import School
from sunslate.usage.models import UsageEvent

CHANGE_BATCH_SIZE = 2000

# One writer at a time, so that an older calculation cannot overwrite a newer one.
WRITER_LOCK_KEY = func.hashtext("rollups")


def has_source_changes() -> bool:
    return db.session.scalars(select(exists(SourceChange))).one()


def has_full_batch() -> bool:
    last_change_id = select(SourceChange.id).offset(CHANGE_BATCH_SIZE - 1).limit(1)
    return db.session.scalar(last_change_id) is not None


def try_acquire_writer_lock() -> bool:
    return bool(db.session.scalar(select(func.pg_try_advisory_xact_lock(WRITER_LOCK_KEY))))


def rebuild_rollups() -> None:
    """Recompute every rollup. Readers see the previous rows until the transaction commits."""
    db.session.execute(select(func.pg_advisory_xact_lock(WRITER_LOCK_KEY)))
    configure_planner()
    db.session.execute(delete(SourceChange))
    replace_rows(StudentRollup, true(), rollup_queries.select_student_rollups(true()))
    replace_assignment_totals(None)
    replace_risk_rollups(None)
    replace_rows(UsageRollup, true(), rollup_queries.select_usage_rollups(true()))


def apply_change_batch() -> None:
    """Recompute the rollups of the oldest changes. The caller must hold the writer lock."""
    configure_planner()
    record_ids = dequeue_changes()
    student_ids = set()
    if assignment_ids := find_stale_assignment_ids(record_ids):
        student_ids |= replace_performance_rollups(assignment_ids)
    if class_ids := record_ids[ChangeScope.CLASS]:
        student_ids |= find_student_ids(class_ids)
    if student_ids:
        replace_risk_rollups(student_ids)
    if event_ids := record_ids[ChangeScope.USAGE_EVENT]:
        replace_usage_days(event_ids)
    if school_ids := record_ids[ChangeScope.SCHOOL]:
        source = rollup_queries.select_usage_rollups(UsageEvent.school_id.in_(school_ids))
        replace_rows(UsageRollup, UsageRollup.school_id.in_(school_ids), source)


def dequeue_changes() -> dict[ChangeScope, set[UUID]]:
    oldest_ids = select(SourceChange.id).order_by(SourceChange.id).limit(CHANGE_BATCH_SIZE)
    changes = db.session.execute(
        delete(SourceChange)
        .where(SourceChange.id.in_(oldest_ids))
        .returning(SourceChange.scope, SourceChange.record_id)
    )
    record_ids = defaultdict(set)
    for scope, record_id in changes:
        record_ids[scope].add(record_id)
    return record_ids


def find_stale_assignment_ids(record_ids: dict[ChangeScope, set[UUID]]) -> set[UUID]:
    assessment_plan_ids = select(Activity.plan_id).where(
        Activity.assessment_id.in_(record_ids[ChangeScope.ASSESSMENT])
    )
    is_affected = or_(
        Assignment.plan_id.in_(assessment_plan_ids),
        Assignment.class_id.in_(record_ids[ChangeScope.CLASS]),
        Assignment.plan_id.in_(record_ids[ChangeScope.PLAN]),
    )
    affected_ids = db.session.scalars(select(Assignment.id).where(is_affected))
    return record_ids[ChangeScope.ASSIGNMENT].union(affected_ids)


def find_student_ids(class_ids: Set[UUID]) -> set[UUID]:
    """Return the current and former students of `class_ids`."""
    student_ids = select(Enrolment.student_id).where(Enrolment.class_id.in_(class_ids))
    return set(db.session.scalars(student_ids))


def replace_performance_rollups(assignment_ids: Set[UUID]) -> set[UUID]:
    """Replace the rollups of `assignment_ids`, and return the students whose rows changed."""
    student_ids = merge_student_rollups(
        match_ids(StudentRollup.assignment_id, assignment_ids),
        rollup_queries.select_student_rollups(match_ids(Assignment.id, assignment_ids)),
    )
    replace_assignment_totals(assignment_ids)
    return student_ids


def replace_assignment_totals(assignment_ids: Set[UUID] | None) -> None:
    """Replace the class-wide rollups of `assignment_ids`, or of all assignments if it is None."""
    is_selected = match_ids(Assignment.id, assignment_ids)
    for model, source in (
        (AssignmentRollup, rollup_queries.select_assignment_rollups(is_selected)),
        (AssessmentRollup, rollup_queries.select_assessment_rollups(is_selected)),
    ):
        replace_rows(model, match_ids(model.assignment_id, assignment_ids), source)


def replace_risk_rollups(student_ids: Set[UUID] | None) -> None:
    """Replace the rollups of `student_ids`, or of all students if it is None."""
    is_selected = match_ids(STUDENT_MARGINS.c.student_id, student_ids)
    for model, key in (
        (SchoolRiskRollup, ("school_id", "student_id")),
        (ClassRiskRollup, ("class_id", "school_id", "student_id")),
    ):
        source = select_risk_rollups(key, is_selected)
        replace_rows(model, match_ids(model.student_id, student_ids), source)


def match_ids(column: SQLColumnExpression[UUID], ids: Set[UUID] | None) -> ColumnElement[bool]:
    """Bind `ids` as one array: there can be more than a statement's 65,535 parameters."""
    return true() if ids is None else column == any_(literal(list(ids), ARRAY(Uuid)))


def replace_usage_days(event_ids: Set[UUID]) -> None:
    """Replace the rollups of each teacher and day that has one of `event_ids`."""
    event_key = (UsageEvent.membership_id, USAGE_EVENT_DAY)
    stale_keys = (
        select(*event_key)
        .join_from(UsageEvent, School)
        .where(UsageEvent.id.in_(event_ids))
        .correlate(None)
    )
    replace_rows(
        UsageRollup,
        tuple_(UsageRollup.teacher_id, UsageRollup.day).in_(stale_keys),
        rollup_queries.select_usage_rollups(tuple_(*event_key).in_(stale_keys)),
    )
