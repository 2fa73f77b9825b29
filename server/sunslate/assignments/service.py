from collections.abc import Sequence

from blinker import Signal
from sqlalchemy import select
from sqlalchemy.orm import defer

from sunslate.assignments.assessment_windows import apply_class_windows, require_open_windows
from sunslate.assignments.models import Assignment
from sunslate.assignments.schemas import (
    AssignablePlanPage,
    AssignablePlanQuery,
    AssignmentCreation,
    AssignmentDates,
)
from sunslate.classes.access import get_taught_class, is_class_teacher, require_active_class
from sunslate.classes.models import Class
from sunslate.clock import convert_to_local_date
from sunslate.errors import ConflictError, InvalidInputError
from sunslate.extensions import db
from sunslate.plans.access import is_plan_owner, lock_own_plan
from sunslate.plans.models import LessonPlan, PlanStatus
from sunslate.schools.models import Membership

assignment_dates_changed = Signal("Sent with the assignment, inside its transaction.")


def assign_plan(teacher: Membership, creation: AssignmentCreation) -> list[Assignment]:
    plan = lock_own_plan(teacher, creation.plan_id)
    classes = [
        get_taught_class(teacher, class_id) for class_id in dict.fromkeys(creation.class_ids)
    ]
    require_assignable(plan, classes)
    require_ordered_dates(creation, teacher.require_school().timezone)
    assignments = [
        Assignment(
            plan=plan,
            school_class=school_class,
            start_date=creation.start_date,
            due_at=creation.due_at,
        )
        for school_class in classes
    ]
    db.session.add_all(assignments)
    db.session.flush()
    for assignment in assignments:
        apply_class_windows(assignment, creation.assessment_windows)
    return assignments


def change_dates(assignment: Assignment, dates: AssignmentDates) -> None:
    require_active_class(assignment.school_class)
    require_ordered_dates(dates, assignment.school_class.school.timezone)
    is_postponed = dates.start_date > assignment.start_date
    assignment.start_date = dates.start_date
    assignment.due_at = dates.due_at
    if is_postponed:
        require_open_windows(assignment, assignment.starts_at)
    if not assignment.has_started:
        assignment.announced_at = None
    assignment_dates_changed.send(assignment)


def list_plan_assignments(teacher: Membership, plan: LessonPlan) -> Sequence[Assignment]:
    return db.session.scalars(
        select(Assignment)
        .where(Assignment.plan_id == plan.id, is_class_teacher(teacher, Assignment.class_id))
        .order_by(Assignment.created_at)
    ).all()


def list_assignable_plans(
    teacher: Membership, school_class: Class, query: AssignablePlanQuery
) -> AssignablePlanPage:
    """List the teacher's published plans that the class lacks, its own subject and grade first."""
    assigned_plan_ids = select(Assignment.plan_id).where(Assignment.class_id == school_class.id)
    statement = (
        select(LessonPlan)
        .where(
            is_plan_owner(teacher),
            LessonPlan.status == PlanStatus.PUBLISHED,
            LessonPlan.id.not_in(assigned_plan_ids),
            LessonPlan.title.icontains(query.search, autoescape=True),
        )
        .options(defer(LessonPlan.objectives))
        .order_by(
            LessonPlan.subject != school_class.subject,
            LessonPlan.grade != school_class.grade,
            LessonPlan.updated_at.desc(),
            LessonPlan.id,
        )
    )
    plans, next_offset = query.split_rows(
        db.session.scalars(query.limit_statement(statement)).all()
    )
    return AssignablePlanPage(items=plans, next_offset=next_offset)


def require_assignable(plan: LessonPlan, classes: list[Class]) -> None:
    if plan.status is not PlanStatus.PUBLISHED:
        raise ConflictError("plan_not_published", f"Plan {plan.id} has status {plan.status}")
    assigned_class_ids = set(
        db.session.scalars(select(Assignment.class_id).where(Assignment.plan_id == plan.id))
    )
    for school_class in classes:
        require_active_class(school_class)
        if school_class.id in assigned_class_ids:
            raise ConflictError(
                "already_assigned", f"Plan {plan.id} is already assigned to {school_class.id}"
            )


def require_ordered_dates(dates: AssignmentDates, timezone: str) -> None:
    if convert_to_local_date(dates.due_at, timezone) < dates.start_date:
        raise InvalidInputError(
            "due_before_start",
            f"dueAt {dates.due_at} is before startDate {dates.start_date} in {timezone}",
        )
