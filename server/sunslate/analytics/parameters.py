"""The query parameters of the reports."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from sunslate.schemas import Label, PageQuery, RequestModel

MAX_DAY_COUNT = 731

FilterLabel = Annotated[Label, Field(pattern=r"^[^\x00]*$")]
ReportDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2200, 1, 1))]


class DateRangeQuery(RequestModel):
    """`startDate` to `endDate` if they are given, or else the `dayCount` days that end today."""

    day_count: int = Field(default=90, ge=1, le=MAX_DAY_COUNT)
    start_date: ReportDate | None = None
    end_date: ReportDate | None = None

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        if self.start_date is None and self.end_date is None:
            return self
        if self.start_date is None or self.end_date is None:
            raise ValueError("startDate and endDate must be given together")
        if not 0 <= (self.end_date - self.start_date).days < MAX_DAY_COUNT:
            raise ValueError(f"startDate to endDate must span 1 to {MAX_DAY_COUNT} days")
        return self


class FilterOptionsQuery(RequestModel):
    school_id: UUID | None = None


class DashboardQuery(FilterOptionsQuery, DateRangeQuery):
    grade: FilterLabel = ""
    subject: FilterLabel = ""


class StudentReportQuery(DateRangeQuery):
    class_id: UUID | None = None


class TeacherSortKey(StrEnum):
    NAME = "name"
    PLANS_CREATED = "plansCreated"
    SESSIONS_RUN = "sessionsRun"
    ASSESSMENTS_GRADED = "assessmentsGraded"
    ACTIVE_DAYS = "activeDays"


class TeacherQuery(DashboardQuery):
    sort_key: TeacherSortKey = TeacherSortKey.NAME
    is_descending: bool = False


class TeacherPageQuery(TeacherQuery, PageQuery):
    pass
