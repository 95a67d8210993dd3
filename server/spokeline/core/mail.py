import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from typing import Protocol

from spokeline.config import Settings

SMTP_TIMEOUT_SECONDS = 10.0

_DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise OSError so that the mail job retries it."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # Without a context, smtplib verifies neither the certificate nor the host name.
        self._tls_context = ssl.create_default_context()

    async def send_message(self, message: EmailMessage) -> None:
        await asyncio.to_thread(self._deliver_message, message)

    def _open_connection(self) -> smtplib.SMTP:
        host, security = self._settings.smtp_host, self._settings.smtp_security
        port = self._settings.smtp_port or _DEFAULT_PORTS[security]
        if security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _deliver_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)
