"""Request size limits and response headers."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import Response, request

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

NO_CONTENT = ""


def allow_request_size(
    max_bytes: int,
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Raise the body limit of one view to `max_bytes`. Apply it above `blueprint.input`."""

    def wrap_view(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            request.max_content_length = max_bytes
            return view(*args, **kwargs)

        return call_view

    return wrap_view


def add_privacy_headers(response: Response) -> Response:
    """Keep responses out of HTTP caches, which outlive a sign-out on a shared tablet."""
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "no-referrer"
    return response
