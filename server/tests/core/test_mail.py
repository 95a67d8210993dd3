import smtplib
import socket
import ssl
import subprocess
from email.message import EmailMessage

import pytest
from pydantic import SecretStr

from spokeline.core import mail
from tests.support.smtp import run_smtp_server


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1. Its key has the suffix .key."""
    path = tmp_path_factory.mktemp("tls") / "server.pem"
    command = "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test"
    options = ["-addext", "subjectAltName=IP:127.0.0.1", "-keyout", path.with_suffix(".key")]
    subprocess.run([*command.split(), *options, "-out", path], check=True, capture_output=True)
    return path


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_path.with_suffix(".key"))
    return context


async def send_test_message(settings, port, security):
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = "admin@example.com"
    message["Subject"] = "Test"
    overrides = {
        "smtp_port": port,
        "smtp_security": security,
        "smtp_username": "user",
        "smtp_password": SecretStr("password"),
    }
    await mail.SmtpMailer(settings.model_copy(update=overrides)).send_message(message)


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
async def test_mailer_authenticates_and_delivers(
    settings, certificate_path, tls_context, monkeypatch, security
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    async with run_smtp_server(security, tls_context) as server:
        await send_test_message(settings, server.port, security)

    assert server.credentials == [["user", "password"]]
    assert [message["Subject"] for message in server.messages] == ["Test"]


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_untrusted_certificate_is_refused(settings, tls_context, security):
    async with run_smtp_server(security, tls_context) as server:
        with pytest.raises(ssl.SSLCertVerificationError):
            await send_test_message(settings, server.port, security)

    assert server.credentials == []


async def test_server_without_starttls_gets_no_credentials(settings):
    async with run_smtp_server("none") as server:
        with pytest.raises(smtplib.SMTPNotSupportedError):
            await send_test_message(settings, server.port, "starttls")

    assert server.credentials == []


async def test_unresponsive_server_times_out(settings, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener:  # noqa: SIM117
        with pytest.raises(OSError, match="timed out"):
            await send_test_message(settings, listener.getsockname()[1], "none")
