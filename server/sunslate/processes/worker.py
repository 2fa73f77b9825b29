"""The Celery application of the worker and the mailer."""

from sunslate.app import create_app
from sunslate.jobs import celery_app

__all__ = ["celery_app"]

create_app()
