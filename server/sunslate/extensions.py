"""Flask extension instances, and their binding to an application."""

from pathlib import Path
from typing import Any, Literal, cast

from flask import Flask, current_app
from flask_babel import Babel
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy
from redis import Redis
from socketio import RedisManager

from sunslate import json_codec
from sunslate.config import REDIS_TIMEOUTS, Settings
from sunslate.orm import Base

AsyncMode = Literal["threading", "gevent"]

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# A ping and its answer cost as much as several relayed events, on every socket.
SOCKET_PING_INTERVAL_SECONDS = 10
SOCKET_PING_TIMEOUT_SECONDS = 5
# Each drawing teacher holds a connection, and redis-py's default limit of 100 raises when exceeded.
MAX_REDIS_CONNECTIONS = 1000


class TypedSocketIO(SocketIO):
    """Declares the python-socketio server, a documented attribute that the type stubs omit."""

    server: Any


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
limiter = Limiter(get_remote_address)
mailer = Mail()
socketio = TypedSocketIO()


def init_extensions(app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    limiter.init_app(app)
    mailer.init_app(app)
    Babel(app)
    redis_options = {"max_connections": MAX_REDIS_CONNECTIONS, **REDIS_TIMEOUTS}
    app.extensions["redis"] = Redis.from_url(settings.redis_url, **redis_options)
    socketio.init_app(  # type: ignore[call-arg]  # The type stubs omit `transports`.
        app,
        async_mode=async_mode,
        # Concurrent handlers would reorder one client's events.
        async_handlers=False,
        client_manager=RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:socketio",
            redis_options=redis_options,
        ),
        # React Native sends the server's own URL as the Origin header.
        cors_allowed_origins=[settings.build_public_url(), *settings.additional_origins],
        json=json_codec,
        ping_interval=SOCKET_PING_INTERVAL_SECONDS,
        ping_timeout=SOCKET_PING_TIMEOUT_SECONDS,
        transports=["websocket"],
    )


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])
