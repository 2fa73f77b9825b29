from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from sunslate.assessments.models import QuestionType
from sunslate.assessments.schemas import (
    MAX_OPTION_COUNT,
    MAX_QUESTION_COUNT,
    MAX_TIME_LIMIT_MIN,
    Points,
    QuestionDetail,
    Tolerance,
)
from sunslate.assignments.schemas import Deadline
from sunslate.schemas import UNIQUE_IDS, RequestModel, ResponseModel
from sunslate.versions import Version

Prompt = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=300)]


class OptionContent(RequestModel):
    id: str = Field(min_length=1, max_length=36)
    text: ShortText


class QuestionScoring(RequestModel):
    """The part of a question that decides scores."""

    correct: list[ShortText] = Field(max_length=MAX_OPTION_COUNT)
    tolerance: Tolerance | None = None
    points: Points


class QuestionContent(QuestionScoring):
    """A question as the builder holds it. The app generates the ids."""

    id: UUID
    type: QuestionType
    prompt: Prompt
    image_id: UUID | None = None
    options: Annotated[list[OptionContent], Field(max_length=MAX_OPTION_COUNT), UNIQUE_IDS]


class AssessmentSave(RequestModel):
    """The whole content of an assessment. `version` and `saveId` work as in `PlanSave`."""

    version: Version
    save_id: UUID
    time_limit_min: int | None = Field(gt=0, le=MAX_TIME_LIMIT_MIN)
    attempts_allowed: int = Field(ge=1, le=3)
    opens_at: Deadline | None
    closes_at: Deadline | None
    show_answers: bool
    questions: Annotated[list[QuestionContent], Field(max_length=MAX_QUESTION_COUNT), UNIQUE_IDS]

    @model_validator(mode="after")
    def require_whole_window(self) -> Self:
        if (self.opens_at is None) != (self.closes_at is None):
            raise ValueError("opensAt and closesAt must both be set or both be null")
        return self


class AssessmentSettings(ResponseModel):
    id: UUID
    title: str
    time_limit_min: int | None
    attempts_allowed: int
    opens_at: datetime | None
    closes_at: datetime | None
    show_answers: bool
    question_count: int
    max_score: float


class AssessmentDetail(AssessmentSettings):
    owner_id: UUID
    version: int
    last_save_id: UUID | None
    is_published: bool
    has_attempts: bool
    questions: list[QuestionDetail]


class PlanAssessment(AssessmentSettings):
    has_revealed_answers: bool


class PlanAssessmentList(ResponseModel):
    items: list[PlanAssessment]


class RegradeOutcome(ResponseModel):
    """How many scores a correction changes, and how many of those were already released."""

    changed_count: int
    released_count: int
