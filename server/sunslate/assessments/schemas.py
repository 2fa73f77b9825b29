from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sunslate.assessments.models import QuestionType
from sunslate.media.schemas import Media
from sunslate.schemas import ResponseModel

MAX_QUESTION_COUNT = 100
MAX_OPTION_COUNT = 10
MAX_TIME_LIMIT_MIN = 600

Points = Annotated[Decimal, Field(ge=0, le=1000, decimal_places=2)]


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
