"""Starts and resumes attempts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, insert, literal, select

from sunslate.assessments.models import Assessment, Question
from sunslate.assignments.models import Assignment
from sunslate.clock import get_current_time
from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.schools.models import Membership
from sunslate.submissions.ending import end_attempt_if_expired
from sunslate.submissions.models import Answer, Submission, SubmissionStatus
from sunslate.submissions.rules import calculate_deadline, get_availability, load_attempt_rules
from sunslate.submissions.schemas import (
    AssessmentOverview,
    Attempt,
    Availability,
    SubmissionSummary,
)

ERROR_CODES_BY_AVAILABILITY = {
    Availability.NOT_OPEN: "assessment_not_open",
    Availability.CLOSED: "assessment_closed",
    Availability.NO_ATTEMPTS_LEFT: "no_attempts_left",
}


def start_attempt(
    student: Membership, assignment: Assignment, assessment: Assessment
) -> Submission:
    """Return the attempt in progress or else a new one, so a repeated start uses up no attempt."""
    # Before the first attempt there is no submission to lock, so the student's row serialises.
    db.session.execute(
        select(Membership.id).where(Membership.id == student.id).with_for_update(key_share=True)
    )
    attempts = list_attempts(student, assignment, assessment)
    if attempts and attempts[-1].is_in_progress:
        return attempts[-1]

    now = get_current_time()
    rules = load_attempt_rules(student.id, assignment.id, assessment.id)
    availability = get_availability(rules, len(attempts), now)
    if availability is not Availability.OPEN:
        raise ConflictError(
            ERROR_CODES_BY_AVAILABILITY[availability],
            f"Assessment {assessment.id} has availability {availability}",
        )
    submission = Submission(
        assignment_id=assignment.id,
        assessment=assessment,
        student_id=student.id,
        attempt=len(attempts) + 1,
        max_score=assessment.max_score,
        started_at=now,
        deadline_at=calculate_deadline(now, rules.time_limit_min, rules.closes_at),
    )
    db.session.add(submission)
    db.session.flush()
    insert_blank_answers(submission)
    return submission


def insert_blank_answers(submission: Submission) -> None:
    keys = select(literal(submission.id), Question.id).where(
        Question.assessment_id == submission.assessment_id
    )
    db.session.execute(insert(Answer).from_select(["submission_id", "question_id"], keys))


def select_attempts(
    student_id: UUID, assignment_id: UUID, assessment_id: UUID
) -> Select[Submission]:
    return (
        select(Submission)
        .filter_by(student_id=student_id, assignment_id=assignment_id, assessment_id=assessment_id)
        .order_by(Submission.attempt)
    )


def list_attempts(
    student: Membership, assignment: Assignment, assessment: Assessment
) -> Sequence[Submission]:
    """Return the student's attempts in order, after ending one whose deadline has passed."""
    attempts = db.session.scalars(select_attempts(student.id, assignment.id, assessment.id)).all()
    if attempts and attempts[-1].is_in_progress:
        db.session.refresh(attempts[-1], with_for_update=True)
        end_attempt_if_expired(attempts[-1])
    return attempts


def build_overview(
    student: Membership, assignment: Assignment, assessment: Assessment
) -> AssessmentOverview:
    now = get_current_time()
    rules = load_attempt_rules(student.id, assignment.id, assessment.id)
    attempts = list_attempts(student, assignment, assessment)
    return AssessmentOverview(
        **dict(rules),
        id=assessment.id,
        title=assessment.title,
        school_class=assignment.school_class,
        question_count=assessment.question_count,
        max_score=assessment.max_score,
        show_answers=assessment.show_answers,
        availability=get_availability(rules, len(attempts), now),
        server_time=now,
        attempts=attempts,
        results=[attempt for attempt in attempts if attempt.status is SubmissionStatus.RELEASED],
    )


def build_attempt(submission: Submission) -> Attempt:
    return Attempt(
        **dict(SubmissionSummary.model_validate(submission)),
        title=submission.title,
        is_timed=submission.assessment.time_limit_min is not None,
        questions=submission.assessment.questions,
        answers=submission.counted_values,
        revisions={answer.question_id: answer.revision for answer in submission.answers},
        flagged_question_ids=submission.flagged_question_ids,
        server_time=get_current_time(),
    )
