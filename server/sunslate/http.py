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
    """Encodes responses with orjson, which is ten times faster for a page of strokes."""

    def response(self, *args: object, **kwargs: object) -> BaseResponse:
        [body] = args
        try:
            return Response(orjson.dumps(body), mimetype=self.mimetype)
        except orjson.JSONEncodeError:
            # orjson refuses lone surrogates and integers of more than 64 bits.
            return super().response(*args, **kwargs)


def add_privacy_headers(response: Response) -> Response:
    """Keep responses out of HTTP caches, which outlive a sign-out on a shared tablet."""
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "no-referrer"
    return response
