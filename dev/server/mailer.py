from email.message import EmailMessage


class PrintingMailer:
    """Prints each message instead of sending it, and keeps it in `mails`."""

    def __init__(self) -> None:
        self.mails: list[dict[str, str]] = []

    async def send_message(self, message: EmailMessage) -> None:
        body = message.get_body(preferencelist=("plain", "html"))
        mail = {
            "to": str(message["To"]),
            "subject": str(message["Subject"]),
            "text": body.get_content() if body else "",
        }
        self.mails.append(mail)
        print(f"Mail to {mail['to']}: {mail['subject']}\n{mail['text']}", flush=True)
