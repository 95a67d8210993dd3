"""The signed-in administrator's own record and password."""

from sqlalchemy import bindparam, select

from spokeline.activity.service import Activity, diff_fields, record_activities
from spokeline.auth.access import AdminSession
from spokeline.auth.accounts import lock_unchanged_account, store_password_hash
from spokeline.auth.passwords import hash_password, verify_password
from spokeline.auth.schemas import Business, PasswordChange, ProfileResponse, ProfileUpdate
from spokeline.auth.throttling import Throttle
from spokeline.core.database import Database, Transaction
from spokeline.core.errors import FieldError
from spokeline.core.rows import convert_row
from spokeline.core.writes import lock_rows, update_rows
from spokeline.models.accounts import Account, Admin

_SELECT_PROFILE = (
    select(Admin, Account.email).join(Account).where(Admin.id == bindparam("admin_id"))
)


async def get_profile(transaction: Transaction) -> ProfileResponse:
    admin = await transaction.fetch_row(_SELECT_PROFILE, {"admin_id": transaction.admin_id})
    business = Business(
        currency=transaction.settings.business_currency,
        time_zone=transaction.time_zone.key,
        current_date=transaction.today,
        payment_term_days=transaction.settings.payment_term_days,
    )
    return convert_row(ProfileResponse, admin, business=business)


async def update_profile(transaction: Transaction, edit: ProfileUpdate) -> None:
    statement = select(Admin).where(Admin.id == transaction.admin_id)
    [admin] = await lock_rows(transaction, Admin, statement)
    if changes := diff_fields(admin, vars(edit)):
        await update_rows(transaction, Admin, [{"id": admin.id, **vars(edit)}])
        summary = f"Administrator {edit.name} updated"
        activity = Activity("record_updated", summary, "admin", admin.id, field_changes=changes)
        await record_activities(transaction, [activity])


async def change_password(
    database: Database, session: AdminSession, change: PasswordChange, client_address: str
) -> None:
    """Open separate transactions, so that no connection is held during bcrypt."""
    async with database.begin(actor=session.actor) as transaction:
        admin = await transaction.fetch_row(
            _SELECT_PROFILE.add_columns(Account.password_hash), {"admin_id": transaction.admin_id}
        )
        # A wrong current password is a password guess, like a failed sign-in.
        throttle = Throttle("login", client_address, admin.email)
        await throttle.check_limits(transaction)

    is_verified = await verify_password(change.current_password, admin.password_hash)
    new_hash = await hash_password(change.new_password) if is_verified else None

    async with database.begin(actor=session.actor) as transaction:
        account_id = admin.auth_uid
        if new_hash and await lock_unchanged_account(transaction, account_id, admin.password_hash):
            await store_password_hash(transaction, account_id, new_hash, kept_session_id=session.id)
            await throttle.clear_attempts(transaction)
            summary = f"Password of {admin.name} changed"
            activity = Activity("password_reset", summary, "admin", admin.id)
            await record_activities(transaction, [activity])
            return
        await throttle.record_attempt(transaction)
    raise FieldError({"currentPassword": "This is not your current password."})
