from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sunslate.clock import get_current_time
from sunslate.orm import Record


class OutgoingMail(Record):
    """A message that the SMTP server has not accepted yet. It is deleted once sent."""

    __tablename__ = "outgoing_mail"
    __table_args__ = (Index("ix_outgoing_mail_order", text("is_urgent DESC"), "next_attempt_at"),)

    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    is_urgent: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
