"""Forgot and reset. Known and unknown emails get the same responses."""

import hmac
import re
from typing import Any

from sqlalchemy import Row, bindparam, select, text, update

from spokeline.activity.service import Activity, record_activities
from spokeline.auth.accounts import MATCHES_EMAIL, lock_unchanged_account, store_password_hash
from spokeline.auth.passwords import hash_password
from spokeline.auth.schemas import ResetRequest
from spokeline.auth.throttling import Throttle
from spokeline.auth.tokens import compute_keyed_hash
from spokeline.config import Settings
from spokeline.core.database import Actor, Database, Transaction
from spokeline.core.errors import FieldError
from spokeline.models.accounts import Account, Admin
from spokeline.models.auth import PasswordReset

MAX_CODE_ATTEMPTS = 5

_QUEUE_MAIL = text("""
    INSERT INTO password_resets (account_id, requested_at, next_delivery_at)
    SELECT accounts.id, :now, :now
    FROM accounts JOIN admins ON admins.auth_uid = accounts.id
    WHERE lower(accounts.email) = lower(:email) AND admins.active
    ON CONFLICT (account_id) DO UPDATE
    SET requested_at = excluded.requested_at,
        next_delivery_at = excluded.next_delivery_at,
        delivery_attempt_count = 0
""")
_LOCK_VALID_RESET = (
    select(Admin.id, Admin.name, Admin.auth_uid, Account.password_hash, PasswordReset.code_hash)
    .join_from(Admin, Account)
    .join(PasswordReset)
    .where(
        MATCHES_EMAIL,
        Admin.active,
        PasswordReset.code_expires_at > bindparam("now"),
        PasswordReset.code_attempt_count < MAX_CODE_ATTEMPTS,
    )
    .with_for_update(of=PasswordReset)
)


class InvalidCodeError(FieldError):
    def __init__(self) -> None:
        message = "This code is wrong or has expired. Check it, or request a new one."
        super().__init__({"code": message})


def hash_reset_code(settings: Settings, code: str) -> str:
    """Ignore the case, spaces and dashes of `code`."""
    return compute_keyed_hash(settings, "reset_code", re.sub(r"\W", "", code).lower())


async def request_password_reset(database: Database, email: str, client_address: str) -> None:
    throttle = Throttle("forgot", client_address, email)
    async with database.begin() as transaction:
        await throttle.check_limits(transaction)
        await throttle.record_attempt(transaction)
        await transaction.execute(_QUEUE_MAIL, {"email": email, "now": transaction.now})


async def _verify_code(transaction: Transaction, request: ResetRequest) -> Row[Any] | None:
    """Return the admin whose code `request` holds. Otherwise count the attempt and return None."""
    admin = await transaction.fetch_optional_row(
        _LOCK_VALID_RESET, {"account_email": request.email, "now": transaction.now}
    )
    code_hash = hash_reset_code(transaction.settings, request.code)
    if admin is None or hmac.compare_digest(admin.code_hash, code_hash):
        return admin
    await transaction.execute(
        update(PasswordReset)
        .where(PasswordReset.account_id == admin.auth_uid)
        .values(code_attempt_count=PasswordReset.code_attempt_count + 1)
    )
    return None


async def reset_password(database: Database, request: ResetRequest, client_address: str) -> None:
    """Open separate transactions, so that no connection is held during bcrypt."""
    throttle = Throttle("reset", client_address, request.email)
    async with database.begin() as transaction:
        await throttle.check_limits(transaction)
        admin = await _verify_code(transaction, request)
        if admin is None:
            await throttle.record_attempt(transaction)
    if admin is None:
        raise InvalidCodeError

    new_hash = await hash_password(request.new_password)

    async with database.begin(actor=Actor(admin.id, admin.name)) as transaction:
        # Of concurrent requests with one code, only the first finds the hash unchanged.
        if not await lock_unchanged_account(transaction, admin.auth_uid, admin.password_hash):
            raise InvalidCodeError
        await store_password_hash(transaction, admin.auth_uid, new_hash)
        await throttle.clear_attempts(transaction)
        await Throttle("login", client_address, request.email).clear_attempts(transaction)
        activity = Activity("password_reset", f"Password of {admin.name} reset", "admin", admin.id)
        await record_activities(transaction, [activity])
