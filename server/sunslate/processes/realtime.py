"""Socket.IO, for gunicorn's gevent worker.

Do not pass `--preload`: psycopg blocks the process if it is imported before gevent's patch.
"""

import gc

import gevent

from sunslate.app import create_app
from sunslate.realtime.compression import disable_websocket_compression

GC_ALLOCATION_THRESHOLD = 50_000

app = disable_websocket_compression(create_app(async_mode="gevent"))

# A full collection pauses every class, so exclude the imported modules and collect less often.
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)

# Engine.IO spawns a greenlet for each ping, and tracking records a stack for each greenlet.
gevent.config.track_greenlet_tree = False
