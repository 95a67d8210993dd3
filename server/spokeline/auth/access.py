"""The admin check, which main.py puts on every route that is not explicitly public."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from spokeline.auth.tokens import NotAdminError, TokenExpiredError, decode_token
from spokeline.core.database import Actor, RequestTransaction, Transaction
from spokeline.models.accounts import Admin, AuthSession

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


async def require_admin(
    transaction: RequestTransaction,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> UUID:
    if credentials is None:
        raise NotAdminError
    return await authenticate_admin(transaction, credentials.credentials)
