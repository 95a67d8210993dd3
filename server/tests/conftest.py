"""Each pytest worker has its own migrated database, which is emptied before every test."""

import secrets

import pytest
from sqlalchemy import text

from spokeline.auth import passwords
from spokeline.config import Settings
from spokeline.main import create_app
from spokeline.migrations.upgrade import upgrade_schema
from spokeline.models import metadata
from tests.support.clients import create_admin_client, create_client
from tests.support.databases import create_temporary_database
from tests.support.doubles import FakeClock, RecordingMailer
from tests.support.factories import create_dealer

_DELETE_ALL_ROWS = text(
    "".join(f"DELETE FROM {table.name};" for table in reversed(metadata.sorted_tables))
)


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_cost(monkeypatch):
    monkeypatch.setattr(passwords, "BCRYPT_ROUNDS", 4)


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        upgrade_schema(database_url)
        yield Settings(
            database_url=database_url,
            secret_key=secrets.token_hex(32),
            # UTC−6 all year.
            business_time_zone="America/Regina",
            business_currency="USD",
            smtp_host="127.0.0.1",
            mail_from="spokeline@example.com",
        )


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings, RecordingMailer(), FakeClock())
    yield app
    await app.state.database.engine.dispose()


@pytest.fixture
def clock():
    """Starts at 2027-03-24 10:00 in the business time zone."""
    return FakeClock()


@pytest.fixture
async def app(shared_app, clock):
    shared_app.state.database.clock = clock
    shared_app.state.mailer = RecordingMailer()
    async with shared_app.state.database.begin() as transaction:
        await transaction.execute(_DELETE_ALL_ROWS)
    return shared_app


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
async def client(app):
    async with await create_admin_client(app) as admin_client:
        yield admin_client


@pytest.fixture
async def anonymous_client(app):
    async with create_client(app) as unauthenticated_client:
        yield unauthenticated_client


@pytest.fixture
async def dealer(client):
    return await create_dealer(client)
