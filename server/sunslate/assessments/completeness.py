"""What a question must contain before students see it."""

from collections.abc import Iterator

from sunslate.assessments.grading import normalise_text
from sunslate.assessments.models import CHOICE_TYPES, Assessment, Question, QuestionType
from sunslate.assessments.numbers import parse_number
from sunslate.errors import FieldError, InvalidInputError

MIN_OPTION_COUNT = 2


def require_complete_assessment(assessment: Assessment) -> None:
    fields = list_incomplete_fields(assessment) if assessment.max_score > 0 else ["questions"]
    if fields:
        raise InvalidInputError(
            "assessment_incomplete",
            "A published assessment requires points and questions, each complete",
            [FieldError(field=field, message="Required") for field in fields],
        )


def list_incomplete_fields(assessment: Assessment) -> list[str]:
    """Return a path `questions.<index>.<field>` for each field that is missing or not valid."""
    return [
        f"questions.{index}.{field}"
        for index, question in enumerate(assessment.questions)
        for field in find_incomplete_fields(question)
    ]


def find_incomplete_fields(question: Question) -> Iterator[str]:
    if not question.prompt:
        yield "prompt"
    if question.type in CHOICE_TYPES and not has_options(question):
        yield "options"
    if not has_answer_key(question):
        yield "answerKey"


def has_options(question: Question) -> bool:
    options = question.options
    return len(options) >= MIN_OPTION_COUNT and all(option["text"] for option in options)


def has_answer_key(question: Question) -> bool:
    answer_key = question.answer_key
    option_ids = {option["id"] for option in question.options}
    match question.type:
        case QuestionType.MCQ:
            return len(answer_key) == 1 and option_ids.issuperset(answer_key)
        case QuestionType.MULTI:
            return bool(answer_key) and option_ids.issuperset(answer_key)
        case QuestionType.SHORT:
            return any(map(normalise_text, answer_key))
        case QuestionType.NUMERIC:
            return bool(answer_key) and None not in map(parse_number, answer_key)
        case QuestionType.LONG:
            return True
