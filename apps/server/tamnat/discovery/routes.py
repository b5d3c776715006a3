from uuid import UUID

from fastapi import APIRouter

from tamnat.accounts.dependencies import CurrentUser
from tamnat.discovery import geocoder, search, service
from tamnat.discovery.schemas import (
    Area,
    BranchCard,
    BranchComparison,
    ComparisonParams,
    DiscoveryParams,
    Origin,
    Shop,
)
from tamnat.pagination import Page
from tamnat.schemas import FromQuery, Latitude, Longitude, SearchQuery
from tamnat.transaction import RequestTransaction

router = APIRouter(prefix="/discovery", tags=["discovery"])


@router.get("/branches")
async def search_branches(
    transaction: RequestTransaction, params: FromQuery[DiscoveryParams]
) -> Page[BranchCard]:
    """Sorted by distance from `lat` and `lng`, or by rating without them."""
    return await search.search_branches(transaction, params)


@router.get("/stores/{store_id}")
async def get_shop(
    transaction: RequestTransaction, store_id: UUID, origin: FromQuery[Origin]
) -> Shop:
    return await service.get_shop(transaction, store_id, origin)


@router.get("/comparison")
async def compare_branches(
    transaction: RequestTransaction, params: FromQuery[ComparisonParams]
) -> list[BranchComparison]:
    return await service.compare_branches(transaction, params)


@router.get("/favourites")
async def list_favourite_cards(
    transaction: RequestTransaction, user: CurrentUser, origin: FromQuery[Origin]
) -> list[BranchCard]:
    return await service.list_favourite_cards(transaction, user.id, origin)


@router.get("/areas")
async def search_areas(query: SearchQuery) -> list[Area]:
    return geocoder.search_areas(query)


@router.get("/areas/nearest")
async def find_nearest_area(lat: Latitude, lng: Longitude) -> Area:
    return geocoder.find_nearest_area(lat=lat, lng=lng)
