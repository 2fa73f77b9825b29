"""Corrects a question's answer key or points after students have answered it."""

from uuid import UUID

from sunslate.assessment_builder.schemas import QuestionScoring, RegradeOutcome
from sunslate.assessment_builder.service import apply_scoring
from sunslate.assessments.completeness import require_complete_assessment
from sunslate.assessments.models import Assessment, Question
from sunslate.errors import NotFoundError
from sunslate.extensions import db
from sunslate.notifications.models import NotificationKind
from sunslate.submissions.models import Submission
from sunslate.submissions.results import notify_students
from sunslate.submissions.scoring import (
    score_answer,
    select_for_scoring,
    update_totals,
)


def preview_correction(
    assessment: Assessment, question_id: UUID, scoring: QuestionScoring
) -> RegradeOutcome:
    """Run the regrade and roll it back, so that the preview cannot differ from the save."""
    with db.session.begin_nested() as savepoint:
        outcome = build_outcome(regrade_question(assessment, question_id, scoring))
        savepoint.rollback()
    return outcome


def save_correction(
    assessment: Assessment, question_id: UUID, scoring: QuestionScoring
) -> RegradeOutcome:
    changed = regrade_question(assessment, question_id, scoring)
    assessment.version += 1
    notify_students(NotificationKind.RESULT_CHANGED, filter_released(changed))
    return build_outcome(changed)


def regrade_question(
    assessment: Assessment, question_id: UUID, scoring: QuestionScoring
) -> list[Submission]:
    """Apply `scoring`, and return the submissions whose score it changed."""
    question = get_question(assessment, question_id)
    apply_scoring(question, scoring)
    require_complete_assessment(assessment)
    changed = []
    # Attempts in progress are locked too, so that none ends under the previous answer key.
    statement = select_for_scoring(Submission.assessment_id == assessment.id)
    for submission in db.session.scalars(statement):
        if submission.is_in_progress:
            continue
        previous_score = submission.total_score, submission.max_score
        [answer] = [answer for answer in submission.answers if answer.question_id == question_id]
        score_answer(question, answer)
        update_totals(submission)
        if (submission.total_score, submission.max_score) != previous_score:
            changed.append(submission)
    return changed


def get_question(assessment: Assessment, question_id: UUID) -> Question:
    for question in assessment.questions:
        if question.id == question_id:
            return question
    raise NotFoundError("Question not found")


def filter_released(submissions: list[Submission]) -> list[Submission]:
    return [submission for submission in submissions if submission.released_at]


def build_outcome(changed: list[Submission]) -> RegradeOutcome:
    return RegradeOutcome(changed_count=len(changed), released_count=len(filter_released(changed)))
