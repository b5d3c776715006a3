"""Faults that affect only the database that `database` is connected to."""

from contextlib import contextmanager

import psycopg
from psycopg import sql

from dev.database import connect_to_server
from tests.reliability.processes import poll_until

SERVER_CONNECTIONS = """
    FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
        AND application_name <> 'tests'
"""


def drop_connections(database):
    database.execute(f"SELECT pg_terminate_backend(pid, 5000) {SERVER_CONNECTIONS}")


@contextmanager
def refuse_connections(database, database_url):
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    name = sql.Identifier(database.info.dbname)
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(name, False))
        try:
            drop_connections(database)
            yield
        finally:
            connection.execute(statement.format(name, True))


@contextmanager
def block_writes(database_url, table):
    with psycopg.connect(database_url, application_name="tests") as connection:
        connection.execute(sql.SQL("LOCK {} IN SHARE MODE").format(sql.Identifier(table)))
        yield


@contextmanager
def reject_rows(database, table, column, value):
    """Makes a write fail if `column` contains `value`. PostgreSQL's error quotes the row."""
    table, column = sql.Identifier(table), sql.Identifier(column)
    statement = "ALTER TABLE {} ADD CONSTRAINT fault CHECK (strpos({}::text, {}) = 0) NOT VALID"
    database.execute(sql.SQL(statement).format(table, column, value))
    try:
        yield
    finally:
        database.execute(sql.SQL("ALTER TABLE {} DROP CONSTRAINT fault").format(table))


async def wait_for_rows(database, query, params=(), row_count=1):
    async def has_rows():
        return database.execute(query, params).rowcount >= row_count

    await poll_until(has_rows)


async def wait_for_blocked_write(database, connection_count=1):
    query = f"SELECT pid {SERVER_CONNECTIONS} AND wait_event = 'relation'"
    await wait_for_rows(database, query, row_count=connection_count)
