from typing import cast

from flask import request


def get_socket_id() -> str:
    """Return the id that Flask-SocketIO sets on `request` for the current event."""
    return cast(str, request.sid)  # type: ignore[attr-defined]
