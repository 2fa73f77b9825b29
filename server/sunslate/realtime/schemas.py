from pydantic import Field

from sunslate.errors import ErrorBody
from sunslate.schemas import RequestModel, ResponseModel


class SocketHandshake(RequestModel):
    token: str = Field(max_length=200)
    membership_id: str | None = Field(default=None, max_length=36)


class SocketRefusal(ResponseModel):
    """The acknowledgement of an event that failed. `status` is the HTTP equivalent."""

    status: int
    error: ErrorBody
