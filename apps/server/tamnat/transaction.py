"""One database transaction, and the effects that run only once it has committed."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache, partial
from typing import Annotated, Any, NamedTuple, TypeVar
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import class_mapper
from sqlalchemy.orm.util import identity_key
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tamnat.context import AppContext, Context
from tamnat.database import Table
from tamnat.errors import NotFoundError
from tamnat.realtime import get_user_room
from tamnat.schemas import ApiModel

logger = logging.getLogger(__name__)

RowT = TypeVar("RowT", bound=Table)
Effect = Callable[[], Awaitable[None]]


@cache
def build_row_query(model: type) -> SelectOfScalar[Any]:
    """Cached, because `session.get` takes longer to build this query than PostgreSQL to run it."""
    columns = enumerate(class_mapper(model).primary_key)
    return select(model).where(*(column == bindparam(f"key_{index}") for index, column in columns))


@cache
def build_lock_query(model: type) -> SelectOfScalar[Any]:
    query = build_row_query(model).with_for_update(key_share=True)
    return query.execution_options(populate_existing=True)


def build_key_params(primary_key: object) -> dict[str, object]:
    values = primary_key if isinstance(primary_key, tuple) else (primary_key,)
    return {f"key_{index}": value for index, value in enumerate(values)}


@dataclass
class Transaction:
    """The first argument of every service function. Services never commit."""

    context: AppContext
    session: AsyncSession
    now: datetime
    effects: list[Effect] = field(default_factory=list)
    # The session's references are weak, so without these `find_row` would query a locked row again.
    locked_rows: list[Table] = field(default_factory=list)
    # `run_job` adds the `claimed_row_id` of a failed transaction to `excluded_row_ids`.
    excluded_row_ids: list[object] = field(default_factory=list)
    claimed_row_id: object = None

    async def insert_row(self, row: Table) -> None:
        """Inserts at once, so that `row` has its serial id and other rows can refer to it."""
        self.session.add(row)
        await self.session.flush()

    async def find_row(self, model: type[RowT], primary_key: object) -> RowT | None:
        """Runs no query for a row that the session has already loaded."""
        row: RowT | None = self.session.identity_map.get(identity_key(model, primary_key))
        if row is None:
            row = await self.session.scalar(build_row_query(model), build_key_params(primary_key))
        return row

    async def get_row(self, model: type[RowT], primary_key: object) -> RowT:
        row = await self.find_row(model, primary_key)
        if row is None:
            raise NotFoundError(model.__name__, primary_key)
        return row

    async def lock_optional_row(self, model: type[RowT], primary_key: object) -> RowT | None:
        """Takes `FOR NO KEY UPDATE` on a row, and returns its latest committed state.

        Locks are taken in one order: session, store, branch, store customer, user, booking, wallet,
        membership, reward or voucher.
        """
        params = build_key_params(primary_key)
        row: RowT | None = await self.session.scalar(build_lock_query(model), params)
        if row is not None:
            self.locked_rows.append(row)
        return row

    async def lock_row(self, model: type[RowT], primary_key: object) -> RowT:
        row = await self.lock_optional_row(model, primary_key)
        if row is None:
            raise NotFoundError(model.__name__, primary_key)
        return row

    async def lock_or_insert_row(self, model: type[RowT], primary_key: NamedTuple) -> RowT:
        """Like `lock_row`, but first inserts a missing row with its default values."""
        if row := await self.lock_optional_row(model, primary_key):
            return row
        values = model(**primary_key._asdict()).model_dump()
        await self.session.exec(insert(model).values(values).on_conflict_do_nothing())
        return await self.lock_row(model, primary_key)

    async def claim_row(self, statement: SelectOfScalar[RowT]) -> RowT | None:
        """Locks the first row of `statement` that is neither locked nor in `excluded_row_ids`."""
        claim = (
            statement.where(statement.selected_columns.id.not_in(self.excluded_row_ids))
            .limit(1)
            .with_for_update(key_share=True, skip_locked=True)
        )
        row = (await self.session.exec(claim)).first()
        self.claimed_row_id = dict(row)["id"] if row else None
        return row

    def run_after_commit(self, effect: Effect) -> None:
        self.effects.append(effect)

    def emit_to_rooms(self, rooms: list[str], event: str, payload: ApiModel) -> None:
        # Socket.IO treats an empty `to` as a broadcast.
        if rooms:
            emit = self.context.socket_server.emit
            self.run_after_commit(partial(emit, event, payload.to_json(), to=rooms))

    def emit_to_users(self, user_ids: Iterable[UUID], event: str, payload: ApiModel) -> None:
        self.emit_to_rooms([get_user_room(user_id) for user_id in user_ids], event, payload)


@asynccontextmanager
async def begin_transaction(context: AppContext) -> AsyncIterator[Transaction]:
    async with AsyncSession(context.engine, expire_on_commit=False) as session:
        transaction = Transaction(context, session, context.clock.get_time())
        yield transaction
        await session.commit()

    for effect in transaction.effects:
        try:
            await effect()
        except Exception:
            # The transaction has committed, so the request must still succeed.
            logger.exception("An after-commit effect failed")


async def provide_transaction(context: Context) -> AsyncIterator[Transaction]:
    async with begin_transaction(context) as transaction:
        yield transaction


# scope="function" commits before the response is sent; the default scope commits after it.
RequestTransaction = Annotated[Transaction, Depends(provide_transaction, scope="function")]
