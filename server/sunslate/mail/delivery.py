"""Sends queued mail. Each message has its own transaction, so a crash repeats at most one."""

import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from flask import current_app
from flask_mail import Connection, Message
from sqlalchemy import Select, select

from sunslate.clock import get_current_time
from sunslate.config import get_settings
from sunslate.extensions import db
from sunslate.jobs import register_task
from sunslate.mail.connection import VerifiedConnection
from sunslate.mail.models import OutgoingMail
from sunslate.transactions import commit_transaction

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=10)
MAX_RETRY_PERIOD = timedelta(days=3)


def select_next_due_mail() -> Select[OutgoingMail]:
    return (
        select(OutgoingMail)
        .where(OutgoingMail.next_attempt_at <= get_current_time())
        .order_by(OutgoingMail.is_urgent.desc(), OutgoingMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


@register_task
def deliver_due_mail() -> None:
    if db.session.scalar(select_next_due_mail()) is None:
        return
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            while mail := db.session.scalar(select_next_due_mail()):
                deliver_mail(connection, mail)
                commit_transaction()
    except OSError as error:
        logger.warning("MAIL_SERVER is unavailable; mail stays queued: %s", error)


def deliver_mail(connection: Connection, mail: OutgoingMail) -> None:
    """Send `mail`. A refusal of this one message postpones it, so that it blocks no other."""
    message = Message(mail.subject, [mail.recipient], mail.text_body, mail.html_body)
    # Mail clients drop a repeated message that has the same id.
    message.msgId = f"<{mail.id}@{get_settings().public_url.host}>"
    try:
        connection.send(message)
    except (SMTPRecipientsRefused, SMTPDataError, UnicodeError) as error:
        logger.warning("Mail %s was refused: %s", mail.id, type(error).__name__)
        if get_current_time() - mail.created_at < MAX_RETRY_PERIOD:
            mail.next_attempt_at = get_current_time() + RETRY_DELAY
            return
    db.session.delete(mail)
