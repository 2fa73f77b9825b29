"""Writes the answers of a running attempt, with no read: an exam sends hundreds a second."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Update, bindparam, update

from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.schools.models import Membership
from sunslate.submissions.access import select_own_submission
from sunslate.submissions.models import Answer, Submission, SubmissionStatus
from sunslate.submissions.schemas import AnswerSave, AttemptSave


@cache
def build_answer_update() -> Update:
    return (
        update(Answer)
        .where(
            Answer.submission_id == bindparam("own_submission_id"),
            Answer.question_id == bindparam("saved_question_id"),
            Answer.revision < bindparam("saved_revision"),
        )
        .values(
            value=bindparam("saved_value"),
            revision=bindparam("saved_revision"),
            received_at=bindparam("now"),
        )
    )


@cache
def build_locking_answer_update() -> Update:
    running_submission_id = (
        select_own_submission()
        .with_only_columns(Submission.id)
        .where(Submission.status == SubmissionStatus.IN_PROGRESS)
        .where(Submission.deadline_at > bindparam("now"))
        .scalar_subquery()
    )
    return build_answer_update().where(Answer.submission_id == running_submission_id)


def build_parameters(submission_id: UUID, save: AnswerSave) -> dict[str, object]:
    return {
        "own_submission_id": submission_id,
        "saved_question_id": save.question_id,
        "saved_revision": save.revision,
        "saved_value": save.value,
        "now": get_current_time(),
    }


def update_answers(submission: Submission, saves: Sequence[AnswerSave]) -> None:
    """Write `saves` to `submission`, which is locked and in progress."""
    parameters = [build_parameters(submission.id, save) for save in saves]
    db.session.connection().execute(build_answer_update(), parameters)


def try_update_single_answer(student: Membership, submission_id: UUID, save: AttemptSave) -> bool:
    """Authorise, lock and write in one statement if `save` is one new answer of a running attempt.

    Otherwise write nothing and return False.
    """
    if len(save.answers) != 1 or save.flagged_question_ids is not None:
        return False
    parameters = {**build_parameters(submission_id, save.answers[0]), "student_id": student.id}
    return db.session.connection().execute(build_locking_answer_update(), parameters).rowcount == 1
