from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidateAs

from sunslate.assessments.models import QuestionType
from sunslate.media.schemas import Media
from sunslate.schemas import ResponseModel

MAX_QUESTION_COUNT = 100
MAX_OPTION_COUNT = 10
MAX_TIME_LIMIT_MIN = 600


def build_decimal_validator(maximum: float) -> ValidateAs:
    """Read a JSON number from 0 to `maximum` as the decimal that it spells."""
    number_type = Annotated[float, Field(ge=0, le=maximum)]
    return ValidateAs(number_type, lambda number: Decimal(str(number)))


Points = Annotated[Decimal, build_decimal_validator(1000), Field(decimal_places=2)]
Tolerance = Annotated[Decimal, build_decimal_validator(1e40)]


class QuestionOption(ResponseModel):
    id: str
    text: str


class QuestionImage(ResponseModel):
    """Omits the file name, which can give the answer away."""

    url: str


class QuestionBase(ResponseModel):
    id: UUID
    assessment_id: UUID
    order: int
    type: QuestionType
    prompt: str
    options: list[QuestionOption]
    points: float


class QuestionPrompt(QuestionBase):
    """A question without its answer key."""

    image: QuestionImage | None


class AnswerKey(ResponseModel):
    correct: list[str]
    tolerance: float | None


class QuestionDetail(QuestionBase, AnswerKey):
    image: Media | None
