import os
import secrets
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

SERVER_URL = os.environ.get("DATABASE_URL") or "postgresql:///postgres"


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
