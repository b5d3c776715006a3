"""Bookable branches, by distance from an origin or else by rating."""

from typing import Any
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement, Double, cast, func, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col, or_, select

from tamnat.discovery.cards import build_cards
from tamnat.discovery.schemas import BranchCard, DiscoveryParams
from tamnat.pagination import Page, decode_cursor, split_page
from tamnat.stores.models import Branch, Store
from tamnat.text import normalize_search_text
from tamnat.transaction import Transaction

# The distance or the rating, then the branch's id.
SORT_KEY = TypeAdapter(tuple[FiniteFloat, UUID])

SortedRow = tuple[Branch, Store, float]


def build_filters(params: DiscoveryParams) -> list[Any]:
    filters: list[Any] = [Branch.active, col(Branch.price_from_baht).is_not(None)]
    if params.category:
        filters.append(Store.category == params.category)
    # Thai has no spaces between words, so each term is matched as a substring.
    for term in normalize_search_text(params.query).split():
        columns = (col(Branch.name_search_text), col(Branch.service_search_text))
        filters.append(or_(*(column.contains(term, autoescape=True) for column in columns)))
    return filters


def get_sort_key(row: SortedRow) -> tuple[float, UUID]:
    branch, _, sort_value = row
    return sort_value, branch.id


async def list_by_distance(
    transaction: Transaction, params: DiscoveryParams, origin_vector: list[float]
) -> list[SortedRow]:
    origin = func.cube(cast(origin_vector, ARRAY(Double)))
    distance: ColumnElement[float] = func.cube(Branch.unit_vector).op("<->", return_type=Double)(
        origin
    )
    statement = select(Branch, Store, distance).join(Store).where(*build_filters(params))
    if params.cursor:
        last_key = decode_cursor(params.cursor, SORT_KEY)
        statement = statement.where(tuple_(distance, col(Branch.id)) > last_key)
    # The index can order by distance alone, so ties are fetched whole and ordered here.
    statement = statement.order_by(distance).fetch(params.limit + 1, with_ties=True)
    return sorted(await transaction.session.exec(statement), key=get_sort_key)


async def list_by_rating(transaction: Transaction, params: DiscoveryParams) -> list[SortedRow]:
    rating = col(Store.rating_average)
    statement = select(Branch, Store, rating).join(Store).where(*build_filters(params))
    if params.cursor:
        last_key = decode_cursor(params.cursor, SORT_KEY)
        statement = statement.where(tuple_(rating, col(Branch.id)) < last_key)
    statement = statement.order_by(rating.desc(), col(Branch.id).desc()).limit(params.limit + 1)
    return list(await transaction.session.exec(statement))


async def search_branches(transaction: Transaction, params: DiscoveryParams) -> Page[BranchCard]:
    if origin_vector := params.unit_vector:
        rows = await list_by_distance(transaction, params, origin_vector)
    else:
        rows = await list_by_rating(transaction, params)
    page_rows, next_cursor = split_page(rows, params.limit, get_sort_key)
    cards = await build_cards(
        transaction, [(branch, store) for branch, store, _ in page_rows], params
    )
    return Page(items=cards, next_cursor=next_cursor)
