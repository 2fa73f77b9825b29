"""What a student sends and receives. Only `Result` and `ResultSummary` can hold a score."""

import re
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from sunslate.assessments.schemas import (
    MAX_OPTION_COUNT,
    MAX_QUESTION_COUNT,
    AnswerKey,
    QuestionPrompt,
)
from sunslate.classes.schemas import ClassSummary
from sunslate.schemas import Page, RequestModel, ResponseModel
from sunslate.submissions.models import SubmissionStatus

MAX_ANSWER_LENGTH = 10_000
MAX_REVISION = 2**53 - 1
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def remove_unstorable_characters(text: object) -> object:
    """Drop NUL and lone surrogates, for which PostgreSQL would refuse the whole answer."""
    return UNSTORABLE_CHARACTERS.sub("", text) if isinstance(text, str) else text


AnswerText = Annotated[
    str, Field(max_length=MAX_ANSWER_LENGTH), BeforeValidator(remove_unstorable_characters)
]


class Availability(StrEnum):
    OPEN = "open"
    NOT_OPEN = "notOpen"
    CLOSED = "closed"
    NO_ATTEMPTS_LEFT = "noAttemptsLeft"


class AttemptStart(RequestModel):
    assignment_id: UUID
    assessment_id: UUID


class AnswerSave(RequestModel):
    """`revision` is the time of the edit in server milliseconds, which orders it across devices."""

    question_id: UUID
    value: list[AnswerText] = Field(max_length=MAX_OPTION_COUNT)
    revision: int = Field(gt=0, le=MAX_REVISION)


class AttemptSave(RequestModel):
    """Answers that are not listed, and the flags if they are omitted, stay as they are."""

    answers: list[AnswerSave] = Field(default=[], max_length=MAX_QUESTION_COUNT)
    flagged_question_ids: list[UUID] | None = Field(default=None, max_length=MAX_QUESTION_COUNT)


class SubmissionSummary(ResponseModel):
    id: UUID
    assessment_id: UUID
    assignment_id: UUID
    student_id: UUID
    attempt: int
    status: SubmissionStatus
    started_at: datetime
    deadline_at: datetime
    submitted_at: datetime | None
    is_confirmed: bool
    is_late: bool


class Attempt(SubmissionSummary):
    title: str
    is_timed: bool
    server_time: datetime
    questions: list[QuestionPrompt]
    answers: dict[UUID, list[str]]
    revisions: dict[UUID, int]
    flagged_question_ids: list[UUID]


class AssessmentChange(ResponseModel):
    """The payload of the socket event `assessment:change`."""

    assessment_id: UUID


class AttemptChange(ResponseModel):
    """The payload of the socket event `attempt:change`."""

    submission_id: UUID


class ScoredSubmission(SubmissionSummary):
    title: str
    auto_score: float
    manual_score: float | None
    total_score: float
    max_score: float
    percent: float | None
    feedback: str


class ResultSummary(ScoredSubmission):
    school_class: ClassSummary
    released_at: datetime


class ResultPage(Page):
    items: list[ResultSummary]


class GradedAnswer(ResponseModel):
    question: QuestionPrompt
    answer_key: AnswerKey | None
    value: list[str]
    points: float | None
    comment: str


class Result(ResultSummary):
    """`answersVisibleAt` is set while the answer key is still to be revealed."""

    answers: dict[UUID, list[str]]
    items: list[GradedAnswer]
    answers_visible_at: datetime | None


class AttemptRules(ResponseModel):
    """An assessment's settings for one student, with the class's window and the override."""

    opens_at: datetime | None
    closes_at: datetime
    time_limit_min: int | None
    attempts_allowed: int
    is_withdrawn: bool


class AssessmentOverview(AttemptRules):
    id: UUID
    title: str
    school_class: ClassSummary
    question_count: int
    max_score: float
    show_answers: bool
    availability: Availability
    server_time: datetime
    attempts: list[SubmissionSummary]
    results: list[ResultSummary]
