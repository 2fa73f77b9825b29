from pydantic import Field

from sunslate.schemas import RequestModel


class AccessCodeCredentials(RequestModel):
    code: str = Field(max_length=60)
