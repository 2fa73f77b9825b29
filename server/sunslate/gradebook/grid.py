"""A class's students against its assessments, from a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, or_, select

from sunslate.assessments.models import Assessment
from sunslate.assignments.access import build_start_timestamp
from sunslate.assignments.assessment_models import AssessmentOverride
from sunslate.assignments.assessment_windows import (
    CLASS_CLOSES_AT,
    CLASS_OPENS_AT,
    join_assigned_assessments,
)
from sunslate.assignments.models import NEWEST_FIRST, Assignment
from sunslate.classes.models import Class, Enrolment
from sunslate.extensions import db
from sunslate.gradebook.cells import AttemptRow, build_cell, calculate_average
from sunslate.gradebook.schemas import Gradebook, GradebookColumn, GradebookRow
from sunslate.percentages import calculate_percentage
from sunslate.plans.models import Activity, LessonPlan
from sunslate.schools.models import Membership
from sunslate.submissions.models import Submission, SubmissionStatus

Value = TypeVar("Value")
# Keyed by student id, then by assessment id. A class has at most one assignment of an assessment.
Grid = defaultdict[UUID, dict[UUID, Value]]


def build_gradebook(school_class: Class) -> Gradebook:
    columns = list_columns(school_class)
    attempts = group_attempts(school_class)
    overrides = find_overrides(school_class)
    rows = []
    for student, enrolled_at in list_all_students(school_class):
        is_enrolled = enrolled_at is not None
        student_attempts, student_overrides = attempts[student.id], overrides[student.id]
        if not is_enrolled and not student_attempts:
            continue
        cells = [
            build_cell(
                column,
                student_attempts.get(column.assessment_id, []),
                student_overrides.get(column.assessment_id),
                enrolled_at,
            )
            for column in columns
        ]
        rows.append(
            GradebookRow(
                student=student,
                is_enrolled=is_enrolled,
                average_percent=calculate_average(cells),
                cells=cells,
            )
        )
    return Gradebook(school_class=school_class, columns=columns, rows=rows)


def list_columns(school_class: Class) -> list[GradebookColumn]:
    """List the class's assessments, newest first. A removed one stays if it has attempts."""
    starts_at = build_start_timestamp(school_class.school)
    is_graded = Submission.status == SubmissionStatus.GRADED
    statement = select(
        Assignment.id.label("assignment_id"),
        Assessment.id.label("assessment_id"),
        LessonPlan.owner_id,
        Assessment.title,
        Assessment.time_limit_min,
        Assessment.attempts_allowed,
        func.coalesce(CLASS_OPENS_AT, starts_at).label("opens_at"),
        CLASS_CLOSES_AT.label("closes_at"),
        Activity.removed_at.is_not(None).label("is_removed"),
        count_submissions(is_graded, ~Submission.has_unseen_answers).label("releasable_count"),
        count_submissions(is_graded, Submission.has_unseen_answers).label("held_count"),
    )
    rows = db.session.execute(
        join_assigned_assessments(statement)
        .join(Assignment.plan)
        .where(Assignment.class_id == school_class.id)
        .where(or_(Activity.removed_at.is_(None), count_submissions() > 0))
        .order_by(*NEWEST_FIRST, Activity.order)
    )
    return [GradebookColumn.model_validate(row) for row in rows]


def count_submissions(*conditions: SQLColumnExpression[bool]) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(Submission.assignment_id == Assignment.id, Submission.assessment_id == Assessment.id)
        .where(*conditions)
        .scalar_subquery()
    )


def list_all_students(school_class: Class) -> Sequence[tuple[Membership, datetime | None]]:
    """List present and former students, with the start of their current enrolment if any."""
    enrolled_at = func.max(Enrolment.enrolled_at).filter(Enrolment.unenrolled_at.is_(None))
    return db.session.execute(
        select(Membership, enrolled_at)
        .join(Enrolment)
        .where(Enrolment.class_id == school_class.id)
        .group_by(Membership.id)
        .order_by(enrolled_at.is_(None), Membership.display_name, Membership.id)
    ).all()


def group_attempts(school_class: Class) -> Grid[list[AttemptRow]]:
    rows = db.session.execute(
        select(
            Submission.student_id,
            Submission.assessment_id,
            Submission.id,
            Submission.status,
            Submission.total_score,
            Submission.max_score,
            Submission.is_late,
            Submission.has_unseen_answers,
        )
        .join(Submission.assignment)
        .where(Assignment.class_id == school_class.id)
        .order_by(Submission.attempt)
    ).all()
    attempts: Grid[list[AttemptRow]] = defaultdict(dict)
    for student_id, assessment_id, submission_id, status, score, max_score, *flags in rows:
        attempt = AttemptRow(submission_id, status, calculate_percentage(score, max_score), *flags)
        attempts[student_id].setdefault(assessment_id, []).append(attempt)
    return attempts


def find_overrides(school_class: Class) -> Grid[AssessmentOverride]:
    overrides: Grid[AssessmentOverride] = defaultdict(dict)
    for override in db.session.scalars(
        select(AssessmentOverride).join(Assignment).where(Assignment.class_id == school_class.id)
    ):
        overrides[override.student_id][override.assessment_id] = override
    return overrides
