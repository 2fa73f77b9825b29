"""Starts and resumes attempts.

A whole school does this at once, and building a statement costs more than running it. Statements
are therefore cached, and take their values as parameters.
"""

from collections.abc import Sequence
from functools import cache

from sqlalchemy import Executable, Select, Uuid, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from sunslate.assessments.models import Question
from sunslate.clock import get_current_time
from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.submissions.ending import end_attempt_if_expired
from sunslate.submissions.models import Answer, AttemptKey, Submission, SubmissionStatus
from sunslate.submissions.rules import calculate_deadline, get_availability
from sunslate.submissions.schemas import (
    AssessmentOverview,
    Attempt,
    Availability,
    SubmissionSummary,
)
from sunslate.submissions.student_assessment import StudentAssessment

ERROR_CODES_BY_AVAILABILITY = {
    Availability.NOT_OPEN: "assessment_not_open",
    Availability.CLOSED: "assessment_closed",
    Availability.NO_ATTEMPTS_LEFT: "no_attempts_left",
}


def start_attempt(target: StudentAssessment) -> Attempt:
    """Return the attempt in progress or else a new one, so a repeated start uses up no attempt."""
    attempts = list_current_attempts(target.key)
    if attempts and attempts[-1].is_in_progress:
        return build_attempt(attempts[-1], attempts[-1].answers)

    now = get_current_time()
    rules = target.rules
    availability = get_availability(rules, len(attempts), now)
    if availability is not Availability.OPEN:
        raise ConflictError(
            ERROR_CODES_BY_AVAILABILITY[availability],
            f"Assessment {target.assessment.id} has availability {availability}",
        )
    values = {
        **target.key,
        "attempt": len(attempts) + 1,
        "max_score": target.max_score,
        "started_at": now,
        "deadline_at": calculate_deadline(now, rules.time_limit_min, rules.closes_at),
    }
    submission = db.session.scalar(build_submission_insert(), values)
    if submission is None:
        # A simultaneous request has committed this attempt, which the repeated call finds.
        return start_attempt(target)
    db.session.connection().execute(
        build_blank_answer_insert(),
        {"new_submission_id": submission.id, "assessment_id": submission.assessment_id},
    )
    return build_attempt(submission, answers=[])


@cache
def build_submission_insert() -> Executable:
    return select(Submission).from_statement(
        insert(Submission).on_conflict_do_nothing().returning(Submission)
    )


@cache
def build_blank_answer_insert() -> Executable:
    keys = select(bindparam("new_submission_id", type_=Uuid), Question.id).where(
        Question.assessment_id == bindparam("assessment_id")
    )
    return insert(Answer).from_select(["submission_id", "question_id"], keys)


@cache
def select_attempts() -> Select[Submission]:
    return (
        select(Submission)
        .filter_by(
            student_id=bindparam("student_id"),
            assignment_id=bindparam("assignment_id"),
            assessment_id=bindparam("assessment_id"),
        )
        .order_by(Submission.attempt)
    )


def list_attempts(key: AttemptKey) -> Sequence[Submission]:
    return db.session.scalars(select_attempts(), key).all()


def list_current_attempts(key: AttemptKey) -> Sequence[Submission]:
    """Return the attempts in order, after ending one whose deadline has passed."""
    attempts = list_attempts(key)
    if attempts and attempts[-1].is_in_progress:
        db.session.refresh(attempts[-1], with_for_update=True)
        end_attempt_if_expired(attempts[-1])
    return attempts


def build_overview(target: StudentAssessment) -> AssessmentOverview:
    now = get_current_time()
    attempts = list_current_attempts(target.key)
    return AssessmentOverview(
        **dict(target.rules),
        id=target.assessment.id,
        title=target.assessment.title,
        school_class=target.school_class,
        question_count=target.question_count,
        max_score=target.max_score,
        show_answers=target.assessment.show_answers,
        availability=get_availability(target.rules, len(attempts), now),
        server_time=now,
        attempts=attempts,
        results=[attempt for attempt in attempts if attempt.status is SubmissionStatus.RELEASED],
    )


def build_attempt(submission: Submission, answers: Sequence[Answer]) -> Attempt:
    """A question that has none of `answers` is blank."""
    questions = submission.assessment.questions
    return Attempt(
        **dict(SubmissionSummary.model_validate(submission)),
        title=submission.title,
        is_timed=submission.assessment.time_limit_min is not None,
        questions=questions,
        answers={question.id: [] for question in questions}
        | {answer.question_id: answer.counted_value for answer in answers},
        revisions={question.id: 0 for question in questions}
        | {answer.question_id: answer.revision for answer in answers},
        flagged_question_ids=submission.flagged_question_ids,
        server_time=get_current_time(),
    )
