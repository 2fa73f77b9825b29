"""A percentage or a change is null when there is no data to calculate it from."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sunslate.analytics.date_ranges import TrendInterval
from sunslate.assignments.schemas import AssignmentSummary
from sunslate.classes.schemas import ClassSummary
from sunslate.schemas import Page, ResponseModel
from sunslate.schools.models import MembershipStatus
from sunslate.schools.schemas import MembershipName


class FilterOptions(ResponseModel):
    grades: list[str]
    subjects: list[str]


class DateRange(ResponseModel):
    start_date: date
    end_date: date


class DateRangeDetail(DateRange):
    interval: TrendInterval


class Performance(ResponseModel):
    average_percent: float | None
    completion_percent: float | None


class PerformancePoint(DateRange):
    performance: Performance


class PerformanceSummary(ResponseModel):
    """A change is in percentage points, from the previous date range of the same length."""

    date_range: DateRangeDetail
    performance: Performance
    average_change: float | None
    completion_change: float | None
    trend: list[PerformancePoint]


class SubjectPerformance(ResponseModel):
    subject: str
    performance: Performance


class ComparisonLevel(StrEnum):
    SCHOOL = "school"
    CLASS = "class"


class ComparisonRow(ResponseModel):
    """A school or a class. `schoolClass` and `teachers` are set for a class only."""

    id: UUID
    name: str
    student_count: int
    performance: Performance
    school_class: ClassSummary | None
    teachers: list[MembershipName]


class Comparison(ResponseModel):
    level: ComparisonLevel
    student_count: int
    rows: list[ComparisonRow]


class PerformanceDashboard(ResponseModel):
    summary: PerformanceSummary
    subjects: list[SubjectPerformance]
    comparison: Comparison


class AtRiskTotal(ResponseModel):
    count: int | None
    change: int | None


class AtRiskCounts(AtRiskTotal):
    """`countsById` has the id of each comparison row that has data."""

    counts_by_id: dict[UUID, int]


class RiskReason(StrEnum):
    LOW_AVERAGE = "lowAverage"
    LOW_COMPLETION = "lowCompletion"


class StudentStanding(ResponseModel):
    """The student is at risk if `riskReasons` is not empty."""

    student: MembershipName
    performance: Performance
    due_completion_percent: float | None
    missed_assessment_count: int
    risk_reasons: list[RiskReason]


class ClassStudentStanding(StudentStanding):
    is_enrolled: bool


class AssessmentAverage(ResponseModel):
    assignment_id: UUID
    assessment_id: UUID
    title: str
    start_date: date
    result_count: int
    average_percent: float | None
    distribution: list[int]


class ClassReport(ResponseModel):
    school_class: ClassSummary
    summary: PerformanceSummary
    at_risk: AtRiskTotal
    student_count: int
    students: list[ClassStudentStanding]
    assessments: list[AssessmentAverage]
    distribution: list[int]


class WrongAnswer(ResponseModel):
    text: str
    student_count: int


class QuestionAccuracy(ResponseModel):
    """`accuracyPercent` is the share of the question's points that its graded answers earned."""

    question_id: UUID
    number: int
    prompt: str
    accuracy_percent: float | None
    commonest_wrong_answer: WrongAnswer | None


class QuestionAccuracyList(ResponseModel):
    items: list[QuestionAccuracy]


class AssessmentResult(ResponseModel):
    submission_id: UUID
    title: str
    percent: float | None
    class_average_percent: float | None


class StudentAssignmentRow(ResponseModel):
    assignment: AssignmentSummary
    school_class: ClassSummary
    performance: Performance
    results: list[AssessmentResult]


class StudentReport(ResponseModel):
    """`classes` lists the student's classes that the reader may select."""

    standing: StudentStanding
    classes: list[ClassSummary]
    summary: PerformanceSummary
    assignments: list[StudentAssignmentRow]


class AssignmentReadiness(ResponseModel):
    assignment: AssignmentSummary
    student_count: int
    finished_count: int
    in_progress: list[MembershipName]
    not_started: list[MembershipName]
    most_missed_question: QuestionAccuracy | None
    reminder_sent_at: datetime | None


class ClassReadinessSummary(ResponseModel):
    """`current` is null if no started assignment has home activities."""

    current: AssignmentReadiness | None


class ReminderReceipt(ResponseModel):
    recipient_count: int


class UsageCounts(ResponseModel):
    plans_created: int = 0
    sessions_run: int = 0
    assessments_graded: int = 0
    active_days: int = 0


class UsagePoint(DateRange):
    counts: UsageCounts


class UsageSummary(ResponseModel):
    date_range: DateRangeDetail
    totals: UsageCounts
    changes: UsageCounts | None
    trend: list[UsagePoint]


class TeacherUsage(UsageCounts):
    id: UUID
    name: str
    school_name: str
    status: MembershipStatus
    last_active_date: date | None


class TeacherUsagePage(Page):
    items: list[TeacherUsage]
