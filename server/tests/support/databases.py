import os
import secrets
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url, text

from spokeline.config import Settings
from spokeline.models import metadata

SERVER_URL = os.environ.get("DATABASE_URL") or "postgresql:///postgres"

DELETE_ALL_ROWS = text(
    "".join(f"DELETE FROM {table.name};" for table in reversed(metadata.sorted_tables))
)


def build_settings(database_url, time_zone="America/Regina"):
    """The default `time_zone` is UTC−6 all year."""
    return Settings(
        database_url=database_url,
        secret_key=secrets.token_hex(32),
        business_time_zone=time_zone,
        business_currency="USD",
        smtp_host="127.0.0.1",
        mail_from="spokeline@example.com",
    )


def build_database_url(name):
    return make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database, and drop it afterwards."""
    name = f"spokeline_test_{secrets.token_hex(6)}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            yield build_database_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
