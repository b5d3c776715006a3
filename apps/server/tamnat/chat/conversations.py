from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select

from tamnat.accounts.models import User
from tamnat.chat.access import Participant
from tamnat.chat.models import ChatSide, Conversation
from tamnat.chat.schemas import ConversationHeader, ConversationRead
from tamnat.pagination import INSTANT_KEY, Keyset, Page, PageParams
from tamnat.stores.models import Store
from tamnat.stores.service import get_store, list_branches
from tamnat.stores.views import build_store_summary
from tamnat.transaction import Transaction

LATEST_FIRST = Keyset([Conversation.last_at, Conversation.id], INSTANT_KEY)

OWNER_COLUMN_BY_SIDE = {
    ChatSide.CUSTOMER: col(Conversation.customer_id),
    ChatSide.STORE: col(Conversation.store_id),
}
UNREAD_COLUMN_BY_SIDE = {
    ChatSide.CUSTOMER: col(Conversation.customer_unread_count),
    ChatSide.STORE: col(Conversation.store_unread_count),
}


async def list_conversations(
    transaction: Transaction, side: ChatSide, owner_id: UUID, params: PageParams
) -> Page[ConversationRead]:
    """`owner_id` is a customer's id or a store's, according to `side`."""
    statement = (
        select(Conversation, Store, User.name, UNREAD_COLUMN_BY_SIDE[side])
        .join(Store, col(Store.id) == Conversation.store_id)
        .join(User, col(User.id) == Conversation.customer_id)
        .where(OWNER_COLUMN_BY_SIDE[side] == owner_id)
    )
    rows = await transaction.session.exec(LATEST_FIRST.select_page(statement, params))
    items = [
        ConversationRead(
            **dict(conversation),
            store=build_store_summary(transaction, store),
            customer_name=customer_name,
            unread_count=unread_count,
        )
        for conversation, store, customer_name, unread_count in rows
    ]
    return LATEST_FIRST.build_page(items, params)


async def count_unread_messages(transaction: Transaction, side: ChatSide, owner_id: UUID) -> int:
    statement = select(func.coalesce(func.sum(UNREAD_COLUMN_BY_SIDE[side]), 0)).where(
        OWNER_COLUMN_BY_SIDE[side] == owner_id
    )
    return (await transaction.session.exec(statement)).one()


async def get_header(transaction: Transaction, participant: Participant) -> ConversationHeader:
    store = await get_store(transaction, participant.key.store_id)
    customer = await transaction.session.get_one(User, participant.key.customer_id)
    contact_phone = customer.phone
    if participant.side == ChatSide.CUSTOMER:
        branches = await list_branches(transaction, store.id)
        contact_phone = next((branch.phone for branch in branches if branch.active), None)
    return ConversationHeader(
        store=build_store_summary(transaction, store),
        customer_name=customer.name,
        contact_phone=contact_phone,
    )
