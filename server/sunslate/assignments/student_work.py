"""Assignments as one student sees them."""

from functools import cache

from sqlalchemy import Executable, Text, Uuid, and_, bindparam, case, func, select
from sqlalchemy.orm import contains_eager, defer, joinedload, selectinload

from sunslate.assessments.models import Assessment
from sunslate.assignments.access import is_assigned_to_student, was_activity_shown
from sunslate.assignments.assessment_models import AssessmentOverride, AssessmentWindow
from sunslate.assignments.assessment_windows import (
    IS_CLASS_WINDOW,
    STUDENT_CLOSES_AT,
    is_override_of,
)
from sunslate.assignments.completion import (
    IS_ACTIVITY_OPEN_AT_ENROLMENT,
    IS_ACTIVITY_REQUIRED_OF_ENROLMENT,
    IS_PROGRESS_OF_ENROLMENT,
    IS_REQUIRED_ACTIVITY,
    IS_REQUIRED_OF_ENROLMENT,
    is_progress_of,
)
from sunslate.assignments.models import NEWEST_FIRST, ActivityProgress, Assignment
from sunslate.assignments.schemas import (
    AssignmentProgress,
    AssignmentProgressPage,
    AssignmentSummary,
    DueActivity,
    DueActivityPage,
    StudentAssignment,
)
from sunslate.classes.models import Class, Enrolment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.plans.models import Activity
from sunslate.plans.snapshots import load_snapshots
from sunslate.schemas import PageQuery
from sunslate.schools.models import Membership


def list_due_activities(
    student: Membership, query: PageQuery, school_class: Class | None = None
) -> DueActivityPage:
    """List the incomplete home activities of `school_class`, or else of every active class.

    Assessments of either phase are listed until they close, whenever the student was enrolled.
    """
    is_open_assessment = and_(
        Activity.published_at.is_not(None),
        Activity.removed_at.is_(None),
        get_current_time() < STUDENT_CLOSES_AT,
    )
    is_required = and_(IS_REQUIRED_ACTIVITY, IS_REQUIRED_OF_ENROLMENT)
    statement = (
        select(Assignment, Activity, ActivityProgress.percent, STUDENT_CLOSES_AT)
        .join(Assignment.school_class)
        .join(Activity, Activity.plan_id == Assignment.plan_id)
        .outerjoin(Activity.assessment)
        .outerjoin(AssessmentWindow, IS_CLASS_WINDOW)
        .outerjoin(AssessmentOverride, is_override_of(student.id))
        .join(Enrolment, Enrolment.class_id == Assignment.class_id)
        .outerjoin(ActivityProgress, IS_PROGRESS_OF_ENROLMENT)
        .where(
            Enrolment.student_id == student.id,
            Enrolment.unenrolled_at.is_(None),
            is_assigned_to_student(student),
            Class.id == school_class.id if school_class else Class.archived_at.is_(None),
            case((Assessment.id.is_(None), is_required), else_=is_open_assessment),
            ActivityProgress.completed_at.is_(None),
        )
        .options(
            contains_eager(Assignment.school_class),
            joinedload(Assignment.plan),
            defer(Activity.body),
        )
        .order_by(STUDENT_CLOSES_AT, Assignment.id, Activity.order)
    )
    rows, next_offset = query.split_rows(db.session.execute(query.limit_statement(statement)).all())
    items = [
        DueActivity(
            assignment=assignment,
            school_class=assignment.school_class,
            activity=activity,
            percent=percent or 0,
            due_at=due_at,
        )
        for assignment, activity, percent, due_at in rows
    ]
    return DueActivityPage(items=items, next_offset=next_offset)


def list_class_assignments(
    student: Membership, school_class: Class, query: PageQuery
) -> AssignmentProgressPage:
    statement = (
        select(Assignment, func.count(ActivityProgress.completed_at), func.count(Activity.id))
        .outerjoin(Enrolment, and_(IS_REQUIRED_OF_ENROLMENT, Enrolment.student_id == student.id))
        .outerjoin(
            Activity,
            and_(IS_REQUIRED_ACTIVITY, Enrolment.id.is_not(None), IS_ACTIVITY_OPEN_AT_ENROLMENT),
        )
        .outerjoin(ActivityProgress, IS_PROGRESS_OF_ENROLMENT)
        .where(Assignment.class_id == school_class.id, is_assigned_to_student(student))
        .options(selectinload(Assignment.plan))
        .group_by(Assignment.id)
        .order_by(*NEWEST_FIRST)
    )
    rows, next_offset = query.split_rows(db.session.execute(query.limit_statement(statement)).all())
    items = [
        AssignmentProgress(
            assignment=assignment, completed_count=completed_count, required_count=required_count
        )
        for assignment, completed_count, required_count in rows
    ]
    return AssignmentProgressPage(items=items, next_offset=next_offset)


@cache
def select_student_activities() -> Executable:
    """Build the statement only once, since a whole school opens an exam's assignment together."""
    student_id = bindparam("student_id", type_=Uuid)
    is_exempt = and_(IS_REQUIRED_ACTIVITY, Enrolment.id.is_(None))
    return (
        select(Activity, ActivityProgress, is_exempt.label("is_exempt"))
        .join_from(Assignment, Activity, was_activity_shown(bindparam("timezone", type_=Text)))
        .outerjoin(
            Enrolment, and_(IS_ACTIVITY_REQUIRED_OF_ENROLMENT, Enrolment.student_id == student_id)
        )
        .outerjoin(ActivityProgress, is_progress_of(student_id))
        .where(Assignment.id == bindparam("assignment_id"))
        .order_by(Activity.order)
    )


def build_student_assignment(student: Membership, assignment: Assignment) -> StudentAssignment:
    parameters = {
        "assignment_id": assignment.id,
        "student_id": student.id,
        "timezone": student.require_school().timezone,
    }
    rows = db.session.execute(select_student_activities(), parameters).all()
    activities = [row.Activity for row in rows]
    load_snapshots(activities)
    return StudentAssignment(
        **dict(AssignmentSummary.model_validate(assignment)),
        school_class=assignment.school_class,
        objectives=assignment.plan.objectives,
        activities=[activity for activity in activities if activity.removed_at is None],
        exempt_activity_ids=[row.Activity.id for row in rows if row.is_exempt],
        removed_activities=[activity for activity in activities if activity.removed_at],
        progress=[row.ActivityProgress for row in rows if row.ActivityProgress],
    )
