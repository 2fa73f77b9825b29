import socket
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from sunslate.mail.service import MailContent, MailLink, queue_mail
from sunslate.mail.tasks import retry_unsent_mail
from sunslate.transactions import commit_transaction


class SmtpServer:
    def __init__(self):
        with socket.create_server(("127.0.0.1", 0)) as probe:
            self.port = probe.getsockname()[1]
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, ready_timeout=60)
        self.messages = []
        self.refused_addresses = set()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.refused_addresses & set(envelope.rcpt_tos):
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_recipients(self):
        return [message["To"] for message in self.messages]


@pytest.fixture
def smtp_server(app, database, monkeypatch):
    server = SmtpServer()
    for name, value in {"suppress": False, "use_tls": False, "port": server.port}.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    server.controller.start()
    yield server
    server.controller.stop()


def send_mail(*recipients, text="Welcome"):
    queue_mail(recipients, MailContent(text, [text], MailLink("Open", "https://school.example/x")))
    commit_transaction()


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_link_is_in_both_parts(smtp_server, subtype):
    send_mail("a@school.example")

    assert "https://school.example/x" in smtp_server.messages[0].get_body([subtype]).get_content()


def test_markup_in_text_is_escaped(smtp_server):
    send_mail("a@school.example", text="<img src=x>")

    assert "<img" not in smtp_server.messages[0].get_body(["html"]).get_content()


def test_line_break_stays_inside_the_subject(smtp_server):
    send_mail("a@school.example", text="Hello\r\nBcc: b@school.example")

    assert smtp_server.messages[0]["Subject"] == "Hello Bcc: b@school.example"


def test_mail_is_sent_once_after_an_outage(smtp_server, app):
    with pytest.MonkeyPatch.context() as outage, socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        outage.setattr(app.extensions["mail"], "port", closed_socket.getsockname()[1])
        send_mail("a@school.example")

    retry_unsent_mail()
    retry_unsent_mail()

    assert smtp_server.list_recipients() == ["a@school.example"]


def test_refused_message_is_retried_after_the_others(smtp_server, clock):
    smtp_server.refused_addresses.add("a@school.example")
    send_mail("a@school.example", "b@school.example")
    smtp_server.refused_addresses.clear()
    clock.shift(timedelta(minutes=11))

    retry_unsent_mail()

    assert smtp_server.list_recipients() == ["b@school.example", "a@school.example"]


def test_password_reset_is_sent_before_older_mail(database, sent_mail, anonymous_client, teacher):
    queue_mail(["a@school.example"], MailContent("Welcome", []))
    database.session.commit()

    anonymous_client.post("/auth/forgot", json={"email": teacher.email})

    assert [message.recipients for message in sent_mail] == [[teacher.email], ["a@school.example"]]
