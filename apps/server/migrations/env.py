"""Runs migrations on `DATABASE_URL`, or on the `database_url` attribute that a caller sets."""

from typing import Any, Literal

from alembic import context
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import NullPool, create_engine
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

import tamnat.app  # noqa: F401 (importing the features registers their models)
from tamnat.database import Table, build_driver_url
from tamnat.stores.column_types import HoursType

# Migrations name plain SQLAlchemy types, so that they outlive the application's own.
SOURCE_BY_TYPE = {
    AutoString: "sa.String()",
    UTCDateTime: "sa.DateTime(timezone=True)",
    HoursType: "postgresql.JSONB()",
}


class MigrationSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: str


def render_item(item_kind: str, item: Any, _autogen_context: Any) -> str | Literal[False]:
    return item_kind == "type" and SOURCE_BY_TYPE.get(type(item), False)


database_url = context.config.attributes.get("database_url") or MigrationSettings().database_url
with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=Table.metadata, render_item=render_item
    )
    with context.begin_transaction():
        context.run_migrations()
