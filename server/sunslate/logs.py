"""Log format and the request log."""

import logging
from time import perf_counter

from flask import Flask, Response, g, request

logger = logging.getLogger("sunslate.requests")


def configure_logging(app: Flask, log_level: str) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("sunslate").setLevel(log_level)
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
