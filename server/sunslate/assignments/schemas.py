from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from sunslate.classes.schemas import ClassSummary, TimetableSlotDetail
from sunslate.media.videos import MAX_DURATION_SECONDS
from sunslate.plans.schemas import (
    MAX_ACTIVITY_COUNT,
    ActivityDetail,
    ActivitySummary,
)
from sunslate.schemas import Page, PageQuery, RequestModel, ResponseModel, Title
from sunslate.schools.schemas import MembershipName

Second = Annotated[int, Field(ge=0, le=MAX_DURATION_SECONDS)]
Deadline = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]


class AssignmentDates(RequestModel):
    start_date: date = Field(gt=date(2000, 1, 1))
    due_at: Deadline


class TimeWindow(RequestModel):
    opens_at: Deadline
    closes_at: Deadline


class AssignmentCreation(AssignmentDates):
    """`assessmentWindows` replaces, for these classes, the default window of each assessment id."""

    plan_id: UUID
    class_ids: list[UUID] = Field(min_length=1, max_length=50)
    assessment_windows: dict[UUID, TimeWindow] = Field(default={}, max_length=MAX_ACTIVITY_COUNT)


class AssignablePlanQuery(PageQuery):
    search: Title = ""


class ProgressReport(RequestModel):
    """A video reports its playback. For any other activity, a report means that it is complete."""

    played_ranges: list[tuple[Second, Second]] = Field(default=[], max_length=2000)
    position_sec: Second = 0
    duration_sec: Second = 0


class AssignmentSummary(ResponseModel):
    id: UUID
    plan_id: UUID
    class_id: UUID
    title: str
    start_date: date
    due_at: datetime


class AssignmentList(ResponseModel):
    items: list[AssignmentSummary]


class AssignablePlan(ResponseModel):
    id: UUID
    title: str
    subject: str
    grade: str


class AssignablePlanPage(Page):
    items: list[AssignablePlan]


class Progress(ResponseModel):
    assignment_id: UUID
    activity_id: UUID
    student_id: UUID
    percent: int
    completed_at: datetime | None
    played_ranges: list[tuple[int, int]]
    position_sec: int


class CompletionChange(ResponseModel):
    """The payload of the socket event `completion:change`."""

    class_id: UUID


class StudentAssignment(AssignmentSummary):
    """`exemptActivityIds` are the home activities that were due, or closed, before enrolment."""

    school_class: ClassSummary
    objectives: str
    activities: list[ActivityDetail]
    exempt_activity_ids: list[UUID]
    removed_activities: list[ActivityDetail]
    progress: list[Progress]


class AssignmentProgress(ResponseModel):
    """The counts are of the home activities that are required of the student."""

    assignment: AssignmentSummary
    completed_count: int
    required_count: int


class AssignmentProgressPage(Page):
    items: list[AssignmentProgress]


class DueActivity(ResponseModel):
    """`dueAt` is an assessment's closing time for the student, or else the assignment's."""

    due_at: datetime
    assignment: AssignmentSummary
    school_class: ClassSummary
    activity: ActivitySummary
    percent: int


class DueActivityPage(Page):
    items: list[DueActivity]


class AssignmentCompletion(ResponseModel):
    assignment: AssignmentSummary
    completion_percent: float | None


class StudentCompletion(ResponseModel):
    student: MembershipName
    completion_percent: float | None


class StudentProgress(StudentCompletion):
    """`percentByActivity` has exactly the activities that are required of the student."""

    percent_by_activity: dict[UUID, int]


class AssignmentReport(AssignmentCompletion):
    school_class: ClassSummary
    activities: list[ActivitySummary]
    students: list[StudentProgress]


class ClassCompletion(ResponseModel):
    school_class: ClassSummary
    completion_percent: float | None
    assignments: list[AssignmentCompletion]
    students: list[StudentCompletion]


class ClassOverview(ResponseModel):
    """A class with its latest started assignment. A student gets their own completion only."""

    school_class: ClassSummary
    teachers: list[MembershipName]
    timetable: list[TimetableSlotDetail]
    student_count: int
    current: AssignmentCompletion | None


class ClassOverviewList(ResponseModel):
    items: list[ClassOverview]
