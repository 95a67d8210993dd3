import secrets

import httpx2
from sqlalchemy import select

from spokeline.auth.accounts import create_admin
from spokeline.auth.tokens import ACCESS_TOKEN_LIFETIME, encode_token
from spokeline.core.ids import generate_id
from spokeline.core.writes import insert_rows
from spokeline.models.accounts import Admin, AuthSession

ADMIN_PASSWORD = secrets.token_urlsafe(12)


def create_client(app, **options):
    return httpx2.AsyncClient(
        transport=httpx2.ASGITransport(app), base_url="http://test", **options
    )


async def create_admin_client(app, email="admin@example.com", name="Alex Rivera"):
    """Create an admin, and a client whose token stays valid however the clock is moved."""
    database = app.state.database
    session_id = generate_id()
    async with database.begin() as transaction:
        actor = await create_admin(transaction, email=email, name=name, password=ADMIN_PASSWORD)
        admin = await transaction.fetch_row(select(Admin.auth_uid).where(Admin.id == actor.id))
        session = {"id": session_id, "account_id": admin.auth_uid, "refreshed_at": transaction.now}
        await insert_rows(transaction, AuthSession, [session])

    def add_access_token(request):
        expires_at = database.clock() + ACCESS_TOKEN_LIFETIME
        token = encode_token(database.settings, "access", session_id, expires_at)
        request.headers["Authorization"] = f"Bearer {token}"
        return request

    return create_client(app, auth=add_access_token)
