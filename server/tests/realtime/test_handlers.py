import pytest
from redis import RedisError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from sunslate.realtime.handlers import SocketEvent, acknowledge_event
from sunslate.whiteboard.protocol import EmptyPayload


@pytest.mark.parametrize("error", [PoolTimeoutError(), RedisError()], ids=repr)
def test_event_is_refused_with_503_while_a_store_is_unavailable(app, error):
    def raise_error(_sid, _payload):
        raise error

    event = SocketEvent("test", EmptyPayload, raise_error)

    assert acknowledge_event(app, event, "sid", {})["status"] == 503
