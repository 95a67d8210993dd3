from alembic import command
from alembic.config import Config


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "spokeline:migrations")
    return config


def upgrade_schema(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
