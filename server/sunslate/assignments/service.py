from datetime import date, datetime

from sqlalchemy import select

from sunslate.assignments.models import Assignment
from sunslate.assignments.schemas import AssignmentCreation
from sunslate.classes.access import get_taught_class
from sunslate.classes.models import Class
from sunslate.clock import convert_to_local_date
from sunslate.errors import ConflictError, InvalidInputError
from sunslate.extensions import db
from sunslate.plans.access import lock_own_plan
from sunslate.plans.models import LessonPlan, PlanStatus
from sunslate.schools.models import Membership


def assign_plan(teacher: Membership, creation: AssignmentCreation) -> list[Assignment]:
    plan = lock_own_plan(teacher, creation.plan_id)
    classes = [
        get_taught_class(teacher, class_id) for class_id in dict.fromkeys(creation.class_ids)
    ]
    require_assignable(plan, classes)
    require_ordered_dates(creation.start_date, creation.due_at, teacher.require_school().timezone)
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
    return assignments


def require_assignable(plan: LessonPlan, classes: list[Class]) -> None:
    if plan.status is not PlanStatus.PUBLISHED:
        raise ConflictError("plan_not_published", f"Plan {plan.id} has status {plan.status}")
    assigned_class_ids = set(
        db.session.scalars(select(Assignment.class_id).where(Assignment.plan_id == plan.id))
    )
    for school_class in classes:
        if school_class.archived_at is not None:
            raise ConflictError("class_archived", f"Class {school_class.id} is archived")
        if school_class.id in assigned_class_ids:
            raise ConflictError(
                "already_assigned", f"Plan {plan.id} is already assigned to {school_class.id}"
            )


def require_ordered_dates(start_date: date, due_at: datetime, timezone: str) -> None:
    if convert_to_local_date(due_at, timezone) < start_date:
        raise InvalidInputError(
            "due_before_start", f"dueAt {due_at} is before startDate {start_date} in {timezone}"
        )
