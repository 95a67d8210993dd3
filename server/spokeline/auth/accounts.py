from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete

from spokeline.auth.passwords import hash_password
from spokeline.core.database import Actor, Transaction
from spokeline.core.ids import generate_id
from spokeline.core.writes import insert_rows, match_ids, update_rows
from spokeline.models.accounts import Account, Admin, AuthSession


async def create_admin(transaction: Transaction, *, email: str, name: str, password: str) -> Actor:
    account = {"id": generate_id(), "email": email, "password_hash": await hash_password(password)}
    admin = Actor(generate_id(), name)
    await insert_rows(transaction, Account, [account])
    await insert_rows(
        transaction,
        Admin,
        [{"id": admin.id, "auth_uid": account["id"], "name": name, "active": True}],
    )
    return admin


async def revoke_sessions(transaction: Transaction, account_ids: Collection[UUID]) -> None:
    if account_ids:
        await transaction.execute(
            delete(AuthSession).where(match_ids(AuthSession.account_id, account_ids))
        )


async def set_password(transaction: Transaction, account_id: UUID, password: str) -> None:
    """Replace the account's password and end its sessions."""
    account = {"id": account_id, "password_hash": await hash_password(password)}
    await update_rows(transaction, Account, [account])
    await revoke_sessions(transaction, [account_id])
