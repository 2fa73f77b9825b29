from datetime import timedelta

from sunslate.extensions import db
from sunslate.jobs import register_periodic_job
from sunslate.submissions.ending import end_expired_attempts
from sunslate.transactions import commit_transaction

# A student's last save waits for the batch that has locked their attempt, so batches are small.
BATCH_SIZE = 50


@register_periodic_job(timedelta(seconds=2))
def submit_expired_attempts() -> None:
    while end_expired_attempts(BATCH_SIZE) == BATCH_SIZE:
        commit_transaction()
        # The next batch must read the current answer key, not the one that this batch loaded.
        db.session.expunge_all()
