"""Queues mail in the caller's transaction, so that it is sent if and only if that commits."""

from collections.abc import Sequence
from dataclasses import dataclass

from flask import render_template
from flask_babel import get_locale
from sqlalchemy import ARRAY, Text, func, insert, literal

from sunslate.extensions import db
from sunslate.mail.delivery import deliver_due_mail
from sunslate.mail.models import OutgoingMail
from sunslate.transactions import run_after_commit


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


@dataclass(frozen=True)
class MailContent:
    """Plain text, which the HTML template escapes."""

    subject: str
    paragraphs: Sequence[str]
    link: MailLink | None = None
    footnote: str | None = None


def queue_mail(recipients: Sequence[str], content: MailContent, *, is_urgent: bool = False) -> None:
    """Queue one message per recipient. Call it inside `force_locale` of their language.

    An urgent message is sent before all others.
    """
    text_body = render_template("mail/message.txt", content=content)
    html_body = render_template("mail/message.html", content=content, language=get_locale())
    # A line break in a user's text must not start another header.
    subject = " ".join(content.subject.split())
    db.session.execute(
        insert(OutgoingMail)
        .values(
            id=func.gen_random_uuid(),
            # `unnest` makes one row per recipient, and the bodies are sent to PostgreSQL once.
            recipient=func.unnest(literal(list(recipients), ARRAY(Text))),
            subject=subject,
            text_body=text_body,
            html_body=html_body,
            is_urgent=is_urgent,
        )
        .inline()
    )
    run_after_commit(deliver_due_mail.delay)
