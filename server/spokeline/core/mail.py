from email.message import EmailMessage
from typing import Protocol


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise OSError so that the mail job retries it."""
