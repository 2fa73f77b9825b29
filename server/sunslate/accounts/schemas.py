from uuid import UUID

from pydantic import Field

from sunslate.auth.models import Language
from sunslate.schemas import Email, RequestModel, ResponseModel
from sunslate.schools.schemas import OwnMembership


class Credentials(RequestModel):
    email: Email
    password: str = Field(max_length=200)


class ProfileUpdate(RequestModel):
    language: Language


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


class SignInResult(Account):
    token: str
