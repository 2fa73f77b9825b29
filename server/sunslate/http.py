"""Request size limits, and the encoding and headers of responses."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

import orjson
from flask import Response, request
from flask.json.provider import DefaultJSONProvider
from werkzeug.sansio.response import Response as BaseResponse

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


class OrjsonResponseProvider(DefaultJSONProvider):
    """Encodes responses with orjson, which is ten times faster for a page of strokes.

    orjson refuses lone surrogates and integers over 64 bits. Validation rejects both: every field
    of a request has a limit, and pydantic accepts only valid Unicode for a string with one.
    """

    def response(self, *args: object, **kwargs: object) -> BaseResponse:
        [body] = args
        return Response(orjson.dumps(body), mimetype=self.mimetype)


def add_privacy_headers(response: Response) -> Response:
    """Keep responses out of HTTP caches, which outlive a sign-out on a shared tablet."""
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "no-referrer"
    return response
