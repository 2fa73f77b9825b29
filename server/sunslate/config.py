"""Typed configuration, read from environment variables."""

from pathlib import Path
from typing import Any, Literal, cast

import orjson
from flask import current_app
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

from sunslate import json_codec

MAX_REQUEST_BYTES = 1024 * 1024
# An unreachable host must not occupy a request's thread for the libraries' default timeouts.
DATABASE_TIMEOUTS = {"connect_timeout": 10, "tcp_user_timeout": 10_000}
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}


class Settings(BaseSettings):
    """A field without a default is required: no process starts without it."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    media_directory: Path
    mail_server: str
    mail_sender: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    onboarding_emails: str = ""
    redis_key_prefix: str = "sunslate"
    additional_origins: list[str] = []
    trusted_proxy_count: int = 0
    use_x_accel_redirect: bool = False
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    def build_public_url(self, path: str = "") -> str:
        return str(self.public_url).rstrip("/") + path

    def build_flask_config(self) -> dict[str, Any]:
        return {
            "SETTINGS": self,
            "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
            "SQLALCHEMY_DATABASE_URI": disable_jit(parse_database_url(self.database_url)),
            "SQLALCHEMY_ENGINE_OPTIONS": {
                "connect_args": DATABASE_TIMEOUTS,
                "pool_pre_ping": True,
                "json_serializer": json_codec.dumps,
                "json_deserializer": orjson.loads,
                # Parameters include password hashes and answers, which must not be logged.
                "hide_parameters": True,
            },
            "RATELIMIT_STORAGE_URI": self.redis_url,
            "RATELIMIT_STORAGE_OPTIONS": {
                "key_prefix": f"{self.redis_key_prefix}:limits",
                **REDIS_TIMEOUTS,
            },
            "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
            "MAIL_SERVER": self.mail_server,
            "MAIL_PORT": self.mail_port,
            "MAIL_USE_TLS": self.mail_use_tls,
            "MAIL_USERNAME": self.mail_username,
            "MAIL_PASSWORD": self.mail_password and self.mail_password.get_secret_value(),
            "MAIL_DEFAULT_SENDER": self.mail_sender,
        }


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver, whichever PostgreSQL scheme it has."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def disable_jit(url: URL) -> URL:
    """PostgreSQL's JIT adds over 100 ms to a statement whose cost it overestimates."""
    return url.update_query_dict({"options": f"-c jit=off {url.query.get('options', '')}"})


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])
