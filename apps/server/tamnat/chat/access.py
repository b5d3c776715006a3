from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tamnat.accounts.dependencies import CurrentUser
from tamnat.chat.models import ChatSide
from tamnat.stores.access import require_operator
from tamnat.stores.customers import CustomerKey, get_customer
from tamnat.transaction import RequestTransaction


@dataclass(frozen=True)
class Participant:
    """A store and a customer identify a conversation, even before its first message."""

    key: CustomerKey
    side: ChatSide


async def require_participant(
    transaction: RequestTransaction, user: CurrentUser, store_id: UUID, customer_id: UUID
) -> Participant:
    key = CustomerKey(store_id, customer_id)
    if user.id == customer_id:
        return Participant(key, ChatSide.CUSTOMER)
    await require_operator(transaction, user, store_id)
    await get_customer(transaction, key)
    return Participant(key, ChatSide.STORE)


ChatParticipant = Annotated[Participant, Depends(require_participant)]
