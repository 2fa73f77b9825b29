"""Socket.IO's `json` module. orjson encodes a stroke's coordinates several times faster."""

import orjson

loads = orjson.loads


def dumps(value: object, **_options: object) -> str:
    """Socket.IO's only option asks for compact separators, which orjson always uses."""
    return orjson.dumps(value).decode()
