"""Stores a student's answers. None is dropped, whenever it arrives, and resending is harmless."""

from collections.abc import Sequence
from datetime import datetime

from sunslate.clock import get_current_time
from sunslate.submissions.answer_keys import find_last_reveal_times
from sunslate.submissions.answer_updates import index_newest_saves, update_answers
from sunslate.submissions.ending import end_attempt_if_expired, end_attempts
from sunslate.submissions.models import (
    GRACE_PERIOD,
    Answer,
    LateAnswer,
    LateAnswerStatus,
    Submission,
    SubmissionStatus,
)
from sunslate.submissions.schemas import AnswerSave, AttemptSave
from sunslate.submissions.scoring import score_submission


def save_attempt(submission: Submission, save: AttemptSave) -> None:
    end_attempt_if_expired(submission)
    if save.flagged_question_ids is not None:
        submission.flagged_question_ids = save.flagged_question_ids
    if not submission.is_in_progress:
        amend_ended_attempt(submission, save.answers)
    elif save.answers:
        update_answers(submission, save.answers)


def submit_attempt(submission: Submission, save: AttemptSave) -> None:
    save_attempt(submission, save)
    submission.is_confirmed = True
    if submission.is_in_progress:
        end_attempts([submission])


def amend_ended_attempt(submission: Submission, saves: Sequence[AnswerSave]) -> None:
    changes = list_changes(submission, saves)
    if not changes:
        return
    now = get_current_time()
    is_late = now > submission.deadline_at + GRACE_PERIOD
    is_acceptance_required = requires_acceptance(submission)
    for answer, save in changes:
        if is_acceptance_required:
            add_late_answer(answer, save, now, LateAnswerStatus.PENDING)
        elif is_late:
            add_late_answer(answer, save, now, LateAnswerStatus.COUNTED)
        else:
            answer.value, answer.revision, answer.received_at = save.value, save.revision, now
        if not is_acceptance_required:
            # Any points that the teacher gave were for the previous value.
            answer.is_manually_graded = False
    submission.is_late |= is_late
    submission.has_unseen_answers |= is_late or is_acceptance_required
    score_submission(submission)


def list_changes(
    submission: Submission, saves: Sequence[AnswerSave]
) -> list[tuple[Answer, AnswerSave]]:
    """Return the saves that bring a new value. One that repeats a value only moves its revision."""
    saves_by_question_id = index_newest_saves(saves)
    changes = []
    for answer in submission.answers:
        save = saves_by_question_id.get(answer.question_id)
        newest = answer.late_answers[-1] if answer.late_answers else answer
        if save is None or save.revision <= newest.revision:
            continue
        if save.value == newest.value:
            newest.revision = save.revision
        else:
            changes.append((answer, save))
    return changes


def requires_acceptance(submission: Submission) -> bool:
    """Return whether a new answer counts only if the teacher accepts it."""
    if submission.is_confirmed or submission.status is SubmissionStatus.RELEASED:
        return True
    reveal_time = find_last_reveal_times([submission.assessment])[submission.assessment_id]
    return reveal_time is not None and reveal_time > submission.started_at


def add_late_answer(
    answer: Answer, save: AnswerSave, received_at: datetime, status: LateAnswerStatus
) -> None:
    """Add `save` to `answer` in place of its older late value of the same `status`."""
    answer.late_answers = [
        *(late for late in answer.late_answers if late.status is not status),
        LateAnswer(
            value=save.value, revision=save.revision, received_at=received_at, status=status
        ),
    ]
