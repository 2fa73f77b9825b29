from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import NamedTuple

from sunslate.assessments.grading import grade_answer
from sunslate.assessments.models import Question
from sunslate.submissions.models import Answer, Submission, SubmissionStatus


class AnswerScore(NamedTuple):
    """The columns of an `Answer` that a submission's totals depend on."""

    points: Decimal | None
    is_manually_graded: bool


def score_submission(submission: Submission) -> None:
    """Grade an ended attempt by the current answer key, keeping the points that a teacher set."""
    for question, answer in submission.list_question_answers():
        score_answer(question, answer)
    update_totals(submission, submission.answers)


def score_answer(question: Question, answer: Answer) -> None:
    if answer.is_manually_graded and answer.points is not None:
        answer.points = min(answer.points, question.points)
    else:
        answer.points = grade_answer(question, answer.counted_value)


def update_totals(submission: Submission, answers: Sequence[Answer | AnswerScore]) -> None:
    """Set the scores and the status of `submission` from all of its `answers`."""
    manual_answers = [answer for answer in answers if answer.is_manually_graded]
    submission.total_score = sum_points(answers)
    submission.auto_score = submission.total_score - sum_points(manual_answers)
    submission.manual_score = sum_points(manual_answers) if manual_answers else None
    submission.max_score = submission.assessment.max_score
    submission.version += 1
    if submission.status is not SubmissionStatus.RELEASED:
        is_graded = all(answer.points is not None for answer in answers)
        submission.status = SubmissionStatus.GRADED if is_graded else SubmissionStatus.SUBMITTED


def sum_points(answers: Iterable[Answer | AnswerScore]) -> Decimal:
    return sum((answer.points for answer in answers if answer.points is not None), Decimal(0))
