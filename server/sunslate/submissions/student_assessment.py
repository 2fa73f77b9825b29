"""Loads and authorises an assessment with one student's rules, in one query."""

from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, bindparam, func, or_, select, true

from sunslate.assessments.models import Assessment, Question
from sunslate.assignments.access import get_student_assignment
from sunslate.assignments.assessment_models import AssessmentOverride
from sunslate.assignments.assessment_windows import (
    CLASS_OPENS_AT,
    STUDENT_CLOSES_AT,
    STUDENT_TIME_LIMIT_MIN,
    is_override_of,
    join_assigned_assessments,
)
from sunslate.assignments.models import Assignment
from sunslate.classes.models import Class, Enrolment
from sunslate.clock import get_current_date
from sunslate.errors import NotFoundError
from sunslate.extensions import db
from sunslate.plans.models import Activity
from sunslate.schools.models import Membership, Role
from sunslate.submissions.models import AttemptKey
from sunslate.submissions.schemas import AttemptRules


@dataclass(frozen=True)
class StudentAssessment:
    key: AttemptKey
    assessment: Assessment
    school_class: Class
    rules: AttemptRules
    question_count: int
    max_score: Decimal


@cache
def select_student_assessment() -> Executable:
    extra_attempts = func.coalesce(AssessmentOverride.extra_attempts, 0)
    is_withdrawn = or_(Activity.removed_at.is_not(None), Class.archived_at.is_not(None))
    question_totals = (
        select(
            func.count().label("question_count"),
            func.coalesce(func.sum(Question.points), 0).label("max_score"),
        )
        .where(Question.assessment_id == Assessment.id)
        .lateral()
    )
    columns = select(
        Assessment,
        Class,
        CLASS_OPENS_AT.label("opens_at"),
        STUDENT_CLOSES_AT.label("closes_at"),
        STUDENT_TIME_LIMIT_MIN.label("time_limit_min"),
        (Assessment.attempts_allowed + extra_attempts).label("attempts_allowed"),
        is_withdrawn.label("is_withdrawn"),
        question_totals,
    )
    return (
        join_assigned_assessments(columns)
        .join(question_totals, true())
        .join(Assignment.school_class)
        .join(Enrolment, Enrolment.class_id == Assignment.class_id)
        .outerjoin(AssessmentOverride, is_override_of(Enrolment.student_id))
        .where(
            Assignment.id == bindparam("assignment_id"),
            Assignment.start_date <= bindparam("today"),
            Assessment.id == bindparam("assessment_id"),
            Enrolment.student_id == bindparam("student_id"),
            Enrolment.unenrolled_at.is_(None),
        )
    )


def get_student_assessment(
    student: Membership, assignment_id: UUID, assessment_id: UUID
) -> StudentAssessment:
    key = AttemptKey(
        student_id=student.id, assignment_id=assignment_id, assessment_id=assessment_id
    )
    if student.role is Role.STUDENT:
        today = get_current_date(student.require_school().timezone)
        statement = select_student_assessment()
        if row := db.session.execute(statement, {**key, "today": today}).one_or_none():
            rules = AttemptRules.model_validate(row)
            return StudentAssessment(
                key, row.Assessment, row.Class, rules, row.question_count, row.max_score
            )
    # This raises the 403 or 404 if the assignment is the reason.
    get_student_assignment(student, assignment_id)
    raise NotFoundError("Assessment not found")
