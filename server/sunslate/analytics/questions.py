"""How a class did on each question of an assessment."""

from collections import defaultdict
from collections.abc import Hashable, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Subquery, select
from sqlalchemy.orm import joinedload

from sunslate.analytics.results import select_results
from sunslate.analytics.schemas import QuestionAccuracy, WrongAnswer
from sunslate.assessments.grading import normalise_text
from sunslate.assessments.models import CHOICE_TYPES, Question, QuestionType
from sunslate.assessments.numbers import parse_number
from sunslate.assignments.models import Assignment
from sunslate.extensions import db
from sunslate.percentages import calculate_percentage
from sunslate.submissions.models import Answer, Submission


def list_result_accuracy(assignment: Assignment, assessment_id: UUID) -> list[QuestionAccuracy]:
    return list_question_accuracy(
        select_results(Assignment.id == assignment.id, Submission.assessment_id == assessment_id)
    )


def list_question_accuracy(attempts: Subquery) -> list[QuestionAccuracy]:
    """Analyse the graded answers of `attempts`, for each question of their assessments."""
    questions = db.session.scalars(
        select(Question)
        .where(Question.assessment_id.in_(select(attempts.c.assessment_id)))
        .order_by(Question.assessment_id, Question.order)
    ).all()
    answers = db.session.scalars(
        select(Answer)
        .where(Answer.submission_id.in_(select(attempts.c.id)), Answer.points.is_not(None))
        .options(joinedload(Answer.late_answers))
        .order_by(Answer.value)
    ).unique()
    answers_by_question = defaultdict(list)
    for answer in answers:
        answers_by_question[answer.question_id].append(answer)
    return [analyse_question(question, answers_by_question[question.id]) for question in questions]


def analyse_question(question: Question, answers: Sequence[Answer]) -> QuestionAccuracy:
    earned_points = sum((answer.points or 0 for answer in answers), Decimal(0))
    wrong_values = [
        answer.counted_value for answer in answers if (answer.points or 0) < question.points
    ]
    return QuestionAccuracy(
        question_id=question.id,
        number=question.order + 1,
        prompt=question.prompt,
        accuracy_percent=calculate_percentage(earned_points, question.points * len(answers)),
        commonest_wrong_answer=find_commonest_answer(question, wrong_values),
    )


def find_commonest_answer(question: Question, values: list[list[str]]) -> WrongAnswer | None:
    """Return the most frequent of the non-blank `values`. Long answers are not compared."""
    if question.type is QuestionType.LONG:
        return None
    texts_by_key = defaultdict(list)
    for value in values:
        if text := format_answer(question, value):
            texts_by_key[build_comparison_key(question, text)].append(text)
    texts = max(texts_by_key.values(), key=len, default=None)
    return WrongAnswer(text=texts[0], student_count=len(texts)) if texts else None


def format_answer(question: Question, value: list[str]) -> str:
    if question.type in CHOICE_TYPES:
        return ", ".join(option["text"] for option in question.options if option["id"] in value)
    return "".join(value).strip()


def build_comparison_key(question: Question, text: str) -> Hashable:
    """Return equal keys for answers that grading treats as equal, such as `0.5` and `.50`."""
    if question.type in CHOICE_TYPES:
        return text
    number = parse_number(text) if question.type is QuestionType.NUMERIC else None
    return normalise_text(text) if number is None else number
