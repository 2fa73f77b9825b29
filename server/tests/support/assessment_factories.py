"""Functions that commit assessments and attempts. Keyword arguments override their columns."""

from datetime import timedelta
from decimal import Decimal

from sunslate.assessments.models import Assessment, Question, QuestionType
from sunslate.clock import get_current_time
from sunslate.plans.models import ActivityPhase, ActivityType
from sunslate.submissions.models import Answer, Submission, SubmissionStatus
from tests.support.factories import create_activity, save_record

OPTIONS = [{"id": "a", "text": "8 m"}, {"id": "b", "text": "12 m"}, {"id": "c", "text": "14 m"}]
QUESTION_DEFAULTS = {
    QuestionType.MCQ: {"options": OPTIONS, "answer_key": ["b"], "points": Decimal(2)},
    QuestionType.MULTI: {"options": OPTIONS, "answer_key": ["a", "c"], "points": Decimal(2)},
    QuestionType.SHORT: {"answer_key": ["hypotenuse"], "points": Decimal(1)},
    QuestionType.NUMERIC: {"answer_key": ["45.8"], "points": Decimal(1)},
    QuestionType.LONG: {"points": Decimal(3)},
}


def build_question(question_type=QuestionType.MCQ, **overrides):
    defaults = {"type": question_type, "prompt": "How high does the ladder reach?"}
    return Question(**{**defaults, **QUESTION_DEFAULTS[question_type], **overrides})


def create_assessment(plan, questions=None, phase=ActivityPhase.HOME, **overrides):
    """Add an assessment activity to `plan`, by default with one choice question of 2 points."""
    questions = [build_question()] if questions is None else questions
    for order, question in enumerate(questions):
        question.order = order
    defaults = {"title": "Right triangles", "questions": questions}
    assessment = save_record(Assessment, defaults, overrides)
    create_activity(
        plan,
        id=assessment.id,
        type=ActivityType.ASSESSMENT,
        phase=phase,
        title=assessment.title,
        body=None,
        assessment=assessment,
    )
    return assessment


def create_submission(assignment, assessment, student, points=None, **overrides):
    """Create a released attempt. `points` has one item per question; the default is full points."""
    now = get_current_time()
    status = overrides.get("status", SubmissionStatus.RELEASED)
    points = [question.points for question in assessment.questions] if points is None else points
    score = sum(item or 0 for item in points)
    defaults = {
        "assignment": assignment,
        "assessment": assessment,
        "student": student,
        "attempt": 1,
        "status": status,
        "auto_score": score,
        "total_score": score,
        "max_score": assessment.max_score,
        "started_at": now,
        "deadline_at": now + timedelta(minutes=10),
        "submitted_at": None if status is SubmissionStatus.IN_PROGRESS else now,
        "released_at": now if status is SubmissionStatus.RELEASED else None,
        "answers": [
            Answer(question_id=question.id, points=item)
            for question, item in zip(assessment.questions, points, strict=True)
        ],
    }
    return save_record(Submission, defaults, overrides)
