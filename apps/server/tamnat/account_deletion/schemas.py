from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from tamnat.accounts.schemas import LineCredentials
from tamnat.schemas import ApiModel


class BlockerKind(StrEnum):
    BALANCE = auto()
    PENDING_TOPUP = auto()
    ACTIVE_BOOKING = auto()
    OPEN_STORE = auto()


class Blocker(ApiModel):
    """`count` rows of one kind at one store. `amountSatang` totals balances or transfers."""

    kind: BlockerKind
    store_id: UUID
    store_name: str
    count: int
    amount_satang: int


class DeletionRequest(ApiModel):
    line_credentials: LineCredentials | None = Field(
        default=None, description="A fresh sign-in, required to deauthorize a LINE account."
    )
