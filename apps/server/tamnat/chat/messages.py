"""Sending and reading messages. The store customer's row lock serializes a conversation."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select, update

from tamnat.accounts.models import User
from tamnat.accounts.service import require_complete_profile
from tamnat.chat.access import Participant, require_participant
from tamnat.chat.models import ChatSide, Conversation, Message, MessageKind
from tamnat.chat.schemas import MessageCreate, MessageRead, NewMessageEvent, ReadReceiptEvent
from tamnat.errors import ErrorCode, RateLimitError
from tamnat.media.links import build_file_read
from tamnat.media.models import Media, MediaPurpose
from tamnat.media.service import attach_media
from tamnat.pagination import SERIAL_KEY, Keyset, Page, PageParams
from tamnat.schemas import ApiModel
from tamnat.stores.access import list_operator_ids
from tamnat.stores.customers import CustomerKey, lock_customer, register_customer
from tamnat.stores.service import get_store, require_open_store
from tamnat.transaction import Transaction

MAX_MESSAGES_PER_MINUTE = 60

NEWEST_FIRST = Keyset([Message.id], SERIAL_KEY)
MESSAGE_QUERY = (
    select(Message, Conversation, User.name, Media)
    .join(Conversation, col(Conversation.id) == Message.conversation_id)
    .join(User, col(User.id) == Message.sender_id)
    .outerjoin(Media, col(Media.key) == Message.file_key)
)


def build_message_read(
    transaction: Transaction,
    message: Message,
    conversation: Conversation,
    sender_name: str | None,
    media: Media | None,
) -> MessageRead:
    return MessageRead(
        **dict(message),
        store_id=conversation.store_id,
        customer_id=conversation.customer_id,
        sender_name=sender_name,
        file=build_file_read(transaction, media) if media else None,
    )


async def list_messages(
    transaction: Transaction, key: CustomerKey, params: PageParams
) -> Page[MessageRead]:
    # A scalar conversation id lets PostgreSQL read the page from the end of the index.
    conversation_id = select(Conversation.id).filter_by(**key._asdict()).correlate(None)
    statement = MESSAGE_QUERY.where(Message.conversation_id == conversation_id.scalar_subquery())
    rows = await transaction.session.exec(NEWEST_FIRST.select_page(statement, params))
    return NEWEST_FIRST.build_page([build_message_read(transaction, *row) for row in rows], params)


async def lock_conversation(transaction: Transaction, key: CustomerKey) -> Conversation | None:
    statement = select(Conversation).filter_by(**key._asdict()).with_for_update(key_share=True)
    return (await transaction.session.exec(statement)).first()


async def check_message_rate(transaction: Transaction, sender_id: UUID) -> None:
    statement = select(func.count()).where(
        Message.sender_id == sender_id, Message.sent_at > transaction.now - timedelta(minutes=1)
    )
    if (await transaction.session.exec(statement)).one() >= MAX_MESSAGES_PER_MINUTE:
        message = f"the limit is {MAX_MESSAGES_PER_MINUTE} messages a minute per user"
        raise RateLimitError(ErrorCode.MESSAGE_RATE_LIMITED, message)


async def lock_sender(transaction: Transaction, participant: Participant, sender: User) -> None:
    if participant.side == ChatSide.CUSTOMER:
        await register_customer(transaction, participant.key)
    else:
        await lock_customer(transaction, participant.key)
    # The request id and the rate limit apply per sender, across conversations.
    require_complete_profile(await transaction.lock_row(User, sender.id))


async def send_message(transaction: Transaction, sender: User, body: MessageCreate) -> MessageRead:
    participant = await require_participant(transaction, sender, body.store_id, body.customer_id)
    store = await get_store(transaction, body.store_id)
    require_open_store(store)
    await lock_sender(transaction, participant, sender)

    repeat_query = MESSAGE_QUERY.where(
        Message.sender_id == sender.id, Message.request_id == body.request_id
    )
    if existing_row := (await transaction.session.exec(repeat_query)).first():
        return build_message_read(transaction, *existing_row)
    await check_message_rate(transaction, sender.id)

    media = None
    if body.file_key is not None:
        media = await attach_media(
            transaction, body.file_key, uploader_id=sender.id, purpose=MediaPurpose.CHAT
        )
    conversation = await lock_conversation(transaction, participant.key)
    if conversation is None:
        conversation = Conversation(**participant.key._asdict(), last_at=transaction.now)
        await transaction.insert_row(conversation)
    message = Message(
        conversation_id=conversation.id,
        sender_id=sender.id,
        side=participant.side,
        request_id=body.request_id,
        text=body.text,
        file_key=body.file_key,
        sent_at=transaction.now,
    )
    update_summary(conversation, message, media)
    await transaction.insert_row(message)

    message_read = build_message_read(transaction, message, conversation, sender.name, media)
    event = NewMessageEvent(**dict(message_read), store_name=store.name)
    await emit_to_both_sides(transaction, participant.key, "message:new", event)
    return message_read


def update_summary(conversation: Conversation, message: Message, media: Media | None) -> None:
    conversation.last_at = message.sent_at
    conversation.last_side = message.side
    conversation.last_text = message.text
    conversation.last_kind = MessageKind.TEXT
    if media:
        conversation.last_kind = MessageKind.IMAGE if media.is_image else MessageKind.FILE
    if message.side == ChatSide.CUSTOMER:
        conversation.store_unread_count += 1
    else:
        conversation.customer_unread_count += 1


async def mark_messages_read(
    transaction: Transaction, reader: Participant, last_message_id: int
) -> None:
    conversation = await lock_conversation(transaction, reader.key)
    if conversation is None:
        return
    result = await transaction.session.exec(
        update(Message)
        .where(
            col(Message.conversation_id) == conversation.id,
            col(Message.side) != reader.side,
            col(Message.id) <= last_message_id,
            col(Message.read_at).is_(None),
        )
        .values(read_at=transaction.now)
    )
    if result.rowcount == 0:
        return
    if reader.side == ChatSide.CUSTOMER:
        conversation.customer_unread_count -= result.rowcount
    else:
        conversation.store_unread_count -= result.rowcount
    event = ReadReceiptEvent(
        **reader.key._asdict(),
        reader_side=reader.side,
        last_message_id=last_message_id,
        read_at=transaction.now,
    )
    await emit_to_both_sides(transaction, reader.key, "message:read", event)


async def emit_to_both_sides(
    transaction: Transaction, key: CustomerKey, event: str, payload: ApiModel
) -> None:
    operator_ids = await list_operator_ids(transaction, key.store_id)
    transaction.emit_to_users([key.customer_id, *operator_ids], event, payload)
