"""The task worker: `celery --app sunslate.processes.worker worker`."""

from sunslate.app import create_app
from sunslate.jobs import celery_app

__all__ = ["celery_app"]

create_app()
