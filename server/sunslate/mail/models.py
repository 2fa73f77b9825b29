from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sunslate.clock import get_current_time
from sunslate.orm import Record


class OutgoingMail(Record):
    """A message that the SMTP server has not accepted yet. It is deleted once sent."""

    __tablename__ = "outgoing_mail"

    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
