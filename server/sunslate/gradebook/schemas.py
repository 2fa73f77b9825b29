from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from operator import not_
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from sunslate.assessments.schemas import MAX_QUESTION_COUNT, MAX_TIME_LIMIT_MIN, Points
from sunslate.assignments.schemas import Deadline
from sunslate.classes.schemas import ClassSummary
from sunslate.schemas import Page, RequestModel, ResponseModel
from sunslate.schools.schemas import MembershipName
from sunslate.submissions.models import LateAnswerStatus
from sunslate.submissions.schemas import GradedAnswer, ScoredSubmission, SubmissionSummary
from sunslate.versions import Version

Comment = Annotated[str, StringConstraints(strip_whitespace=True, max_length=5000)]


class CellState(StrEnum):
    NOT_REQUIRED = "notRequired"
    NOT_STARTED = "notStarted"
    MISSING = "missing"
    IN_PROGRESS = "inProgress"
    SUBMITTED = "submitted"
    GRADED = "graded"
    RELEASED = "released"


class SubmissionVersion(RequestModel):
    """The `version` of the submission that the teacher is looking at."""

    version: Version


class AnswerGrade(RequestModel):
    """`points` of null returns the answer to automatic grading."""

    question_id: UUID
    points: Points | None
    comment: Comment = ""


class GradeSave(SubmissionVersion):
    feedback: Comment
    answers: list[AnswerGrade] = Field(max_length=MAX_QUESTION_COUNT)


class LateAnswerDecision(RequestModel):
    is_counted: bool


class BulkRelease(RequestModel):
    assessment_ids: list[UUID] = Field(min_length=1, max_length=500)


class OverrideSave(RequestModel):
    extra_time_min: int = Field(default=0, ge=0, le=MAX_TIME_LIMIT_MIN)
    extra_attempts: int = Field(default=0, ge=0, le=10)
    closes_at: Deadline | None = None


class OverrideDetail(ResponseModel):
    extra_time_min: int
    extra_attempts: int
    closes_at: datetime | None


class BulkReleaseOutcome(ResponseModel):
    """`skippedCount` counts graded submissions with late answers that no teacher has opened."""

    released_count: int
    skipped_count: int


class LateAnswerDetail(ResponseModel):
    id: UUID
    value: list[str]
    received_at: datetime
    status: LateAnswerStatus


class ReviewedAnswer(GradedAnswer):
    auto_points: float | None
    is_manually_graded: bool
    on_time_value: list[str]
    on_time_received_at: datetime | None
    late_answers: list[LateAnswerDetail]


class SubmissionReview(ScoredSubmission):
    version: int
    has_unseen_answers: bool
    student: MembershipName
    answers: dict[UUID, list[str]]
    items: list[ReviewedAnswer]
    attempts: list[SubmissionSummary]
    recent_feedback: list[str]


class GradebookColumn(ResponseModel):
    assignment_id: UUID
    assessment_id: UUID
    owner_id: UUID
    title: str
    time_limit_min: int | None
    attempts_allowed: int
    opens_at: datetime
    closes_at: datetime
    is_removed: bool
    releasable_count: int
    held_count: int


# A year's gradebook has thousands of cells, and a dataclass is cheaper to build than a model.
@dataclass(slots=True)
class GradebookCell:
    """Shows the attempt that needs the teacher, or else the highest released one.

    `isLate`, `hasUnseenAnswers` and `override` are omitted unless they are set.
    """

    state: CellState
    submission_id: str | None = None
    percent: float | None = None
    # The percentage of the highest released attempt, for the average and the export.
    result_percent: Annotated[float | None, Field(exclude=True)] = None
    is_late: Annotated[bool, Field(exclude_if=not_)] = False
    has_unseen_answers: Annotated[bool, Field(exclude_if=not_)] = False
    override: Annotated[OverrideDetail | None, Field(exclude_if=not_)] = None


class GradebookRow(ResponseModel):
    student: MembershipName
    is_enrolled: bool
    average_percent: float | None
    cells: list[GradebookCell]


class Gradebook(ResponseModel):
    school_class: ClassSummary
    columns: list[GradebookColumn]
    rows: list[GradebookRow]


class GradingQueueItem(ResponseModel):
    school_class: ClassSummary
    assessment_id: UUID
    title: str
    to_grade_count: int
    to_release_count: int


class GradingQueuePage(Page):
    items: list[GradingQueueItem]
