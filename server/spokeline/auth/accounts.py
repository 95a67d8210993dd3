from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select

from spokeline.activity.service import Activity, describe_change, record_activities
from spokeline.auth.passwords import hash_password
from spokeline.core.database import Actor, Transaction
from spokeline.core.errors import NotFoundError
from spokeline.core.ids import generate_id
from spokeline.core.writes import insert_rows, lock_rows, match_ids, update_rows
from spokeline.models.accounts import Account, Admin, AuthSession
from spokeline.models.auth import PasswordReset

# Makes every WebSocket repeat its admin check. It is not forwarded to clients.
ACCESS_TOPIC = "access"

MATCHES_EMAIL = func.lower(Account.email) == func.lower(bindparam("account_email"))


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


async def set_admin_active(transaction: Transaction, email: str, *, active: bool) -> None:
    """Deactivation keeps the sessions, so that the next request gets 403 and clears the app.

    Reactivation ends them, so that no token from before the deactivation works again.
    """
    statement = select(Admin).join(Account).where(MATCHES_EMAIL).params(account_email=email)
    admins = await lock_rows(transaction, Admin, statement)
    if not admins:
        raise NotFoundError
    [admin] = admins
    if admin.active == active:
        return
    await update_rows(transaction, Admin, [{"id": admin.id, "active": active}])
    summary = f"Administrator {admin.name} {'reactivated' if active else 'deactivated'}"
    changes = [describe_change("active", admin.active, active)]
    activity = Activity("status_changed", summary, "admin", admin.id, field_changes=changes)
    await record_activities(transaction, [activity])
    transaction.changed_topics.add(ACCESS_TOPIC)
    if active:
        await revoke_sessions(transaction, [admin.auth_uid])


async def delete_sessions(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    statement = delete(AuthSession).where(*conditions).returning(AuthSession.id)
    if await transaction.fetch_rows(statement):
        transaction.changed_topics.add(ACCESS_TOPIC)


async def revoke_sessions(transaction: Transaction, account_ids: Collection[UUID]) -> None:
    if account_ids:
        await delete_sessions(transaction, match_ids(AuthSession.account_id, account_ids))


async def store_password_hash(
    transaction: Transaction,
    account_id: UUID,
    password_hash: str,
    *,
    kept_session_id: UUID | None = None,
) -> None:
    """Also delete the account's reset code, and its sessions other than `kept_session_id`."""
    await update_rows(transaction, Account, [{"id": account_id, "password_hash": password_hash}])
    await transaction.execute(delete(PasswordReset).where(PasswordReset.account_id == account_id))
    await delete_sessions(
        transaction, AuthSession.account_id == account_id, AuthSession.id != kept_session_id
    )


async def set_password(transaction: Transaction, account_id: UUID, password: str) -> None:
    """Replace the account's password and end its sessions."""
    await store_password_hash(transaction, account_id, await hash_password(password))


async def lock_unchanged_account(
    transaction: Transaction, account_id: UUID, password_hash: str | None
) -> bool:
    """Lock the account and return True, unless its hash has changed from `password_hash`.

    bcrypt runs between transactions, so the password may change while it runs.
    """
    statement = select(Account.id).where(
        Account.id == account_id, Account.password_hash == password_hash
    )
    return bool(await lock_rows(transaction, Account, statement))
