"""Writes the answers of a running attempt, with no read: an exam sends hundreds a second."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Update, bindparam, update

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


def build_update(
    question_id: ColumnElement[UUID], value: ColumnElement[list[str]], revision: ColumnElement[int]
) -> Update:
    return (
        update(Answer)
        .filter_by(submission_id=bindparam("own_submission_id"), question_id=question_id)
        .where(Answer.revision < revision)
        .values(value=value, revision=revision, received_at=bindparam("now"))
    )


@cache
def build_bulk_update() -> Update:
    return build_update(*bind_rows("saves", Answer.question_id, Answer.value, Answer.revision).c)


def update_answers(submission: Submission, saves: Sequence[AnswerSave]) -> None:
    """Write `saves` to `submission`, which is locked and in progress."""
    parameters = {
        "own_submission_id": submission.id,
        "saves": [dict(save) for save in index_newest_saves(saves).values()],
        "now": get_current_time(),
    }
    db.session.connection().execute(build_bulk_update(), parameters)


@cache
def build_authorising_update() -> Update:
    return build_update(
        bindparam("saved_question_id"), bindparam("saved_value"), bindparam("saved_revision")
    ).where(Answer.submission_id == select_running_submission_id().scalar_subquery())


def try_update_single_answer(submission_id: UUID, save: AttemptSave) -> bool:
    """Check the bearer token, lock its running attempt and write one new answer, in one statement.

    For any other token, attempt or `save`, write nothing and return False.
    """
    token = get_bearer_token()
    if not token or len(save.answers) != 1 or save.flagged_question_ids is not None:
        return False
    [answer] = save.answers
    parameters = {
        **build_session_parameters(token),
        "own_submission_id": submission_id,
        "saved_question_id": answer.question_id,
        "saved_value": answer.value,
        "saved_revision": answer.revision,
    }
    return db.session.connection().execute(build_authorising_update(), parameters).rowcount == 1
