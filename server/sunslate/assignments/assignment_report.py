"""Who has and has not done each home activity of an assignment."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import defer

from sunslate.assignments.completion import (
    IS_ACTIVITY_REQUIRED_OF_ENROLMENT,
    IS_PROGRESS_OF_ENROLMENT,
    IS_REQUIRED_ACTIVITY,
    IS_REQUIRED_OF_ENROLMENT,
    calculate_completion,
)
from sunslate.assignments.models import ActivityProgress, Assignment
from sunslate.assignments.schemas import AssignmentReport, StudentProgress
from sunslate.classes.models import Enrolment
from sunslate.extensions import db
from sunslate.plans.models import Activity
from sunslate.schools.models import Membership


def build_assignment_report(assignment: Assignment) -> AssignmentReport:
    is_this_assignment = Assignment.id == assignment.id
    activities = db.session.scalars(
        select(Activity)
        .join(Assignment, IS_REQUIRED_ACTIVITY)
        .where(is_this_assignment)
        .options(defer(Activity.body))
        .order_by(Activity.order)
    ).all()
    students = db.session.scalars(
        select(Membership)
        .join(Enrolment)
        .join(Assignment, IS_REQUIRED_OF_ENROLMENT)
        .where(is_this_assignment)
        .order_by(Membership.display_name, Membership.id)
    )
    overall = calculate_completion(Assignment.id, is_this_assignment)
    by_student = calculate_completion(Enrolment.student_id, is_this_assignment)
    percentages = load_activity_percentages(assignment)
    return AssignmentReport(
        assignment=assignment,
        school_class=assignment.school_class,
        completion_percent=overall.get(assignment.id),
        activities=activities,
        students=[
            StudentProgress(
                student=student,
                completion_percent=by_student.get(student.id),
                percent_by_activity=percentages[student.id],
            )
            for student in students
        ],
    )


def load_activity_percentages(assignment: Assignment) -> defaultdict[UUID, dict[UUID, int]]:
    """Return the progress of each required activity, by student id and then by activity id."""
    rows = db.session.execute(
        select(Enrolment.student_id, Activity.id, func.coalesce(ActivityProgress.percent, 0))
        .select_from(Assignment)
        .join(Activity, IS_REQUIRED_ACTIVITY)
        .join(Enrolment, IS_ACTIVITY_REQUIRED_OF_ENROLMENT)
        .outerjoin(ActivityProgress, IS_PROGRESS_OF_ENROLMENT)
        .where(Assignment.id == assignment.id)
    )
    percentages: defaultdict[UUID, dict[UUID, int]] = defaultdict(dict)
    for student_id, activity_id, percent in rows:
        percentages[student_id][activity_id] = percent
    return percentages
