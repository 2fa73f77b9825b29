"""Returns results to students."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, selectinload

from sunslate.assignments.models import Assignment
from sunslate.classes.models import Class
from sunslate.clock import get_current_time
from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.gradebook.review import record_grading, require_reviewed_version
from sunslate.gradebook.schemas import BulkReleaseOutcome
from sunslate.notifications.models import NotificationKind
from sunslate.schools.models import Membership
from sunslate.submissions.models import Submission, SubmissionStatus
from sunslate.submissions.results import notify_students


def release_result(teacher: Membership, submission: Submission, version: int) -> None:
    require_reviewed_version(submission, version)
    if submission.status is SubmissionStatus.SUBMITTED:
        raise ConflictError(
            "submission_not_graded", f"Submission {submission.id} has an answer without points"
        )
    submission.has_unseen_answers = False
    if submission.status is SubmissionStatus.GRADED:
        release_submissions(teacher, [submission])


def release_class_results(
    teacher: Membership, school_class: Class, assessment_ids: Sequence[UUID]
) -> BulkReleaseOutcome:
    """Release the graded submissions, except those with late answers that no teacher has opened."""
    graded = db.session.scalars(
        select(Submission)
        .join(Submission.assignment)
        .where(
            Assignment.class_id == school_class.id,
            Submission.assessment_id.in_(assessment_ids),
            Submission.status == SubmissionStatus.GRADED,
        )
        .options(contains_eager(Submission.assignment), selectinload(Submission.assessment))
        .order_by(Submission.id)
        .with_for_update(of=Submission)
    ).all()
    releasable = [submission for submission in graded if not submission.has_unseen_answers]
    release_submissions(teacher, releasable)
    return BulkReleaseOutcome(
        released_count=len(releasable), skipped_count=len(graded) - len(releasable)
    )


def release_submissions(teacher: Membership, submissions: Sequence[Submission]) -> None:
    for submission in submissions:
        submission.status = SubmissionStatus.RELEASED
        submission.released_at = get_current_time()
        if submission.graded_at is None:
            record_grading(teacher, submission)
    notify_students(NotificationKind.RESULT_RELEASED, submissions)
