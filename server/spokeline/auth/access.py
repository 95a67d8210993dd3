"""The admin check, which main.py puts on every route that is not explicitly public."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from spokeline.auth.tokens import NotAdminError, TokenExpiredError, decode_token
from spokeline.core.database import Actor, AppDatabase, RequestTransaction, Transaction
from spokeline.models.accounts import Admin, AuthSession

_BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]

_SELECT_SESSION_ADMIN = (
    select(Admin.id, Admin.name, Admin.active)
    .select_from(AuthSession)
    .outerjoin(Admin, Admin.auth_uid == AuthSession.account_id)
    .where(AuthSession.id == bindparam("session_id"))
)


async def authenticate_admin(transaction: Transaction, access_token: str) -> UUID:
    """Set `transaction.actor` to the token's active admin and return the session's id."""
    claims = decode_token(transaction.settings, "access", access_token, transaction.now)
    session_id = UUID(claims["sid"])
    admin = await transaction.fetch_optional_row(_SELECT_SESSION_ADMIN, {"session_id": session_id})
    if admin is None:
        raise TokenExpiredError
    if not admin.active:
        raise NotAdminError
    transaction.actor = Actor(admin.id, admin.name)
    return session_id


async def require_admin(transaction: RequestTransaction, credentials: _BearerCredentials) -> UUID:
    if credentials is None:
        raise NotAdminError
    return await authenticate_admin(transaction, credentials.credentials)


@dataclass(frozen=True)
class AdminSession:
    id: UUID
    actor: Actor | None


async def require_admin_session(
    database: AppDatabase, credentials: _BearerCredentials
) -> AdminSession:
    """Run the admin check in its own transaction, for a route that waits for bcrypt."""
    async with database.begin() as transaction:
        session_id = await require_admin(transaction, credentials)
        return AdminSession(session_id, transaction.actor)
