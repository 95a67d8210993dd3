"""The job that mails reset codes. Its queue is the password_resets table."""

from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from typing import Any

import structlog
from sqlalchemy import Row, bindparam, select, update

from spokeline.auth.password_reset import hash_reset_code
from spokeline.auth.passwords import generate_readable_secret
from spokeline.core.database import Database, Transaction
from spokeline.core.mail import Mailer
from spokeline.models.accounts import Account, Admin
from spokeline.models.auth import PasswordReset

logger = structlog.get_logger()

CODE_LIFETIME = timedelta(minutes=15)
REQUEST_LIFETIME = timedelta(hours=24)
# If a worker dies while it sends a mail, another retries it when this lease expires.
DELIVERY_LEASE = timedelta(minutes=1)
MAX_RETRY_DELAY_SECONDS = 30

_LOCK_DUE_RESET = (
    select(PasswordReset.account_id, PasswordReset.delivery_attempt_count, Account.email)
    .join_from(PasswordReset, Account)
    .join(Admin)
    .where(PasswordReset.next_delivery_at <= bindparam("now"), Admin.active)
    .order_by(PasswordReset.next_delivery_at)
    .limit(1)
    .with_for_update(of=PasswordReset, skip_locked=True)
)


def _build_message(sender: str, recipient: str, code: str, now: datetime) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = "Your Spokeline password reset code"
    message["Date"] = format_datetime(now)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(
        "Enter this code in the Spokeline app to choose a new password:\n\n"
        f"{code}\n\n"
        f"It works once, within {CODE_LIFETIME.seconds // 60} minutes.\n\n"
        "If you did not ask for it, ignore this email. Your password is unchanged.\n"
    )
    return message


async def _lease_delivery(transaction: Transaction, reset: Row[Any], code: str) -> datetime:
    """Store the hash of `code`, and return the time when the lease expires."""
    lease_expires_at = transaction.now + DELIVERY_LEASE
    await transaction.execute(
        update(PasswordReset)
        .where(PasswordReset.account_id == reset.account_id)
        .values(
            next_delivery_at=lease_expires_at,
            delivery_attempt_count=reset.delivery_attempt_count + 1,
            code_hash=hash_reset_code(transaction.settings, code),
            code_expires_at=transaction.now + CODE_LIFETIME,
            code_attempt_count=0,
        )
    )
    return lease_expires_at


async def _send_next_mail(database: Database, mailer: Mailer) -> bool:
    """Return whether a mail was delivered. No connection or lock is held while it is sent."""
    async with database.begin() as transaction:
        reset = await transaction.fetch_optional_row(_LOCK_DUE_RESET, {"now": transaction.now})
        if reset is None:
            return False
        code = generate_readable_secret()
        lease_expires_at = await _lease_delivery(transaction, reset, code)

    message = _build_message(database.settings.mail_from, reset.email, code, transaction.now)
    retry_at = None
    try:
        await mailer.send_message(message)
    except OSError as error:
        # The error's text may quote the SMTP server, which may quote the message.
        logger.warning("reset_mail_failed", error_type=type(error).__name__)
        delay_seconds = min(2 << reset.delivery_attempt_count, MAX_RETRY_DELAY_SECONDS)
        retry_at = database.clock() + timedelta(seconds=delay_seconds)

    async with database.begin() as transaction:
        # A request made meanwhile has replaced the lease, and stays queued.
        await transaction.execute(
            update(PasswordReset)
            .where(
                PasswordReset.account_id == reset.account_id,
                PasswordReset.next_delivery_at == lease_expires_at,
            )
            .values(next_delivery_at=retry_at)
        )
    return retry_at is None


async def send_reset_mails(database: Database, mailer: Mailer) -> None:
    while await _send_next_mail(database, mailer):
        pass
