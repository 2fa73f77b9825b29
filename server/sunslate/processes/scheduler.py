"""The periodic jobs. Run exactly one of this process."""

from contextlib import suppress

from apscheduler.schedulers.blocking import BlockingScheduler

from sunslate.app import create_app
from sunslate.clock import get_current_time
from sunslate.jobs import periodic_jobs


def run_scheduler() -> None:
    create_app()
    scheduler = BlockingScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in periodic_jobs:
        scheduler.add_job(
            job.function,
            "interval",
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    with suppress(KeyboardInterrupt):
        scheduler.start()


if __name__ == "__main__":
    run_scheduler()
