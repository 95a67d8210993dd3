"""Reads schema revisions without Alembic, which would add 9 MB to every worker."""

from importlib.resources import files

from sqlalchemy import NullPool, create_engine, inspect, text

from spokeline.core.engine import build_driver_url


def get_head_revision() -> str:
    """A revision is the number that starts its file's name."""
    paths = files("spokeline.migrations").joinpath("versions").iterdir()
    return max(path.name.partition("_")[0] for path in paths if path.name.endswith(".py"))


def get_database_revision(database_url: str) -> str | None:
    engine = create_engine(
        build_driver_url(database_url), poolclass=NullPool, connect_args={"connect_timeout": 5}
    )
    with engine.connect() as connection:
        if not inspect(connection).has_table("alembic_version"):
            return None
        revision: str | None = connection.scalar(text("SELECT version_num FROM alembic_version"))
        return revision
