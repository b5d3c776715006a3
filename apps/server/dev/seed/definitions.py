"""The schema of the files in data/, each of which defines one store."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, Field

from tamnat.catalog.schemas import ServiceWrite
from tamnat.loyalty.schemas import LoyaltySettings, RewardWrite
from tamnat.reviews.schemas import ReviewCreate
from tamnat.stores.categories import Category
from tamnat.wallet.schemas import PaymentSettings

DATA_DIRECTORY = Path(__file__).parent / "data"

MAIN_STORE_KEY = "baitoey_hair"
MASSAGE_STORE_KEY = "ruean_mai_massage"
NAIL_STORE_KEY = "lamun_nails"
SPA_STORE_KEY = "ai_mok_spa"

# The main store's service names.
HAIRCUT = "ตัดผม + สระไดร์"
BLOW_DRY = "สระไดร์"
COLORING = "ทำสีผม"
KERATIN = "ทรีตเมนต์เคราติน"


class ReviewDefinition(ReviewCreate):
    reply: str | None = Field(default=None, exclude=True)


class ServiceDefinition(ServiceWrite):
    reviews: list[ReviewDefinition] = Field(default=[], exclude=True)


class BranchDefinition(BaseModel):
    name: str
    address: str
    phone: str
    lat: float
    lng: float
    hours: dict[str, str]
    closed_weekdays: list[int] = []
    staff_names: list[str]


class PromotionDefinition(BaseModel):
    title: str
    body: str
    start_day_offset: int
    end_day_offset: int


class StoreDefinition(BaseModel):
    name: str
    category: Category
    description: str
    owner_name: str
    palette: str = ""
    scenes: list[str] = []
    portfolio_subject: str | None = None
    branches: list[BranchDefinition]
    services: list[ServiceDefinition]
    promotions: list[PromotionDefinition] = []
    payment_settings: PaymentSettings | None = None
    loyalty_settings: LoyaltySettings | None = None
    rewards: list[RewardWrite] = []


def load_store_definitions() -> dict[str, StoreDefinition]:
    """The keys are the file names, without the extension."""
    return {
        path.stem: StoreDefinition.model_validate(tomllib.loads(path.read_text("utf-8")))
        for path in sorted(DATA_DIRECTORY.glob("*.toml"))
    }
