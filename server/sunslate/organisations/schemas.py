from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from sunslate.accounts.schemas import Name
from sunslate.schemas import RequestModel, ResponseModel
from sunslate.schools.schemas import SchoolSummary


@cache
def list_timezones() -> set[str]:
    # These two are files of the system's zoneinfo directory, but not geographic time zones.
    return available_timezones() - {"Factory", "localtime"}


def validate_timezone(timezone: str) -> str:
    if timezone not in list_timezones():
        raise ValueError("timezone must be an IANA time zone name")
    return timezone


class SchoolContent(RequestModel):
    name: Name
    timezone: Annotated[str, Field(max_length=60), AfterValidator(validate_timezone)]


class OrganisationCreation(RequestModel):
    """Creates a group if `group_name` is set, and a single school otherwise."""

    school: SchoolContent
    group_name: Name | None = None


class OrganisationUpdate(RequestModel):
    name: Name | None = None
    group_sharing: bool | None = None


class SchoolOverview(SchoolSummary):
    class_count: int
    teacher_count: int
    student_count: int


class SchoolOverviewList(ResponseModel):
    items: list[SchoolOverview]
