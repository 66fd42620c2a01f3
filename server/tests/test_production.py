"""The production entry, with mail going to a real SMTP server on loopback."""

import email
import email.policy
import logging
import re
import ssl
from contextlib import ExitStack
from typing import get_args

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError

from app.auth.schemas import Language
from app.production import create_production_app
from dev.process import find_free_port
from tests.server import EMAIL, SECRET_KEY, Server, get_error, serve_app

CERTIFICATE_AUTHORITY = trustme.CA()


class SmtpHandler:
    def __init__(self):
        self.logins, self.envelopes = [], []

    def authenticate(self, server, session, envelope, mechanism, credentials):
        self.logins.append(tuple(credentials))
        return AuthResult(success=True)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address.startswith("unknown"):
            return f"550 No mailbox {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"

    def read_message(self):
        return email.message_from_bytes(self.envelopes[-1].content, policy=email.policy.default)


def create_tls_context(authority=CERTIFICATE_AUTHORITY):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path, database_url, closed_port):
    CERTIFICATE_AUTHORITY.cert_pem.write_to_path(tmp_path / "ca.pem")
    # Away from a developer's own .env file.
    monkeypatch.chdir(tmp_path)
    for name, value in {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(closed_port),
        "SMTP_USERNAME": "mailer",
        "SMTP_PASSWORD": "password",
        "SMTP_SENDER": "codes@example.com",
        "SMTP_CA_FILE": str(tmp_path / "ca.pem"),
        "FRANKFURTER_URL": f"http://127.0.0.1:{closed_port}",
        "NO_PROXY": "127.0.0.1",
    }.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def smtp():
    return SmtpHandler()


@pytest.fixture
def start_servers(monkeypatch, smtp):
    with ExitStack() as stack:

        def start_smtp_and_api(**smtp_options):
            controller = Controller(
                smtp,
                hostname="127.0.0.1",
                port=find_free_port(),
                authenticator=smtp.authenticate,
                auth_require_tls=False,
                **smtp_options,
            )
            controller.start()
            stack.callback(controller.stop)
            monkeypatch.setenv("SMTP_PORT", str(controller.port))
            return Server(stack.enter_context(serve_app(create_production_app())), mailer=None)

        yield start_smtp_and_api


@pytest.fixture
def server(start_servers):
    return start_servers(tls_context=create_tls_context(), require_starttls=True)


@pytest.mark.parametrize("language", get_args(Language))
def test_mail_in_each_language_has_a_working_code(server, smtp, language):
    server.client.post("/auth/code", json={"email": EMAIL, "language": language})

    message = smtp.read_message()
    [code] = re.findall(r"[0-9]{6}", message.get_content())

    assert message["Content-Language"] == language
    assert server.verify_code(code).status_code == 200


@pytest.mark.parametrize("address", [EMAIL, "o'hara+fire@example.com", "jürgen@example.com"])
def test_mail_goes_to_exactly_the_requested_address(server, smtp, address):
    server.request_code(address)

    assert [envelope.rcpt_tos for envelope in smtp.envelopes] == [[address]]


def test_mail_is_sent_over_implicit_tls(start_servers, smtp, monkeypatch):
    monkeypatch.setenv("SMTP_TLS_MODE", "implicit")

    response = start_servers(ssl_context=create_tls_context()).request_code()

    assert (response.status_code, smtp.logins) == (204, [(b"mailer", b"password")])


@pytest.mark.parametrize(
    "tls_context", [None, create_tls_context(trustme.CA())], ids=["no TLS", "untrusted certificate"]
)
def test_nothing_is_sent_without_trusted_tls(start_servers, smtp, tls_context):
    response = start_servers(tls_context=tls_context).request_code()

    assert get_error(response) == (503, "mail_unavailable")
    assert (smtp.logins, smtp.envelopes) == ([], [])


def test_refused_recipient_is_not_logged(server, caplog):
    caplog.set_level(logging.WARNING)

    response = server.request_code("unknown@example.com")

    assert get_error(response) == (503, "mail_unavailable")
    assert "SMTPRecipientsRefused" in caplog.text
    assert "unknown@" not in caplog.text


@pytest.mark.parametrize(
    "name",
    ["DATABASE_URL", "SECRET_KEY", "SMTP_HOST", "SMTP_USERNAME", "SMTP_PASSWORD", "SMTP_SENDER"],
)
def test_startup_requires_the_setting(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_app()


@pytest.mark.parametrize("secret", ["0123456789abcdef", "changeme" * 8])
def test_startup_refuses_a_weak_secret_without_printing_it(monkeypatch, secret):
    monkeypatch.setenv("SECRET_KEY", secret)

    with pytest.raises(ValidationError, match="SECRET_KEY") as error:
        create_production_app()

    assert secret not in str(error.value)
