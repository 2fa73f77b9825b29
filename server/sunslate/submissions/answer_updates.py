"""Writes the answers of a running attempt, with no read: an exam sends hundreds a second."""

from collections.abc import Callable, Sequence
from functools import cache
from typing import Any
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


@cache
def build_update(is_single: bool) -> Update:
    """A single answer is found by its primary key, which is cheaper than a join with rows."""
    columns: Sequence[ColumnElement[Any]] = (
        [bindparam("saved_question_id"), bindparam("saved_value"), bindparam("saved_revision")]
        if is_single
        else list(bind_rows("saves", Answer.question_id, Answer.value, Answer.revision).c)
    )
    question_id, value, revision = columns
    return (
        update(Answer)
        .filter_by(submission_id=bindparam("own_submission_id"), question_id=question_id)
        .where(Answer.revision < revision)
        .values(value=value, revision=revision, received_at=bindparam("now"))
    )


@cache
def build_authorising_update(is_single: bool) -> Update:
    running_id = select_running_submission_id().scalar_subquery()
    return build_update(is_single).where(Answer.submission_id == running_id)


def execute_update(
    build_statement: Callable[[bool], Update],
    submission_id: UUID,
    saves: Sequence[AnswerSave],
    **parameters: object,
) -> int:
    """Return the number of answers written."""
    is_single = len(saves) == 1
    if is_single:
        parameters |= {f"saved_{name}": value for name, value in saves[0]}
    else:
        parameters["saves"] = [dict(save) for save in index_newest_saves(saves).values()]
    parameters |= {"own_submission_id": submission_id, "now": get_current_time()}
    return db.session.connection().execute(build_statement(is_single), parameters).rowcount


def update_answers(submission: Submission, saves: Sequence[AnswerSave]) -> None:
    """Write `saves` to `submission`, which is locked and in progress."""
    execute_update(build_update, submission.id, saves)


def try_update_running_attempt(submission_id: UUID, save: AttemptSave) -> bool:
    """Check the bearer token, lock its running attempt and write new answers, in one statement.

    For any other token or attempt, or a `save` with flags or no new answer, write nothing and
    return False.
    """
    token = get_bearer_token()
    if not token or not save.answers or save.flagged_question_ids is not None:
        return False
    parameters = build_session_parameters(token)
    return execute_update(build_authorising_update, submission_id, save.answers, **parameters) > 0
