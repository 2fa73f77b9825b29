"""A class's students against its assessments, from a fixed number of queries."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, or_, select

from sunslate.assessments.models import Assessment
from sunslate.assignments.access import build_start_timestamp
from sunslate.assignments.assessment_windows import (
    CLASS_CLOSES_AT,
    CLASS_OPENS_AT,
    join_assigned_assessments,
)
from sunslate.assignments.models import NEWEST_FIRST, Assignment
from sunslate.classes.models import Class, Enrolment
from sunslate.extensions import db
from sunslate.gradebook.cells import (
    CellKey,
    calculate_average,
    get_empty_state,
    load_attempted_cells,
    load_overrides,
)
from sunslate.gradebook.schemas import Gradebook, GradebookCell, GradebookColumn, GradebookRow
from sunslate.plans.models import Activity, LessonPlan
from sunslate.schools.models import Membership
from sunslate.submissions.models import Submission, SubmissionStatus


def build_gradebook(school_class: Class) -> Gradebook:
    columns = list_columns(school_class)
    return Gradebook(
        school_class=school_class, columns=columns, rows=list_rows(school_class, columns)
    )


def list_rows(school_class: Class, columns: Sequence[GradebookColumn]) -> list[GradebookRow]:
    """List the current students, then the former ones who have an attempt."""
    columns_by_id = {str(column.assessment_id): column for column in columns}
    attempted_cells = load_attempted_cells(school_class)
    overrides = load_overrides(school_class)

    def build_cell(
        key: CellKey, column: GradebookColumn, enrolled_at: datetime | None
    ) -> GradebookCell:
        override = overrides.get(key)
        cell = attempted_cells.get(key) or GradebookCell(
            get_empty_state(column, override, enrolled_at)
        )
        cell.override = override
        return cell

    rows = []
    for student, enrolled_at in list_all_students(school_class):
        student_id = str(student.id)
        cells = [
            build_cell((student_id, assessment_id), column, enrolled_at)
            for assessment_id, column in columns_by_id.items()
        ]
        if enrolled_at or any(cell.submission_id for cell in cells):
            rows.append(
                GradebookRow(
                    student=student,
                    is_enrolled=enrolled_at is not None,
                    average_percent=calculate_average(cells),
                    cells=cells,
                )
            )
    return rows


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
