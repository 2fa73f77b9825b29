from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, false, select
from sqlalchemy.orm import joinedload

from sunslate.assessments.models import Assessment
from sunslate.assignments.models import Assignment
from sunslate.classes.models import Class
from sunslate.errors import NotFoundError
from sunslate.extensions import db
from sunslate.plans.models import Activity
from sunslate.schools.access import (
    is_school_in_scope,
    load_authorised_record,
    select_session_membership_ids,
)
from sunslate.schools.models import Membership
from sunslate.submissions.models import Submission, SubmissionStatus


def is_result_of(student: Membership) -> ColumnElement[bool]:
    return and_(Submission.student_id == student.id, Submission.status == SubmissionStatus.RELEASED)


def get_assigned_assessment(assignment: Assignment, assessment_id: UUID) -> Assessment:
    assessment = db.session.scalar(
        select(Assessment)
        .join(Activity)
        .where(
            Assessment.id == assessment_id,
            Activity.plan_id == assignment.plan_id,
            Activity.published_at.is_not(None),
        )
    )
    if assessment is None:
        raise NotFoundError("Assessment not found")
    return assessment


def select_submission(submission_id: UUID) -> Select[Submission]:
    return (
        select(Submission)
        .join(Submission.assignment)
        .join(Assignment.school_class)
        .where(Submission.id == submission_id)
    )


def get_own_submission(membership: Membership, submission_id: UUID) -> Submission:
    return load_authorised_record(
        select_submission(submission_id),
        is_in_scope=is_school_in_scope(membership, Class.school_id),
        is_allowed=Submission.student_id == membership.id,
    )


def lock_submission(
    membership: Membership, submission_id: UUID, is_allowed: ColumnElement[bool]
) -> Submission:
    """Return the submission with its row locked. That lock guards its answers too."""
    return load_authorised_record(
        select_submission(submission_id).with_for_update(of=Submission),
        is_in_scope=is_school_in_scope(membership, Class.school_id),
        is_allowed=is_allowed,
    )


@cache
def select_own_submission() -> Select[Submission]:
    """Questions and answers are not joined, since they can change during a wait for the lock."""
    return (
        select(Submission)
        .filter_by(id=bindparam("submission_id"), student_id=bindparam("student_id"))
        .options(
            joinedload(Submission.assessment),
            joinedload(Submission.assignment).joinedload(Assignment.school_class),
        )
        .with_for_update(of=Submission)
    )


def lock_own_submission(membership: Membership, submission_id: UUID) -> Submission:
    """Ignores enrolment, so that the queued answers of a student who left the class arrive."""
    parameters = {"submission_id": submission_id, "student_id": membership.id}
    submission = db.session.scalar(select_own_submission(), parameters)
    # Every Submit runs this, so only a refusal builds the statement that chooses 403 or 404.
    return submission or lock_submission(membership, submission_id, is_allowed=false())


def select_running_submission_id() -> Select[UUID]:
    """Lock `own_submission_id` if it is running, and belongs to the session of `token_hash`."""
    return (
        select(Submission.id)
        .where(
            Submission.id == bindparam("own_submission_id"),
            Submission.student_id.in_(select_session_membership_ids()),
            Submission.status == SubmissionStatus.IN_PROGRESS,
            Submission.deadline_at > bindparam("now"),
        )
        .with_for_update()
    )
