"""Writes the answers of a running attempt, with no read: an exam sends hundreds a second."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Update, bindparam, update

from sunslate.auth.access import get_bearer_token
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.orm import bind_rows
from sunslate.schools.access import build_session_parameters
from sunslate.submissions.access import select_running_submission_id
from sunslate.submissions.models import Answer, Submission
from sunslate.submissions.schemas import AnswerSave, AttemptSave


def index_newest_saves(saves: Sequence[AnswerSave]) -> dict[UUID, AnswerSave]:
    """Return the save with the highest revision for each question id."""
    return {save.question_id: save for save in sorted(saves, key=lambda save: save.revision)}


@cache
def build_answer_update() -> Update:
    save = bind_rows("saves", Answer.question_id, Answer.value, Answer.revision).c
    return (
        update(Answer)
        .where(
            Answer.submission_id == bindparam("own_submission_id"),
            Answer.question_id == save.question_id,
            Answer.revision < save.revision,
        )
        .values(value=save.value, revision=save.revision, received_at=bindparam("now"))
    )


@cache
def build_authorising_answer_update() -> Update:
    running_id = select_running_submission_id().scalar_subquery()
    return build_answer_update().where(Answer.submission_id == running_id)


def build_update_parameters(submission_id: UUID, saves: Sequence[AnswerSave]) -> dict[str, object]:
    return {
        "own_submission_id": submission_id,
        "saves": [dict(save) for save in index_newest_saves(saves).values()],
        "now": get_current_time(),
    }


def update_answers(submission: Submission, saves: Sequence[AnswerSave]) -> None:
    """Write `saves` to `submission`, which is locked and in progress."""
    parameters = build_update_parameters(submission.id, saves)
    db.session.connection().execute(build_answer_update(), parameters)


def try_update_running_attempt(submission_id: UUID, save: AttemptSave) -> bool:
    """Check the bearer token, lock the attempt and write the answers, all in one statement.

    Return True if that stored all of `save`. Otherwise the caller must authorise and save it in
    full: it has flags or a repeated answer, or the attempt has ended or is not the token's.
    """
    token = get_bearer_token()
    if not token or not save.answers or save.flagged_question_ids is not None:
        return False
    result = db.session.connection().execute(
        build_authorising_answer_update(),
        build_session_parameters(token) | build_update_parameters(submission_id, save.answers),
    )
    return result.rowcount == len(save.answers)
