"""The `json` module of Socket.IO and SQLAlchemy. The standard one is slow on strokes' floats."""

import orjson

loads = orjson.loads


def dumps(value: object, **_options: object) -> str:
    """Socket.IO's only option asks for compact separators, which orjson always uses."""
    return orjson.dumps(value).decode()
