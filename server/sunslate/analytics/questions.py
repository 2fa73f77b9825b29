"""How a class did on each question of an assessment."""

from collections import defaultdict
from collections.abc import Hashable, Mapping
from uuid import UUID

from sqlalchemy import Subquery, func, select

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
    attempts = select_results(
        Assignment.id == assignment.id, Submission.assessment_id == assessment_id
    )
    return analyse_questions(attempts, calculate_accuracy(attempts))


def calculate_accuracy(attempts: Subquery) -> dict[Question, float | None]:
    """Return, for each question of `attempts`, the percentage that its graded answers earned."""
    totals = (
        select(
            Answer.question_id,
            func.sum(Answer.points).label("points"),
            func.count(Answer.points).label("answer_count"),
        )
        .where(Answer.submission_id.in_(select(attempts.c.id)))
        .group_by(Answer.question_id)
        .subquery()
    )
    rows = db.session.execute(
        select(Question, totals.c.points, totals.c.answer_count)
        .join(totals, totals.c.question_id == Question.id)
        .order_by(Question.assessment_id, Question.order)
    )
    return {
        question: calculate_percentage(points or 0, question.points * answer_count)
        for question, points, answer_count in rows
    }


def analyse_questions(
    attempts: Subquery, percent_by_question: Mapping[Question, float | None]
) -> list[QuestionAccuracy]:
    """Add the commonest wrong answer of `attempts` to each question of `percent_by_question`."""
    wrong_answers = db.session.scalars(
        select(Answer)
        .join(Question)
        .where(
            Question.id.in_([question.id for question in percent_by_question]),
            Answer.submission_id.in_(select(attempts.c.id)),
            Answer.points < Question.points,
        )
        .order_by(Answer.value)
    ).unique()
    wrong_values = defaultdict(list)
    for answer in wrong_answers:
        wrong_values[answer.question_id].append(answer.counted_value)
    return [
        QuestionAccuracy(
            question_id=question.id,
            number=question.order + 1,
            prompt=question.prompt,
            accuracy_percent=percent,
            commonest_wrong_answer=find_commonest_answer(question, wrong_values[question.id]),
        )
        for question, percent in percent_by_question.items()
    ]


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
