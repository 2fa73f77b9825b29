from enum import StrEnum
from uuid import UUID

from pydantic import Field

from sunslate.auth.models import Language
from sunslate.schemas import RequestModel, ResponseModel
from sunslate.schools.schemas import MembershipName


class PrintoutScope(StrEnum):
    CLASS = "class"
    STUDENT = "student"
    UNENROLLED = "unenrolled"


class AccessCodeCredentials(RequestModel):
    code: str = Field(max_length=60)


class PrintoutRequest(RequestModel):
    """`targetId` is the id of the class, of the student or, for `unenrolled`, of the school."""

    scope: PrintoutScope
    target_id: UUID
    language: Language = Language.ENGLISH


class PrintoutLink(ResponseModel):
    url: str


class AccessCodeDetail(ResponseModel):
    student: MembershipName
    school_name: str
    code: str
    qr_svg: str


class AccessCodeHolderList(ResponseModel):
    items: list[MembershipName]
