"""The production MailSender."""

import logging
import smtplib
import ssl
from urllib.parse import parse_qs, unquote, urlsplit

from flask import Flask
from flask_mail import Connection, Mail, Message

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


class VerifiedConnection(Connection):
    """Adds what Flask-Mail's connection lacks: a timeout and certificate verification."""

    def configure_host(self) -> smtplib.SMTP:
        context = ssl.create_default_context()
        server, port = self.mail.server, self.mail.port
        host = (
            smtplib.SMTP_SSL(server, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if self.mail.use_ssl
            else smtplib.SMTP(server, port, timeout=SMTP_TIMEOUT_SECONDS)
        )
        try:
            if self.mail.use_tls:
                host.starttls(context=context)
            if self.mail.username:
                host.login(self.mail.username, self.mail.password)
        except OSError:
            host.close()
            raise
        return host


class SmtpMailSender:
    def __init__(self, smtp_url: str, sender: str) -> None:
        """`smtp://` requires STARTTLS except on loopback; `?starttls=` overrides that default."""
        parts = urlsplit(smtp_url)
        default_starttls = "false" if parts.hostname in LOOPBACK_HOSTS else "true"
        starttls = parse_qs(parts.query).get("starttls", [default_starttls])[0]
        self.mail = Mail()
        self.config = {
            "MAIL_SERVER": parts.hostname,
            "MAIL_PORT": parts.port or DEFAULT_PORTS[parts.scheme],
            "MAIL_USE_SSL": parts.scheme == "smtps",
            "MAIL_USE_TLS": parts.scheme == "smtp" and starttls != "false",
            "MAIL_USERNAME": unquote(parts.username or ""),
            "MAIL_PASSWORD": unquote(parts.password or ""),
            "MAIL_DEFAULT_SENDER": sender,
        }

    def init_app(self, app: Flask) -> None:
        app.config.update(self.config)
        self.mail = Mail(app)

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        # A subject holds names that users typed; a line break in it would start a new header.
        single_line_subject = " ".join(subject.split())
        try:
            with VerifiedConnection(self.mail) as connection:
                connection.send(Message(single_line_subject, [recipient], body))
        except OSError as error:
            logger.warning("Sending mail failed: %r", error)
            raise
