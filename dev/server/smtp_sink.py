"""An SMTP server that delivers nothing and prints each message's recipient, subject and links.

It also writes the latest text sent to each address to MAILBOX_DIRECTORY, for the end-to-end tests.
"""

import os
import re
import signal
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path
from urllib.parse import quote

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


def list_links(text: str) -> list[str]:
    """Return the links of `text`, and for each token a link that opens it in the preview."""
    preview_url = f"http://localhost:{os.environ['PREVIEW_PORT']}"
    preview_links = [
        f"In the preview: {preview_url}/#sunslate://links/{token}"
        for token in re.findall(r"/links/(\S+)", text)
    ]
    return [*re.findall(r"https?://\S+", text), *preview_links]


def save_text(recipient: str, text: str) -> None:
    directory = Path(os.environ["MAILBOX_DIRECTORY"])
    directory.mkdir(parents=True, exist_ok=True)
    (directory / f"{quote(recipient, safe='@')}.txt").write_text(text, encoding="utf-8")


class SinkHandler:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=["plain"])
        text = body.get_content() if body else ""
        print(f"To {message['To']}: {message['Subject']}", *list_links(text), sep="\n  ")
        for recipient in envelope.rcpt_tos:
            save_text(recipient, text)
        return "250 OK"


if __name__ == "__main__":
    port = int(os.environ["MAIL_PORT"])
    Controller(SinkHandler(), hostname="127.0.0.1", port=port, ready_timeout=60).start()
    with suppress(KeyboardInterrupt):
        signal.pause()
