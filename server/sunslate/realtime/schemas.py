from pydantic import Field

from sunslate.schemas import RequestModel


class SocketHandshake(RequestModel):
    token: str = Field(max_length=200)
    membership_id: str | None = Field(default=None, max_length=36)
