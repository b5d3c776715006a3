from collections.abc import Iterable

from sqlalchemy import Delete, Update, true
from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar


def combine_statements(statements: Iterable[Delete | Update]) -> SelectOfScalar[bool]:
    """Runs independent `statements` in one round trip, as common table expressions."""
    return select(true()).add_cte(*(statement.cte() for statement in statements))
