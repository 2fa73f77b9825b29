from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from sunslate.auth.models import Language
from sunslate.schemas import Email, RequestModel, ResponseModel
from sunslate.schools.schemas import OwnMembership

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
Password = Annotated[str, Field(max_length=200)]


class EmailAddress(RequestModel):
    email: Email


class Credentials(EmailAddress):
    password: Password


class EmailTokenRequest(EmailAddress):
    language: Language = Language.ENGLISH


class EmailTokenReference(RequestModel):
    token: str = Field(max_length=200)


class EmailTokenRedemption(EmailTokenReference):
    """`name` and `language` apply to a new account. An invitation supplies the name itself."""

    password: Password
    name: Name | None = None
    language: Language = Language.ENGLISH


class PasswordChange(RequestModel):
    current_password: Password
    new_password: Password


class ProfileUpdate(RequestModel):
    name: Name | None = None
    language: Language | None = None


class EmailTokenDetail(ResponseModel):
    """`membership_id` and `school_name` are set for an invitation."""

    email: str
    has_account: bool
    membership_id: UUID | None
    school_name: str | None


class UserProfile(ResponseModel):
    id: UUID
    name: str
    email: str
    language: Language


class Account(ResponseModel):
    """Who is signed in. With an access code, `user` is null and `id` is the membership's."""

    id: UUID
    user: UserProfile | None
    memberships: list[OwnMembership]
    can_create_organisation: bool


class SignInResult(Account):
    token: str
