"""One submission as its teacher sees and grades it."""

from sqlalchemy import func, select

from sunslate.assessments.grading import grade_answer
from sunslate.assessments.models import Question
from sunslate.clock import get_current_time
from sunslate.errors import ConflictError, InvalidInputError
from sunslate.extensions import db
from sunslate.gradebook.schemas import AnswerGrade, GradeSave, ReviewedAnswer, SubmissionReview
from sunslate.notifications.models import NotificationKind
from sunslate.schools.models import Membership
from sunslate.submissions.models import (
    Answer,
    LateAnswer,
    LateAnswerStatus,
    Submission,
    SubmissionStatus,
)
from sunslate.submissions.results import build_graded_answer, notify_students
from sunslate.submissions.schemas import ScoredSubmission
from sunslate.submissions.scoring import score_submission
from sunslate.submissions.service import list_attempts
from sunslate.usage.models import UsageEventKind
from sunslate.usage.service import record_usage_event
from sunslate.versions import require_current_version

RECENT_FEEDBACK_COUNT = 6
RECENT_SUBMISSION_COUNT = 100
# Longer feedback is specific to its student, and its chip would show only the beginning.
MAX_RECENT_FEEDBACK_LENGTH = 40


def build_review(teacher: Membership, submission: Submission) -> SubmissionReview:
    return SubmissionReview(
        **dict(ScoredSubmission.model_validate(submission)),
        version=submission.version,
        has_unseen_answers=submission.has_unseen_answers,
        student=submission.student,
        answers=submission.counted_values,
        items=[build_reviewed_answer(*pair) for pair in submission.list_question_answers()],
        attempts=list_attempts(submission.attempt_key),
        recent_feedback=list_recent_feedback(teacher),
    )


def build_reviewed_answer(question: Question, answer: Answer) -> ReviewedAnswer:
    return ReviewedAnswer(
        **dict(build_graded_answer(question, answer, has_answer_key=True)),
        auto_points=grade_answer(question, answer.counted_value),
        is_manually_graded=answer.is_manually_graded,
        on_time_value=answer.value,
        on_time_received_at=answer.received_at,
        late_answers=answer.late_answers,
    )


def list_recent_feedback(teacher: Membership) -> list[str]:
    feedback = db.session.scalars(
        select(Submission.feedback)
        .where(
            Submission.grader_id == teacher.id,
            func.length(Submission.feedback).between(1, MAX_RECENT_FEEDBACK_LENGTH),
        )
        .order_by(Submission.graded_at.desc())
        .limit(RECENT_SUBMISSION_COUNT)
    )
    return list(dict.fromkeys(feedback))[:RECENT_FEEDBACK_COUNT]


def save_grades(teacher: Membership, submission: Submission, save: GradeSave) -> None:
    require_reviewed_version(submission, save.version)
    grades_by_question_id = {grade.question_id: grade for grade in save.answers}
    for question, answer in submission.list_question_answers():
        if question.id in grades_by_question_id:
            apply_grade(question, answer, grades_by_question_id[question.id])
    submission.feedback = save.feedback
    submission.has_unseen_answers = False
    rescore_submission(submission)
    is_graded = all(answer.points is not None for answer in submission.answers)
    if is_graded:
        record_grading(teacher, submission)
    elif submission.status is SubmissionStatus.RELEASED:
        raise ConflictError("submission_not_graded", "A released answer requires points")


def apply_grade(question: Question, answer: Answer, grade: AnswerGrade) -> None:
    if grade.points is not None and grade.points > question.points:
        raise InvalidInputError(
            "invalid_input",
            f"points is {grade.points}; the maximum of question {question.id} is {question.points}",
        )
    answer.points = grade.points
    answer.is_manually_graded = grade.points is not None
    answer.comment = grade.comment


def decide_late_answer(submission: Submission, late_answer: LateAnswer, is_counted: bool) -> None:
    late_answer.status = LateAnswerStatus.COUNTED if is_counted else LateAnswerStatus.DISCARDED
    rescore_submission(submission)


def mark_answers_seen(submission: Submission, version: int) -> None:
    """Record that the teacher opened `version`. An answer that arrived since stays unseen."""
    if version == submission.version:
        submission.has_unseen_answers = False


def rescore_submission(submission: Submission) -> None:
    previous_score = submission.total_score
    score_submission(submission)
    if submission.status is SubmissionStatus.RELEASED and submission.total_score != previous_score:
        notify_students(NotificationKind.RESULT_CHANGED, [submission])


def record_grading(teacher: Membership, submission: Submission) -> None:
    """Count `submission` as graded once, however often it is saved or released."""
    if submission.graded_at is None:
        school_class = submission.school_class
        record_usage_event(
            teacher,
            UsageEventKind.ASSESSMENT_GRADED,
            grade=school_class.grade,
            subject=school_class.subject,
        )
    submission.grader_id = teacher.id
    submission.graded_at = get_current_time()


def require_reviewed_version(submission: Submission, version: int) -> None:
    if submission.is_in_progress:
        raise ConflictError("attempt_in_progress", f"Submission {submission.id} is in progress")
    require_current_version(version, submission.version, "submission_changed")
