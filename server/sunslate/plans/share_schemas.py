from datetime import datetime
from uuid import UUID

from pydantic import Field

from sunslate.plans.models import SharePermission
from sunslate.schemas import Page, PageQuery, RequestModel, ResponseModel
from sunslate.schools.schemas import MembershipName, SchoolSummary

MAX_SHARE_COUNT = 200


class ColleagueQuery(PageQuery):
    search: str = Field(default="", max_length=100)


class PlanShareChange(RequestModel):
    """A null `permission` revokes the share."""

    to_id: UUID
    permission: SharePermission | None


class PlanShareUpdate(RequestModel):
    """Shares that `changes` does not name stay as they are."""

    changes: list[PlanShareChange] = Field(max_length=MAX_SHARE_COUNT)


class Colleague(MembershipName):
    school: SchoolSummary


class ColleaguePage(Page):
    items: list[Colleague]


class PlanShareDetail(ResponseModel):
    id: UUID
    plan_id: UUID
    from_id: UUID
    to_id: UUID
    permission: SharePermission
    created_at: datetime
    recipient: Colleague


class PlanShareList(ResponseModel):
    items: list[PlanShareDetail]
