"""The rules that compare an answer with an answer key. All are pure and accept any text."""

import unicodedata
from collections.abc import Sequence
from decimal import MAX_PREC, Decimal, localcontext

from sunslate.assessments.models import Question, QuestionType
from sunslate.assessments.numbers import parse_number

STRAIGHT_QUOTES = str.maketrans(
    "\u2018\u2019\u201a\u201b\u201c\u201d\u201e\u201f", "'" * 4 + '"' * 4
)
INVISIBLE_CATEGORY = "Cf"
# Normalising a run of combining marks takes quadratic time, so longer text skips it.
MAX_SHORT_ANSWER_LENGTH = 2000


def grade_answer(question: Question, value: Sequence[str]) -> Decimal | None:
    """Return the points that `value` earns, or None if a teacher has to grade `question`."""
    text = "".join(value)
    match question.type:
        case QuestionType.MCQ | QuestionType.MULTI:
            is_correct = is_choice_correct(value, question.answer_key)
        case QuestionType.SHORT:
            is_correct = is_short_answer_correct(text, question.answer_key)
        case QuestionType.NUMERIC:
            is_correct = is_numeric_answer_correct(text, question.answer_key, question.tolerance)
        case QuestionType.LONG:
            return None
    return question.points if is_correct else Decimal(0)


def is_choice_correct(option_ids: Sequence[str], correct_option_ids: Sequence[str]) -> bool:
    return bool(option_ids) and set(option_ids) == set(correct_option_ids)


def is_numeric_answer_correct(
    answer: str, accepted_answers: Sequence[str], tolerance: Decimal | None
) -> bool:
    """Return whether `answer` is within `tolerance` of any accepted value. None means exact."""
    number = parse_number(answer)
    if number is None:
        return False
    # The default context would round a difference to 28 digits.
    with localcontext(prec=MAX_PREC):
        return any(
            accepted is not None and abs(number - accepted) <= (tolerance or 0)
            for accepted in map(parse_number, accepted_answers)
        )


def is_short_answer_correct(answer: str, accepted_answers: Sequence[str]) -> bool:
    text = normalise_text(answer)
    return text != "" and text in map(normalise_text, accepted_answers)


def normalise_text(text: str) -> str:
    """Remove differences of Unicode form, case, whitespace, quote style and invisible marks."""
    text = " ".join(text.split())
    if len(text) > MAX_SHORT_ANSWER_LENGTH:
        return text.casefold()
    visible_text = "".join(
        character for character in text if unicodedata.category(character) != INVISIBLE_CATEGORY
    )
    # Case folding can denormalise text, so Unicode's caseless match normalises on both sides of it.
    folded_text = unicodedata.normalize(
        "NFKD", unicodedata.normalize("NFKD", visible_text).casefold()
    )
    return " ".join(folded_text.translate(STRAIGHT_QUOTES).split())
