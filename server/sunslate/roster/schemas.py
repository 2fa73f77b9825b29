from typing import Annotated
from uuid import UUID

from pydantic import Field

from sunslate.schemas import Label, RequestModel, Title

MAX_MEMBER_COUNT = 20_000

RequiredLabel = Annotated[Label, Field(min_length=1)]
RequiredTitle = Annotated[Title, Field(min_length=1)]
IdList = Annotated[list[UUID], Field(max_length=MAX_MEMBER_COUNT)]


class IdChanges(RequestModel):
    """An edit of a set of ids. Unlike a whole list, it keeps another manager's concurrent edit."""

    added: IdList = Field(default=[])
    removed: IdList = Field(default=[])
