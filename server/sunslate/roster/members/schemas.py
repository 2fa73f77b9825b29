from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from sunslate.classes.schemas import ClassSummary
from sunslate.roster.schemas import IdChanges, IdList, RequiredLabel, RequiredTitle
from sunslate.schemas import Email, Page, PageQuery, RequestModel, ResponseModel
from sunslate.schools.models import MembershipStatus, Role
from sunslate.schools.schemas import MembershipName

MAX_PAGE_SIZE = 1_000


class MemberSave(RequestModel):
    """A student without `email` gets an access code."""

    display_name: RequiredTitle
    email: Email | None
    role: Role
    external_id: RequiredLabel | None = None
    classes: IdChanges = IdChanges()

    @model_validator(mode="after")
    def check_student_fields(self) -> Self:
        if self.role is not Role.STUDENT and (self.email is None or self.external_id):
            raise ValueError(f"Role {self.role} requires email and takes no externalId")
        return self


class MemberPageQuery(PageQuery):
    """The app searches the whole roster on the device, so it loads large pages."""

    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class MemberRemoval(RequestModel):
    plan_recipient_id: UUID | None = None


class InvitationResend(RequestModel):
    membership_ids: IdList


class InvitationResendResult(ResponseModel):
    invitation_count: int


class MemberSummary(MembershipName):
    email: str | None
    role: Role
    status: MembershipStatus
    external_id: str | None


class MemberListItem(MemberSummary):
    class_codes: list[str]


class MemberPage(Page):
    items: list[MemberListItem]
    total_count: int


class MemberInvitation(ResponseModel):
    created_at: datetime
    expires_at: datetime


class MemberDetail(ResponseModel):
    """`invitation` is null once it has been accepted or has expired."""

    member: MemberSummary
    classes: list[ClassSummary]
    invitation: MemberInvitation | None
    has_access_code: bool
    has_user: bool
    is_editable: bool
    assignable_roles: list[Role]
    plan_count: int
