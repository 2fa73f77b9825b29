"""An SMTP server that delivers nothing and prints each message's recipient, subject and links."""

import os
import re
import signal
from contextlib import suppress
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class PrintingHandler:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=["plain"])
        links = re.findall(r"https?://\S+", body.get_content()) if body else []
        print(f"To {message['To']}: {message['Subject']}", *links, sep="\n  ")
        return "250 OK"


if __name__ == "__main__":
    port = int(os.environ["MAIL_PORT"])
    Controller(PrintingHandler(), hostname="127.0.0.1", port=port, ready_timeout=60).start()
    with suppress(KeyboardInterrupt):
        signal.pause()
