"""A minimal SMTP server on loopback, with optional TLS."""

import asyncio
import base64
import email
import email.policy
from contextlib import asynccontextmanager, closing, suppress
from dataclasses import dataclass, field
from ssl import SSLContext


@dataclass
class SmtpServer:
    security: str
    tls_context: SSLContext | None
    port: int = 0
    messages: list = field(default_factory=list)
    credentials: list = field(default_factory=list)

    async def handle_connection(self, reader, writer):
        with closing(writer), suppress(OSError):
            writer.write(b"220 ready\r\n")
            while line := await reader.readline():
                await self._handle_command(line.split(), reader, writer)

    async def _handle_command(self, words, reader, writer):
        match words[0].upper():
            case b"EHLO":
                starttls = b"250-STARTTLS\r\n" if self.security == "starttls" else b""
                writer.write(b"250-localhost\r\n" + starttls + b"250 AUTH PLAIN\r\n")
            case b"STARTTLS":
                writer.write(b"220 ready\r\n")
                await writer.start_tls(self.tls_context)
            case b"AUTH":
                self.credentials.append(base64.b64decode(words[2]).decode().split("\0")[1:])
                writer.write(b"235 accepted\r\n")
            case b"DATA":
                writer.write(b"354 continue\r\n")
                data = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                self.messages.append(email.message_from_bytes(data, policy=email.policy.default))
                writer.write(b"250 queued\r\n")
            case b"QUIT":
                writer.write(b"221 closing\r\n")
            case _:
                writer.write(b"250 ok\r\n")


@asynccontextmanager
async def run_smtp_server(security="none", tls_context=None):
    smtp_server = SmtpServer(security, tls_context)
    listener = await asyncio.start_server(
        smtp_server.handle_connection,
        "127.0.0.1",
        ssl=tls_context if security == "tls" else None,
    )
    with closing(listener):
        smtp_server.port = listener.sockets[0].getsockname()[1]
        yield smtp_server
