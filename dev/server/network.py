"""The initial content of a new database: the test login and the demo network."""

import json
from pathlib import Path

from demo.seed import seed_demo_network
from spokeline.auth.accounts import create_admin
from spokeline.config import Settings
from spokeline.core.clock import read_system_clock
from spokeline.core.database import Database

Login = dict[str, str]

TEST_LOGIN: Login = json.loads((Path(__file__).parents[1] / "testLogin.json").read_text())


async def populate_database(settings: Settings, login: Login, *, empty: bool) -> None:
    """Create an administrator with `login` and, unless `empty`, the demo network."""
    database = Database(settings, read_system_clock)
    try:
        async with database.begin() as transaction:
            admin = await create_admin(transaction, **login)
        if not empty:
            print("Seeding the demo network...", flush=True)
            await seed_demo_network(
                database, admin=admin, time_zone=settings.business_time_zone, now=database.clock()
            )
    finally:
        await database.engine.dispose()
