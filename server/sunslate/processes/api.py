"""The HTTP API: `gunicorn --threads 8 sunslate.processes.api:app`."""

from sunslate.app import create_app

app = create_app()
