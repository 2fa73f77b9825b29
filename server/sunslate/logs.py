"""The log format, the request log, and the removal of users' data from logged errors."""

import logging
from time import perf_counter

from flask import Flask, Response, g, request
from psycopg import Error as DriverError
from sqlalchemy import Engine, event
from sqlalchemy.engine import ExceptionContext

logger = logging.getLogger("sunslate.requests")

# The starts of the messages that Flask and gunicorn log with an unhandled exception.
FAILURE_MESSAGE_PREFIXES = ("Exception on ", "Error handling request")


def configure_logging(app: Flask, log_level: str) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("sunslate").setLevel(log_level)
    logging.getLogger("gunicorn.error").addFilter(remove_request_url)
    app.logger.addFilter(remove_request_url)
    app.before_request(start_request_timer)
    app.after_request(log_request)


def start_request_timer() -> None:
    g.request_started_at = perf_counter()


def log_request(response: Response) -> Response:
    """Log the route's pattern and not its URL, which can contain a token."""
    duration_ms = (perf_counter() - g.request_started_at) * 1000
    logger.info(
        "%s %s %d %.0f ms", request.method, request.url_rule, response.status_code, duration_ms
    )
    return response


def remove_request_url(record: logging.LogRecord) -> bool:
    """Replace the message of an unhandled exception, because its URL can contain a token."""
    if str(record.msg).startswith(FAILURE_MESSAGE_PREFIXES):
        record.msg, record.args = "Error handling request", ()
    return True


@event.listens_for(Engine, "handle_error")
def remove_database_error_detail(context: ExceptionContext) -> None:
    """Keep only an error's primary message. Its DETAIL and CONTEXT lines quote the row's values."""
    error = context.original_exception
    if isinstance(error, DriverError) and error.diag.message_primary:
        error.args = (error.diag.message_primary,)
        if context.sqlalchemy_exception:
            context.sqlalchemy_exception.args = error.args
