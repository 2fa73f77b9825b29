import ssl
from smtplib import SMTP

from flask_mail import Connection

TIMEOUT_SECONDS = 60


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any certificate, and waits without a timeout."""

    def configure_host(self) -> SMTP:
        host = SMTP(self.mail.server, self.mail.port, timeout=TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host
