"""Socket.IO's `json` module. SQLAlchemy shares `dumps`: the standard one is slow on floats."""

import json

import orjson

# orjson refuses a lone surrogate, and Socket.IO never acknowledges a packet that it cannot decode.
# The standard decoder leaves that value to validation, which answers with an error.
loads = json.loads


def dumps(value: object, **_options: object) -> str:
    """Socket.IO's only option asks for compact separators, which orjson always uses."""
    return orjson.dumps(value).decode()
