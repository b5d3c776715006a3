"""Creates, migrates and drops databases for development and tests."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine

from tamnat.database import Table

DEFAULT_DATABASE_URL = "postgresql:///tamnat"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        maintenance_url = replace_database_name(database_url, "postgres")
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        message = f"PostgreSQL is unreachable at DATABASE_URL={make_url(database_url)} ({cause})"
        raise SystemExit(message) from error


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Creates the database if it is missing, and migrates it."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yields the address of a migrated database, on the server that `DATABASE_URL` names."""
    name = f"tamnat_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_database_url(), name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


async def delete_all_rows(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        # Waits for the authenticated requests in progress, and blocks new ones.
        await connection.exec_driver_sql("LOCK TABLE auth_sessions")
        for table in reversed(Table.metadata.sorted_tables):
            await connection.execute(table.delete())
