"""The API's one error shape. The app translates `code`; `message` is for developers."""

from collections.abc import Sequence
from typing import cast

from apiflask import APIFlask, HTTPError
from flask import request
from flask.typing import ResponseReturnValue
from psycopg.errors import UniqueViolation
from redis import RedisError
from sqlalchemy.exc import DataError, IntegrityError, OperationalError
from werkzeug.exceptions import BadRequest, HTTPException

from sunslate.schemas import ResponseModel

ERROR_CODES_BY_STATUS = {
    404: "not_found",
    413: "request_too_large",
    429: "rate_limited",
    500: "internal_error",
}


class FieldError(ResponseModel):
    field: str
    message: str


class ErrorBody(ResponseModel):
    code: str
    message: str
    field_errors: list[FieldError]


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, field_errors: Sequence[FieldError] = ()) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, field_errors=list(field_errors))


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(self, message: str, code: str = "forbidden") -> None:
        super().__init__(code, message)


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, message: str, code: str = "not_found") -> None:
        super().__init__(code, message)


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class UnavailableError(ApiError):
    status_code = 503


def render_api_error(error: ApiError) -> ResponseReturnValue:
    return error.body.model_dump(), error.status_code


def render_validation_error(error: HTTPError) -> ResponseReturnValue:
    messages_by_location = cast(dict[str, dict[str, list[str]]], error.detail)
    field_errors = [
        FieldError(field=field, message=messages[0])
        for messages_by_field in messages_by_location.values()
        for field, messages in messages_by_field.items()
    ]
    return render_api_error(
        InvalidInputError("invalid_input", "The request does not match its schema", field_errors)
    )


def render_http_exception(error: HTTPException) -> ResponseReturnValue:
    status_code = error.code or 500
    code = ERROR_CODES_BY_STATUS.get(status_code, "bad_request")
    return ApiError(code, error.name).body.model_dump(), status_code


def render_data_error(_error: DataError) -> ResponseReturnValue:
    return render_api_error(
        InvalidInputError("invalid_input", "A value is out of range or has a NUL character")
    )


def render_integrity_error(error: IntegrityError) -> ResponseReturnValue:
    """Answer the request that lost a race for a unique value. Other violations are bugs."""
    if not isinstance(error.orig, UniqueViolation):
        raise error
    return render_api_error(
        ConflictError("conflict", f"Unique constraint {error.orig.diag.constraint_name} failed")
    )


def render_recursion_error(_error: RecursionError) -> ResponseReturnValue:
    return render_api_error(ApiError("bad_request", "The JSON body is nested too deeply"))


def require_utf8_query_string() -> None:
    """`request.args` would raise UnicodeDecodeError, which is answered with status 500."""
    try:
        request.query_string.decode()
    except UnicodeDecodeError as error:
        raise BadRequest from error


def register_error_handlers(app: APIFlask) -> None:
    def render_operational_error(error: OperationalError) -> ResponseReturnValue:
        app.logger.error("Database operation failed: %s", error.orig)
        return render_api_error(UnavailableError("unavailable", "The database is unavailable"))

    def render_redis_error(error: RedisError) -> ResponseReturnValue:
        app.logger.error("Redis operation failed: %s", error)
        return render_api_error(UnavailableError("unavailable", "Redis is unavailable"))

    app.before_request(require_utf8_query_string)
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPError, render_validation_error)
    app.register_error_handler(HTTPException, render_http_exception)
    app.register_error_handler(DataError, render_data_error)
    app.register_error_handler(IntegrityError, render_integrity_error)
    app.register_error_handler(OperationalError, render_operational_error)
    app.register_error_handler(RedisError, render_redis_error)
    app.register_error_handler(RecursionError, render_recursion_error)
