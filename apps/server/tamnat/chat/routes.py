from fastapi import APIRouter

from tamnat.accounts.dependencies import CurrentUser
from tamnat.chat import conversations, messages
from tamnat.chat.access import ChatParticipant
from tamnat.chat.schemas import ConversationHeader, ConversationRead, MessageRead, ReadReceiptCreate
from tamnat.pagination import Page, PageQuery
from tamnat.schemas import CountRead
from tamnat.stores.access import Operator
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["chat"])


@router.get("/me/conversations")
async def list_own_conversations(
    transaction: RequestTransaction, user: CurrentUser, params: PageQuery
) -> Page[ConversationRead]:
    inbox = conversations.build_customer_inbox(user.id)
    return await conversations.list_conversations(transaction, inbox, params)


@router.get("/me/conversations/unread-count")
async def count_own_unread_messages(
    transaction: RequestTransaction, user: CurrentUser
) -> CountRead:
    inbox = conversations.build_customer_inbox(user.id)
    return CountRead(count=await conversations.count_unread_messages(transaction, inbox))


@router.get("/stores/{store_id}/conversations")
async def list_store_conversations(
    transaction: RequestTransaction, operator: Operator, params: PageQuery
) -> Page[ConversationRead]:
    inbox = conversations.build_operator_inbox(operator)
    return await conversations.list_conversations(transaction, inbox, params)


@router.get("/stores/{store_id}/conversations/unread-count")
async def count_store_unread_messages(
    transaction: RequestTransaction, operator: Operator
) -> CountRead:
    inbox = conversations.build_operator_inbox(operator)
    return CountRead(count=await conversations.count_unread_messages(transaction, inbox))


@router.get("/conversations/{store_id}/{customer_id}/header")
async def get_conversation_header(
    transaction: RequestTransaction, participant: ChatParticipant
) -> ConversationHeader:
    return await conversations.get_header(transaction, participant)


@router.get("/conversations/{store_id}/{customer_id}/messages")
async def list_messages(
    transaction: RequestTransaction, participant: ChatParticipant, params: PageQuery
) -> Page[MessageRead]:
    """Newest first. Messages are sent over the socket, with `message:send`."""
    return await messages.list_messages(transaction, participant.key, params)


@router.post("/conversations/{store_id}/{customer_id}/read", status_code=204)
async def mark_messages_read(
    transaction: RequestTransaction, participant: ChatParticipant, body: ReadReceiptCreate
) -> None:
    await messages.mark_messages_read(transaction, participant, body.last_message_id)
