import socket
import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from flask_mail import Mail

from sunslate.mail.connection import VerifiedConnection

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=127.0.0.1"
    " -addext subjectAltName=IP:127.0.0.1 -out certificate.pem -keyout key.pem"
)


@pytest.fixture
def connection(tmp_path):
    """A connection to an SMTP server whose self-signed certificate is in `tmp_path`."""
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=tmp_path, check=True)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    with socket.create_server(("127.0.0.1", 0)) as probe:
        host, port = probe.getsockname()
    server = Controller(Sink(), hostname=host, port=port, tls_context=context, ready_timeout=60)
    server.start()
    yield VerifiedConnection(
        Mail().init_mail({"MAIL_SERVER": host, "MAIL_PORT": port, "MAIL_USE_TLS": True})
    )
    server.stop()


def test_untrusted_certificate_is_refused(connection):
    with pytest.raises(ssl.SSLCertVerificationError):
        connection.configure_host()


def test_trusted_certificate_starts_tls(connection, tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))

    with connection:
        assert isinstance(connection.host.sock, ssl.SSLSocket)
