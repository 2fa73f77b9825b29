from datetime import timedelta

from sunslate.analytics.rollups import (
    apply_change_batch,
    has_source_changes,
    try_acquire_writer_lock,
)
from sunslate.jobs import register_periodic_job, register_task
from sunslate.transactions import run_after_commit


@register_task
def refresh_rollups() -> None:
    """Apply one batch of changes, unless another worker is doing so."""
    if try_acquire_writer_lock():
        apply_change_batch()
        enqueue_refresh_if_stale()


@register_periodic_job(timedelta(seconds=2))
def scan_source_changes() -> None:
    enqueue_refresh_if_stale()


def enqueue_refresh_if_stale() -> None:
    if has_source_changes():
        run_after_commit(refresh_rollups.delay)
