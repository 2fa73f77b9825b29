"""When students may see an assessment's answer key."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, union_all

from sunslate.assessments.models import Assessment
from sunslate.assignments.assessment_models import AssessmentOverride
from sunslate.assignments.assessment_windows import CLASS_CLOSES_AT, join_assigned_assessments
from sunslate.assignments.models import Assignment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.submissions.models import GRACE_PERIOD, Submission, SubmissionStatus


def calculate_reveal_times(assessments: Sequence[Assessment]) -> dict[UUID, datetime]:
    """Return, for those that show answers, when no student of any class can answer any more."""
    ids = [assessment.id for assessment in assessments if assessment.show_answers]
    if not ids:
        return {}
    class_deadlines = select(Assessment.id, func.greatest(Assignment.due_at, CLASS_CLOSES_AT))
    deadlines = union_all(
        join_assigned_assessments(class_deadlines).where(Assessment.id.in_(ids)),
        select(AssessmentOverride.assessment_id, AssessmentOverride.closes_at).where(
            AssessmentOverride.assessment_id.in_(ids)
        ),
        select(Submission.assessment_id, Submission.deadline_at).where(
            Submission.assessment_id.in_(ids), Submission.status == SubmissionStatus.IN_PROGRESS
        ),
    ).subquery()
    assessment_id, deadline = deadlines.columns
    rows = db.session.execute(select(assessment_id, func.max(deadline)).group_by(assessment_id))
    return {key: last_deadline + GRACE_PERIOD for key, last_deadline in rows}


def record_reveal(assessment: Assessment, reveal_time: datetime) -> None:
    """Remember the reveal, which a later assignment or extension would otherwise hide again."""
    assessment.answers_revealed_at = reveal_time


def find_last_reveal_times(assessments: Sequence[Assessment]) -> dict[UUID, datetime | None]:
    """Return when each answer key last became visible to any student, or None if it never did."""
    last_times = {assessment.id: assessment.answers_revealed_at for assessment in assessments}
    reveal_times = calculate_reveal_times(assessments)
    if due_ids := [key for key, time in reveal_times.items() if time <= get_current_time()]:
        released_ids = db.session.scalars(
            select(Submission.assessment_id)
            .where(Submission.assessment_id.in_(due_ids))
            .where(Submission.status == SubmissionStatus.RELEASED)
            .distinct()
        )
        last_times.update({key: reveal_times[key] for key in released_ids})
    return last_times
