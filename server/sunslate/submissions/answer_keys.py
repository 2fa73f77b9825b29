"""When students may see an assessment's answer key."""

from datetime import datetime

from sqlalchemy import exists, func, select, union_all

from sunslate.assessments.models import Assessment
from sunslate.assignments.assessment_models import AssessmentOverride
from sunslate.assignments.assessment_windows import CLASS_CLOSES_AT, join_assigned_assessments
from sunslate.assignments.models import Assignment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.submissions.models import GRACE_PERIOD, Submission, SubmissionStatus


def calculate_reveal_time(assessment: Assessment) -> datetime | None:
    """Return when the last student of any class can no longer answer, or None for never."""
    if not assessment.show_answers:
        return None
    class_deadlines = select(func.greatest(Assignment.due_at, CLASS_CLOSES_AT).label("deadline"))
    deadlines = union_all(
        join_assigned_assessments(class_deadlines).where(Assessment.id == assessment.id),
        select(AssessmentOverride.closes_at).where(
            AssessmentOverride.assessment_id == assessment.id
        ),
        select(Submission.deadline_at).where(
            Submission.assessment_id == assessment.id,
            Submission.status == SubmissionStatus.IN_PROGRESS,
        ),
    ).subquery()
    last_deadline: datetime | None = db.session.scalar(select(func.max(deadlines.c.deadline)))
    return last_deadline + GRACE_PERIOD if last_deadline else None


def record_reveal(assessment: Assessment, reveal_time: datetime) -> None:
    """Remember the reveal, which a later assignment or extension would otherwise hide again."""
    assessment.answers_revealed_at = reveal_time


def find_last_reveal_time(assessment: Assessment) -> datetime | None:
    """Return when the answer key last became visible to any student, or None if it never did."""
    reveal_time = calculate_reveal_time(assessment)
    if reveal_time and reveal_time <= get_current_time() and has_released_result(assessment):
        return reveal_time
    return assessment.answers_revealed_at


def has_released_result(assessment: Assessment) -> bool:
    is_released = exists().where(
        Submission.assessment_id == assessment.id, Submission.status == SubmissionStatus.RELEASED
    )
    return db.session.scalars(select(is_released)).one()
