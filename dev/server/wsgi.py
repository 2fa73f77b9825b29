"""The development server: the production application, opened to the browser preview's origin."""

import os

from flask_cors import CORS

from sunslate.app import create_app
from sunslate.config import Settings

preview_origins = [
    f"http://{host}:{os.environ['PREVIEW_PORT']}" for host in ("localhost", "127.0.0.1")
]

app = create_app(Settings(additional_origins=preview_origins), async_mode="gevent")
CORS(app, origins=preview_origins, max_age=3600)
