import email
import email.policy
import socket
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from flask import Flask

from airnook.gateways import smtp_mail_sender
from airnook.gateways.smtp_mail_sender import SmtpMailSender
from dev.production_stack.processes import find_free_port

SENDER = "Airnook <air@example.com>"


class Mailbox:
    def __init__(self):
        self.messages = []
        self.logins = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        content = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(content)
        return "250 OK"

    def authenticate(self, server, session, envelope, mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def start_server(mailbox):
    """Return a function that starts an SMTP server on loopback and returns `host:port`."""
    with ExitStack() as exit_stack:

        def start(**options):
            port = find_free_port()
            controller = Controller(
                mailbox,
                "127.0.0.1",
                port,
                ready_timeout=60,
                authenticator=mailbox.authenticate,
                **options,
            )
            controller.start()
            exit_stack.callback(controller.stop)
            return f"127.0.0.1:{port}"

        yield start


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate the sender trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


def send_mail(url, subject="Hello"):
    app, mail_sender = Flask(__name__), SmtpMailSender(url, SENDER)
    mail_sender.init_app(app)
    with app.app_context():
        mail_sender.send_mail("ann@example.com", subject, "PM2.5 is 80 µg/m³")


def test_message_reaches_a_loopback_server(start_server, mailbox):
    send_mail(f"smtp://{start_server()}", subject="PM2.5 is high in Küche 🍳")

    (message,) = mailbox.messages
    assert (message["From"], message["To"]) == (SENDER, "ann@example.com")
    assert message["Subject"] == "PM2.5 is high in Küche 🍳"
    assert message.get_content().strip() == "PM2.5 is 80 µg/m³"


def test_line_break_in_the_subject_adds_no_header(start_server, mailbox):
    send_mail(f"smtp://{start_server()}", subject="Study\r\nBcc: max@example.com")

    (message,) = mailbox.messages
    assert (message["Subject"], message["Bcc"]) == ("Study Bcc: max@example.com", None)


def test_remote_server_requires_starttls_by_default():
    assert SmtpMailSender("smtp://mail.example.com", SENDER).config["MAIL_USE_TLS"]


def test_login_is_decoded_and_sent_after_starttls(start_server, mailbox, tls_context):
    location = start_server(tls_context=tls_context, require_starttls=True)

    send_mail(f"smtp://air%40example.com:p%2Fw@{location}?starttls=true")

    assert mailbox.logins == [(b"air@example.com", b"p/w")]
    assert len(mailbox.messages) == 1


def test_smtps_uses_tls_from_the_start(start_server, mailbox, tls_context):
    send_mail(f"smtps://{start_server(ssl_context=tls_context)}")

    assert len(mailbox.messages) == 1


def test_server_without_starttls_is_refused(start_server):
    with pytest.raises(OSError, match="STARTTLS"):
        send_mail(f"smtp://{start_server()}?starttls=true")


def test_untrusted_certificate_is_refused(start_server, tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(f"smtp://{start_server(tls_context=tls_context)}?starttls=true")


def test_silent_server_times_out(monkeypatch):
    monkeypatch.setattr(smtp_mail_sender, "SMTP_TIMEOUT_SECONDS", 0.1)

    with (
        socket.create_server(("127.0.0.1", 0)) as server,
        pytest.raises(OSError, match="timed out"),
    ):
        send_mail(f"smtp://127.0.0.1:{server.getsockname()[1]}")
