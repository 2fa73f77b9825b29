from datetime import timedelta

from sunslate.analytics.rollups import (
    apply_change_batch,
    has_full_batch,
    has_source_changes,
    try_acquire_writer_lock,
)
from sunslate.jobs import register_periodic_job, register_task
from sunslate.transactions import run_after_commit


@register_task
def refresh_rollups() -> None:
    """Apply one batch of changes, unless another worker is doing so."""
    if try_acquire_writer_lock():
        # Only a backlog continues at once. An exam's steady changes would otherwise occupy a core.
        if has_full_batch():
            run_after_commit(refresh_rollups.delay)
        apply_change_batch()


@register_periodic_job(timedelta(seconds=2))
def scan_source_changes() -> None:
    if has_source_changes():
        run_after_commit(refresh_rollups.delay)
