"""Socket.IO: `gunicorn --worker-class gevent sunslate.processes.realtime:app`.

Do not pass `--preload`: psycopg blocks the process if it is imported before gevent's patch.
"""

from sunslate.app import create_app

app = create_app(async_mode="gevent")
