"""Corrects a question's answer key or points after students have answered it."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from sunslate.assessment_builder.schemas import QuestionScoring, RegradeOutcome
from sunslate.assessment_builder.service import apply_scoring
from sunslate.assessments.completeness import require_complete_assessment
from sunslate.assessments.models import Assessment, Question
from sunslate.errors import NotFoundError
from sunslate.extensions import db
from sunslate.notifications.models import NotificationKind
from sunslate.submissions.models import Answer, Submission
from sunslate.submissions.results import notify_students
from sunslate.submissions.scoring import AnswerScore, score_answer, update_totals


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
    submissions = lock_ended_submissions(assessment)
    answers = db.session.scalars(select(Answer).filter_by(question_id=question.id)).unique()
    answers_by_submission_id = {answer.submission_id: answer for answer in answers}
    other_scores = load_other_scores(question)
    changed = []
    for submission in submissions:
        previous_score = submission.total_score, submission.max_score
        answer = answers_by_submission_id[submission.id]
        score_answer(question, answer)
        update_totals(submission, [answer, *other_scores[submission.id]])
        if (submission.total_score, submission.max_score) != previous_score:
            changed.append(submission)
    return changed


def lock_ended_submissions(assessment: Assessment) -> list[Submission]:
    """Attempts in progress are locked too, so that none ends under the previous answer key."""
    # Locking in id order prevents deadlocks.
    statement = select(Submission).filter_by(assessment_id=assessment.id).order_by(Submission.id)
    submissions = db.session.scalars(statement.with_for_update())
    return [submission for submission in submissions if not submission.is_in_progress]


def load_other_scores(question: Question) -> defaultdict[UUID, list[AnswerScore]]:
    """Return, by submission id, the scores of all questions of the assessment but `question`."""
    rows = db.session.execute(
        select(Answer.submission_id, Answer.points, Answer.is_manually_graded)
        .join(Question)
        .where(Question.assessment_id == question.assessment_id, Question.id != question.id)
    )
    scores = defaultdict(list)
    for submission_id, points, is_manually_graded in rows:
        scores[submission_id].append(AnswerScore(points, is_manually_graded))
    return scores


def get_question(assessment: Assessment, question_id: UUID) -> Question:
    for question in assessment.questions:
        if question.id == question_id:
            return question
    raise NotFoundError("Question not found")


def filter_released(submissions: list[Submission]) -> list[Submission]:
    return [submission for submission in submissions if submission.released_at]


def build_outcome(changed: list[Submission]) -> RegradeOutcome:
    return RegradeOutcome(changed_count=len(changed), released_count=len(filter_released(changed)))
