"""Classes with their completion, for the home screens and Class detail."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import joinedload, selectinload

from sunslate.assignments.access import has_assignment_started
from sunslate.assignments.completion import calculate_completion
from sunslate.assignments.models import NEWEST_FIRST, Assignment
from sunslate.assignments.schemas import (
    AssignmentCompletion,
    ClassCompletion,
    ClassOverview,
    StudentCompletion,
)
from sunslate.classes.access import is_class_member
from sunslate.classes.models import Class, Enrolment
from sunslate.classes.queries import CLASS_ORDER, count_students, list_students
from sunslate.extensions import db
from sunslate.schools.models import Membership, Role


def list_class_overviews(membership: Membership) -> list[ClassOverview]:
    classes = db.session.scalars(
        select(Class)
        .where(is_class_member(membership, Class.id), Class.archived_at.is_(None))
        .options(selectinload(Class.teachers), selectinload(Class.timetable))
        .order_by(*CLASS_ORDER)
    ).all()
    class_ids = [school_class.id for school_class in classes]
    student_counts = count_students(class_ids)
    current_assignments = find_current_assignments(membership, class_ids)
    return [
        ClassOverview(
            school_class=school_class,
            teachers=school_class.teachers,
            timetable=school_class.timetable,
            student_count=student_counts.get(school_class.id, 0),
            current=current_assignments.get(school_class.id),
        )
        for school_class in classes
    ]


def find_current_assignments(
    membership: Membership, class_ids: Sequence[UUID]
) -> dict[UUID, AssignmentCompletion]:
    """Return the most recently started assignment of each class, keyed by class id."""
    assignments = db.session.scalars(
        select(Assignment)
        .where(Assignment.class_id.in_(class_ids))
        .where(has_assignment_started(membership.require_school()))
        .options(joinedload(Assignment.plan))
        .ext(distinct_on(Assignment.class_id))
        .order_by(Assignment.class_id, *NEWEST_FIRST)
    ).all()
    condition = Assignment.id.in_([assignment.id for assignment in assignments])
    percentages = (
        calculate_completion(Assignment.id, condition, Enrolment.student_id == membership.id)
        if membership.role is Role.STUDENT
        else calculate_completion(Assignment.id, condition)
    )
    return {
        assignment.class_id: AssignmentCompletion(
            assignment=assignment, completion_percent=percentages.get(assignment.id)
        )
        for assignment in assignments
    }


def build_class_completion(school_class: Class) -> ClassCompletion:
    assignments = db.session.scalars(
        select(Assignment)
        .where(Assignment.class_id == school_class.id)
        .options(joinedload(Assignment.plan))
        .order_by(*NEWEST_FIRST)
    )
    conditions = (
        Assignment.class_id == school_class.id,
        has_assignment_started(school_class.school),
    )
    by_class = calculate_completion(Assignment.class_id, *conditions)
    by_assignment = calculate_completion(Assignment.id, *conditions)
    by_student = calculate_completion(Enrolment.student_id, *conditions)
    return ClassCompletion(
        school_class=school_class,
        completion_percent=by_class.get(school_class.id),
        assignments=[
            AssignmentCompletion(
                assignment=assignment, completion_percent=by_assignment.get(assignment.id)
            )
            for assignment in assignments
        ],
        students=[
            StudentCompletion(student=student, completion_percent=by_student.get(student.id))
            for student in list_students(school_class.id)
        ],
    )
