from datetime import timedelta

from sunslate.extensions import db
from sunslate.jobs import register_periodic_job
from sunslate.mail.delivery import deliver_due_mail, select_next_due_mail
from sunslate.transactions import run_after_commit


@register_periodic_job(timedelta(seconds=15))
def retry_unsent_mail() -> None:
    if db.session.scalar(select_next_due_mail()):
        run_after_commit(deliver_due_mail.delay)
