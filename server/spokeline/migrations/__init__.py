from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from spokeline.core.engine import build_driver_url


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "spokeline:migrations")
    return config


def upgrade_schema(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def get_head_revision() -> str | None:
    return ScriptDirectory.from_config(build_alembic_config("")).get_current_head()


def get_database_revision(database_url: str) -> str | None:
    engine = create_engine(
        build_driver_url(database_url), poolclass=NullPool, connect_args={"connect_timeout": 5}
    )
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision()
