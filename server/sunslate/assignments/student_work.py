"""Assignments as one student sees them."""

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, defer, joinedload

from sunslate.assignments.access import is_assigned_to_student
from sunslate.assignments.completion import (
    IS_PROGRESS_OF_ENROLMENT,
    IS_REQUIRED_ACTIVITY,
    IS_REQUIRED_OF_ENROLMENT,
)
from sunslate.assignments.models import ActivityProgress, Assignment
from sunslate.assignments.schemas import (
    AssignmentSummary,
    DueActivity,
    DueActivityPage,
    StudentAssignment,
)
from sunslate.classes.models import Class, Enrolment
from sunslate.extensions import db
from sunslate.plans.models import Activity
from sunslate.schemas import PageQuery
from sunslate.schools.models import Membership


def list_due_activities(student: Membership, query: PageQuery) -> DueActivityPage:
    """List the student's incomplete home activities, earliest due date first."""
    statement = (
        select(Assignment, Activity, ActivityProgress.percent)
        .join(Assignment.school_class)
        .join(Activity, IS_REQUIRED_ACTIVITY)
        .join(Enrolment, IS_REQUIRED_OF_ENROLMENT)
        .outerjoin(ActivityProgress, IS_PROGRESS_OF_ENROLMENT)
        .where(
            is_assigned_to_student(student),
            Enrolment.student_id == student.id,
            Class.archived_at.is_(None),
            ActivityProgress.completed_at.is_(None),
        )
        .options(
            contains_eager(Assignment.school_class),
            joinedload(Assignment.plan),
            defer(Activity.body),
        )
        .order_by(Assignment.due_at, Assignment.id, Activity.order)
    )
    rows, next_offset = query.split_rows(db.session.execute(query.limit_statement(statement)).all())
    items = [
        DueActivity(
            assignment=assignment,
            school_class=assignment.school_class,
            activity=activity,
            percent=percent or 0,
        )
        for assignment, activity, percent in rows
    ]
    return DueActivityPage(items=items, next_offset=next_offset)


def build_student_assignment(student: Membership, assignment: Assignment) -> StudentAssignment:
    progress = db.session.scalars(
        select(ActivityProgress).where(
            ActivityProgress.assignment_id == assignment.id,
            ActivityProgress.student_id == student.id,
        )
    ).all()
    return StudentAssignment(
        **dict(AssignmentSummary.model_validate(assignment)),
        school_class=assignment.school_class,
        objectives=assignment.plan.objectives,
        activities=[activity for activity in assignment.plan.activities if activity.is_published],
        progress=progress,
    )
