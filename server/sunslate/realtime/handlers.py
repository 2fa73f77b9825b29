"""Events from clients. Each has a validated payload, its own transaction and an acknowledgement."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any, TypeVar

from flask import Flask
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from sunslate.errors import ApiError, InvalidInputError, UnavailableError
from sunslate.extensions import socketio
from sunslate.realtime.schemas import SocketRefusal
from sunslate.schemas import RequestModel, ResponseModel
from sunslate.transactions import commit_transaction

logger = logging.getLogger(__name__)

Payload = TypeVar("Payload", bound=RequestModel)
Handler = Callable[[str, Payload], ResponseModel | None]


@dataclass(frozen=True)
class SocketEvent:
    name: str
    payload_model: type[RequestModel]
    handler: Handler[Any]


socket_events: list[SocketEvent] = []


def register_socket_event(
    name: str, payload_model: type[RequestModel]
) -> Callable[[Handler[Payload]], Handler[Payload]]:
    """Call the decorated function with the socket id and the payload of each event `name`."""

    def register_handler(handler: Handler[Payload]) -> Handler[Payload]:
        socket_events.append(SocketEvent(name, payload_model, handler))
        return handler

    return register_handler


def attach_socket_events(app: Flask) -> None:
    # `socketio.on` would build a request context for each event, which is too slow for strokes.
    for event in socket_events:
        socketio.server.on(event.name, partial(acknowledge_event, app, event))


def acknowledge_event(
    app: Flask, event: SocketEvent, sid: str, payload: object = None, *_other_arguments: object
) -> dict[str, Any]:
    try:
        with app.app_context():
            result = run_handler(event, sid, payload)
    except ApiError as error:
        result = SocketRefusal(status=error.status_code, error=error.body)
    return result.model_dump(mode="json") if result else {}


def run_handler(event: SocketEvent, sid: str, payload: object) -> ResponseModel | None:
    try:
        result = event.handler(sid, event.payload_model.model_validate(payload))
        commit_transaction()
    except ValidationError as error:
        first_error = error.errors()[0]
        message = f"{event.name} is not valid at {first_error['loc']}: {first_error['msg']}"
        raise InvalidInputError("invalid_input", message) from error
    except (OperationalError, PoolTimeoutError, RedisError) as error:
        logger.error("%s failed: %s", event.name, error)
        raise UnavailableError("unavailable", "PostgreSQL or Redis is unavailable") from error
    return result
