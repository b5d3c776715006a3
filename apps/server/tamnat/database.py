"""The engine, and the column types that models share."""

from enum import StrEnum
from typing import Any

from sqlalchemy import URL, Enum, event, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel

from tamnat.config import Settings


class Table(SQLModel):
    """The base of every model."""


Table.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


# The timeout releases the row locks of a host that froze or lost its network.
CONNECTION_OPTIONS = "-c timezone=UTC -c jit=off -c idle_in_transaction_session_timeout=60s"
# More than the number of distinct statements; psycopg's default of 100 is fewer.
STATEMENT_CACHE_SIZE = 500


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def configure_connection(connection: Any, _record: object) -> None:
    connection.driver_connection.prepared_max = STATEMENT_CACHE_SIZE


def create_engine(settings: Settings) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Parameters hold chat text and coordinates, which must stay out of logged errors.
        hide_parameters=True,
        connect_args={"options": CONNECTION_OPTIONS, "connect_timeout": 5},
    )
    event.listen(engine.sync_engine, "connect", configure_connection)
    return engine


def build_enum_type(enum_class: type[StrEnum]) -> Any:
    """Stores values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def build_array_type(item_type: Any) -> Any:
    """SQLModel annotates `sa_type` as a class, though it accepts this instance."""
    return ARRAY(item_type)
