from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from spokeline.config import DatabaseSettings
from spokeline.core.engine import build_driver_url
from spokeline.models import metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
    # Hosts that migrate at the same time take turns.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("spokeline_migrations"))))
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()
