from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func
from sqlalchemy.orm import Mapped
from sqlmodel import col, select

from tamnat.accounts.models import User
from tamnat.chat.access import Participant
from tamnat.chat.models import ChatSide, Conversation
from tamnat.chat.schemas import ConversationHeader, ConversationRead
from tamnat.pagination import INSTANT_KEY, Keyset, Page, PageParams
from tamnat.stores.models import StaffRole, Store
from tamnat.stores.service import get_store, list_branches
from tamnat.stores.views import build_store_summary
from tamnat.transaction import Transaction

LATEST_FIRST = Keyset([Conversation.last_at, Conversation.id], INSTANT_KEY)


@dataclass(frozen=True)
class Inbox:
    """The conversations that one side lists, and the column with that side's unread count."""

    condition: ColumnElement[bool]
    unread_column: Mapped[int]


def build_customer_inbox(customer_id: UUID) -> Inbox:
    condition = col(Conversation.customer_id) == customer_id
    return Inbox(condition, col(Conversation.customer_unread_count))


def build_operator_inbox(operator: StaffRole) -> Inbox:
    """Omits the operator's own conversation, which they can read and answer only as a customer."""
    condition = and_(
        col(Conversation.store_id) == operator.store_id,
        col(Conversation.customer_id) != operator.user_id,
    )
    return Inbox(condition, col(Conversation.store_unread_count))


async def list_conversations(
    transaction: Transaction, inbox: Inbox, params: PageParams
) -> Page[ConversationRead]:
    statement = (
        select(Conversation, Store, User.name, inbox.unread_column)
        .join(Store, col(Store.id) == Conversation.store_id)
        .join(User, col(User.id) == Conversation.customer_id)
        .where(inbox.condition)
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


async def count_unread_messages(transaction: Transaction, inbox: Inbox) -> int:
    statement = select(func.coalesce(func.sum(inbox.unread_column), 0)).where(inbox.condition)
    return (await transaction.session.exec(statement)).one()


async def get_header(transaction: Transaction, participant: Participant) -> ConversationHeader:
    store = await get_store(transaction, participant.key.store_id)
    customer = await transaction.get_row(User, participant.key.customer_id)
    contact_phone = customer.phone
    if participant.side == ChatSide.CUSTOMER:
        branches = await list_branches(transaction, store.id)
        contact_phone = next((branch.phone for branch in branches if branch.active), None)
    return ConversationHeader(
        store=build_store_summary(transaction, store),
        customer_name=customer.name,
        contact_phone=contact_phone,
    )
