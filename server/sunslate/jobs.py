"""Background work: Celery tasks, and the periodic jobs of the scheduler process."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import wraps
from typing import TYPE_CHECKING, ParamSpec

from celery import Celery
from flask import Flask
from kombu import Queue

from sunslate.config import REDIS_TIMEOUTS, Settings
from sunslate.transactions import commit_transaction

if TYPE_CHECKING:
    from celery import Task

Parameters = ParamSpec("Parameters")
JobFunction = Callable[[], None]


@dataclass(frozen=True)
class PeriodicJob:
    function: JobFunction
    interval: timedelta


celery_app = Celery("sunslate")
periodic_jobs: list[PeriodicJob] = []


def configure_jobs(app: Flask, settings: Settings) -> None:
    celery_app.conf.update(
        flask_app=app,
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "max_retries": 0,
            **REDIS_TIMEOUTS,
        },
        # A request must not wait for Redis to return: periodic jobs enqueue lost tasks again.
        task_publish_retry=False,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_acks_late=True,
        task_ignore_result=True,
        # Mail has its own queue, so that a slow SMTP server delays no page save.
        task_default_queue="default",
        task_queues=[Queue(name, routing_key=name) for name in ("default", "mail")],
        task_routes={"sunslate.mail.*": {"queue": "mail"}},
        worker_hijack_root_logger=False,
    )


def wrap_in_transaction(function: Callable[Parameters, None]) -> Callable[Parameters, None]:
    @wraps(function)
    def run_in_transaction(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        with celery_app.conf["flask_app"].app_context():
            function(*args, **kwargs)
            commit_transaction()

    return run_in_transaction


def register_task(function: Callable[Parameters, None]) -> "Task[Parameters, None]":
    """Make `function` a Celery task with its own transaction. It must be idempotent."""
    return celery_app.task(wrap_in_transaction(function))


def register_periodic_job(interval: timedelta) -> Callable[[JobFunction], JobFunction]:
    """Have the scheduler process run the decorated function, in its own transaction."""

    def register_job(function: JobFunction) -> JobFunction:
        job = PeriodicJob(wrap_in_transaction(function), interval)
        periodic_jobs.append(job)
        return job.function

    return register_job
