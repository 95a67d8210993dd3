"""Each pytest worker has its own migrated database, which is emptied before every test."""

import pytest

from spokeline.auth import passwords
from spokeline.main import create_app
from spokeline.migrations.upgrade import upgrade_schema
from tests.support.clients import create_admin_client, create_client
from tests.support.databases import DELETE_ALL_ROWS, build_settings, create_temporary_database
from tests.support.doubles import FakeClock, RecordingMailer
from tests.support.factories import create_dealer


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_cost(monkeypatch):
    monkeypatch.setattr(passwords, "BCRYPT_ROUNDS", 4)


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        upgrade_schema(database_url)
        yield build_settings(database_url)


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
        await transaction.execute(DELETE_ALL_ROWS)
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
