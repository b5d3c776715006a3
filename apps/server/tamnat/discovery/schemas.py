from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tamnat.catalog.schemas import ServiceRead, StaffRead
from tamnat.pagination import PageParams
from tamnat.promotions.schemas import PromotionRead
from tamnat.schemas import ApiModel, Latitude, Longitude, SearchQuery
from tamnat.stores.categories import Category
from tamnat.stores.geometry import calculate_unit_vector
from tamnat.stores.schemas import BranchRead, Rating, StoreRead, StoreSummary


class Area(ApiModel):
    district: str
    province: str
    lat: float
    lng: float


class Origin(ApiModel):
    """The point from which distances are measured, if the user has given one."""

    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_pair(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self

    @property
    def unit_vector(self) -> list[float] | None:
        if self.lat is None or self.lng is None:
            return None
        return calculate_unit_vector(lat=self.lat, lng=self.lng)


class DiscoveryParams(Origin, PageParams):
    category: Category | None = None
    query: SearchQuery = ""


class ComparisonParams(Origin):
    branch_ids: list[UUID] = Field(min_length=2, max_length=3)


class BranchCard(ApiModel):
    store: StoreSummary
    branch_id: UUID
    branch_name: str
    lat: float
    lng: float
    distance_meters: int | None
    rating: Rating
    price_from_baht: int | None
    promotion_title: str | None
    next_free_at: datetime | None = Field(description="Null if neither today nor tomorrow has one.")


class BranchComparison(BranchCard):
    services: list[ServiceRead]
    promotions: list[PromotionRead]


class ShopBranch(BranchRead):
    distance_meters: int | None
    service_ids: list[UUID]


class Shop(ApiModel):
    """A store as customers see it: active rows only, and its nearest branch first."""

    store: StoreRead
    branches: list[ShopBranch]
    services: list[ServiceRead]
    staff: list[StaffRead]
    promotions: list[PromotionRead]
