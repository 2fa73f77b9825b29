"""Ends attempts, at the student's Submit or at their deadline."""

from collections.abc import Sequence
from functools import cache

from sqlalchemy import ColumnElement, Executable, and_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from sunslate.assessments.models import Assessment
from sunslate.assignments.models import ActivityProgress, Assignment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.submissions.first_scoring import score_new_submissions
from sunslate.submissions.models import Submission, SubmissionStatus
from sunslate.usage.models import UsageEventKind
from sunslate.usage.service import record_usage_event


def end_attempts(submissions: Sequence[Submission]) -> None:
    """Submit and score `submissions`, which are locked and in progress."""
    # Otherwise each relationship that scoring loads would first write the submission.
    with db.session.no_autoflush:
        for submission in submissions:
            submission.submitted_at = min(get_current_time(), submission.deadline_at)
            submission.status = SubmissionStatus.SUBMITTED
        score_new_submissions(submissions)
    complete_activities(submissions)


def end_attempt_if_expired(submission: Submission) -> None:
    """Apply the deadline to the locked `submission` without waiting for the scheduler."""
    if submission.is_in_progress and submission.deadline_at <= get_current_time():
        end_attempts([submission])


def end_expired_attempts(batch_size: int) -> int:
    """End up to `batch_size` expired attempts that no request has locked. Return their count."""
    submissions = db.session.scalars(
        select(Submission)
        .where(is_attempt_expired())
        .options(
            selectinload(Submission.assessment).selectinload(Assessment.questions),
            selectinload(Submission.student),
            selectinload(Submission.assignment).joinedload(Assignment.school_class),
        )
        .order_by(Submission.id)
        .with_for_update(of=Submission, skip_locked=True)
        .limit(batch_size)
    ).all()
    if submissions:
        end_attempts(submissions)
    return len(submissions)


def is_attempt_expired() -> ColumnElement[bool]:
    return and_(
        Submission.status == SubmissionStatus.IN_PROGRESS,
        Submission.deadline_at <= get_current_time(),
    )


@cache
def build_progress_insert() -> Executable:
    key = ActivityProgress.assignment_id, ActivityProgress.student_id, ActivityProgress.activity_id
    return insert(ActivityProgress).on_conflict_do_nothing(index_elements=key).returning(*key)


def complete_activities(submissions: Sequence[Submission]) -> None:
    """Complete the activity of each of `submissions`, unless an earlier attempt has done so."""
    rows = [
        {
            "assignment_id": submission.assignment_id,
            "student_id": submission.student_id,
            "activity_id": submission.assessment_id,
            "percent": 100,
            "completed_at": submission.submitted_at,
        }
        for submission in submissions
    ]
    inserted_keys = set(db.session.connection().execute(build_progress_insert(), rows))
    for submission in submissions:
        key = submission.assignment_id, submission.student_id, submission.assessment_id
        if key in inserted_keys:
            record_usage_event(
                submission.student,
                UsageEventKind.ACTIVITY_COMPLETED,
                grade=submission.school_class.grade,
                subject=submission.school_class.subject,
            )
