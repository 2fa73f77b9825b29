"""Optimistic locking: a request states the version of the record that it is based on."""

from typing import Annotated

from pydantic import Field

from sunslate.errors import ConflictError

Version = Annotated[int, Field(ge=0, lt=2**31)]


def require_current_version(
    version: int, current_version: int, error_code: str = "stale_version"
) -> None:
    if version != current_version:
        raise ConflictError(error_code, f"version is {version}; expected {current_version}")
