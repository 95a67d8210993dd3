"""Sign-in, token rotation and sign-out.

These functions open their own transactions: no connection is held during bcrypt, and a failure
count or a revocation commits before its error is raised.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from spokeline.auth.accounts import MATCHES_EMAIL, delete_sessions, lock_unchanged_account
from spokeline.auth.passwords import verify_password
from spokeline.auth.schemas import LoginRequest, TokenResponse
from spokeline.auth.throttling import Throttle
from spokeline.auth.tokens import (
    ACCESS_TOKEN_LIFETIME,
    NotAdminError,
    TokenExpiredError,
    decode_token,
    encode_token,
)
from spokeline.core.database import Database, Transaction
from spokeline.core.errors import ApiError
from spokeline.core.ids import generate_id
from spokeline.core.writes import insert_rows, lock_rows, update_rows
from spokeline.models.accounts import Account, Admin, AuthSession
from spokeline.models.dealers import Dealer

SESSION_IDLE_TIMEOUT = timedelta(minutes=20)
MAX_SESSION_LIFETIME = timedelta(hours=12)

_SELECT_LOGIN_ACCOUNT = (
    select(Account.id, Account.password_hash)
    .outerjoin(Dealer, Dealer.auth_uid == Account.id)
    .where(MATCHES_EMAIL, Dealer.status.is_distinct_from("suspended"))
)
_SELECT_SESSIONS = select(AuthSession, Admin.active).outerjoin(
    Admin, Admin.auth_uid == AuthSession.account_id
)


def _issue_tokens(
    transaction: Transaction, session_id: UUID, *, signed_in_at: datetime, generation: int
) -> TokenResponse:
    settings = transaction.settings
    session_expires_at = signed_in_at + MAX_SESSION_LIFETIME
    access_expires_at = min(transaction.now + ACCESS_TOKEN_LIFETIME, session_expires_at)
    return TokenResponse(
        access_token=encode_token(settings, "access", session_id, access_expires_at),
        refresh_token=encode_token(
            settings, "refresh", session_id, session_expires_at, generation=generation
        ),
        expires_in=int((access_expires_at - transaction.now).total_seconds()),
    )


async def _create_session(transaction: Transaction, account_id: UUID) -> TokenResponse:
    session_id = generate_id()
    session = {"id": session_id, "account_id": account_id, "refreshed_at": transaction.now}
    await insert_rows(transaction, AuthSession, [session])
    return _issue_tokens(transaction, session_id, signed_in_at=transaction.now, generation=1)


async def sign_in(database: Database, login: LoginRequest, client_address: str) -> TokenResponse:
    throttle = Throttle("login", client_address, login.email)
    async with database.begin() as transaction:
        await throttle.check_limits(transaction)
        account = await transaction.fetch_optional_row(
            _SELECT_LOGIN_ACCOUNT, {"account_email": login.email}
        )

    is_verified = await verify_password(login.password, account.password_hash if account else None)

    async with database.begin() as transaction:
        if (
            account
            and is_verified
            and await lock_unchanged_account(transaction, account.id, account.password_hash)
        ):
            await throttle.clear_attempts(transaction)
            return await _create_session(transaction, account.id)
        await throttle.record_attempt(transaction)
    raise ApiError(401, "invalid_credentials", "The email or password is incorrect.")


async def refresh_session(database: Database, refresh_token: str) -> TokenResponse:
    """A token is valid until its successor is used. Using it after that revokes the session."""
    claims = decode_token(database.settings, "refresh", refresh_token, database.clock())
    generation = claims["generation"]
    matches_session = AuthSession.id == UUID(claims["sid"])
    async with database.begin() as transaction:
        rows = await lock_rows(transaction, AuthSession, _SELECT_SESSIONS.where(matches_session))
        if not rows:
            raise TokenExpiredError
        [session] = rows
        if not session.active:
            raise NotAdminError
        is_idle = session.refreshed_at + SESSION_IDLE_TIMEOUT <= transaction.now
        if not is_idle and generation >= session.refresh_generation:
            values = {"refresh_generation": generation, "refreshed_at": transaction.now}
            await update_rows(transaction, AuthSession, [{"id": session.id, **values}])
            return _issue_tokens(
                transaction, session.id, signed_in_at=session.created_at, generation=generation + 1
            )
        await delete_sessions(transaction, matches_session)
    raise TokenExpiredError


async def sign_out(database: Database, refresh_token: str) -> None:
    try:
        claims = decode_token(database.settings, "refresh", refresh_token, database.clock())
    except (NotAdminError, TokenExpiredError):
        # An invalid or expired token has no session to revoke.
        return
    async with database.begin() as transaction:
        await delete_sessions(transaction, AuthSession.id == UUID(claims["sid"]))
