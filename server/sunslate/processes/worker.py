"""The Celery application of the worker and the mailer."""

import socket

from sunslate.app import create_app
from sunslate.jobs import celery_app

__all__ = ["celery_app"]

# Flask-Mail has no timeout setting, and an unresponsive SMTP server would block a task forever.
socket.setdefaulttimeout(60)
create_app()
