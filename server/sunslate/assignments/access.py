from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, and_, cast, false, func, or_, select
from sqlalchemy.orm import contains_eager

from sunslate.assignments.models import Assignment
from sunslate.classes.access import get_class, is_class_student, is_class_teacher
from sunslate.classes.models import Class, Enrolment
from sunslate.clock import get_current_date
from sunslate.errors import NotFoundError
from sunslate.extensions import db
from sunslate.plans.models import Activity
from sunslate.schools.access import is_school_in_scope, load_authorised_record
from sunslate.schools.models import Membership, Role, School


def build_start_timestamp(school: School) -> ColumnElement[datetime]:
    """Return the midnight at which an assignment starts in the time zone of `school`."""
    return func.timezone(school.timezone, cast(Assignment.start_date, DateTime))


def has_assignment_started(school: School) -> ColumnElement[bool]:
    return Assignment.start_date <= get_current_date(school.timezone)


def is_assigned_to_student(membership: Membership) -> ColumnElement[bool]:
    if membership.role is not Role.STUDENT:
        return false()
    return and_(
        is_class_student(membership, Assignment.class_id),
        has_assignment_started(membership.require_school()),
    )


def was_activity_shown(timezone: str | ColumnElement[str]) -> ColumnElement[bool]:
    """Join an assignment to its published activities, including those removed after it began."""
    return and_(
        Activity.plan_id == Assignment.plan_id,
        Activity.published_at.is_not(None),
        or_(
            Activity.removed_at.is_(None),
            and_(
                Activity.removed_at >= Assignment.created_at,
                func.timezone(timezone, Activity.removed_at) >= Assignment.start_date,
            ),
        ),
    )


def get_assignment(
    membership: Membership, assignment_id: UUID, is_allowed: ColumnElement[bool]
) -> Assignment:
    return load_authorised_record(
        select(Assignment)
        .join(Assignment.school_class)
        .options(contains_eager(Assignment.school_class))
        .where(Assignment.id == assignment_id),
        is_in_scope=is_school_in_scope(membership, Class.school_id),
        is_allowed=is_allowed,
    )


def get_student_assignment(membership: Membership, assignment_id: UUID) -> Assignment:
    return get_assignment(membership, assignment_id, is_assigned_to_student(membership))


def get_taught_assignment(membership: Membership, assignment_id: UUID) -> Assignment:
    is_taught = is_class_teacher(membership, Assignment.class_id)
    return get_assignment(membership, assignment_id, is_taught)


def get_attended_class(membership: Membership, class_id: UUID) -> Class:
    return get_class(membership, class_id, is_class_student(membership, Class.id))


def get_enrolled_student(school_class: Class, student_id: UUID) -> Membership:
    student = db.session.scalar(
        select(Membership)
        .join(Enrolment)
        .where(
            Membership.id == student_id,
            Enrolment.class_id == school_class.id,
            Enrolment.unenrolled_at.is_(None),
        )
    )
    if student is None:
        raise NotFoundError("Student not found")
    return student


def get_published_activity(assignment: Assignment, activity_id: UUID) -> Activity:
    """Return the activity even if it was removed: progress made offline can arrive after that."""
    activity = db.session.get(Activity, activity_id)
    if activity is None or activity.plan_id != assignment.plan_id or not activity.is_published:
        raise NotFoundError("Activity not found")
    return activity
