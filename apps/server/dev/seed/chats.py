from collections.abc import Callable
from functools import partial
from typing import NamedTuple
from uuid import uuid4

from dev.logins import LOGINS
from dev.seed.definitions import MAIN_STORE_KEY, MASSAGE_STORE_KEY
from dev.seed.pictures.documents import render_price_list
from dev.seed.pictures.portfolio import render_portfolio_photo
from dev.seed.stores import SeededStore
from dev.seed.timeline import MINUTE, Timeline
from dev.seed.uploads import upload_file
from dev.seed.users import LONG_CUSTOMER_NAME, UsersByName
from tamnat.accounts.models import User
from tamnat.chat.access import Participant
from tamnat.chat.messages import mark_messages_read, send_message
from tamnat.chat.models import ChatSide
from tamnat.chat.schemas import MessageCreate
from tamnat.media.models import MediaPurpose
from tamnat.stores.customers import CustomerKey
from tamnat.transaction import Transaction


class Attachment(NamedTuple):
    file_name: str
    render_content: Callable[[], bytes]


HAIR_PHOTO = Attachment("สีผม.jpg", partial(render_portfolio_photo, "long_hair", 0))
PRICE_LIST = Attachment("ราคาทำสี.pdf", render_price_list)

# Keyed by store and customer. A message is its age in minutes, its side and its content.
CONVERSATIONS: dict[tuple[str, str], list[tuple[int, ChatSide, str | Attachment]]] = {
    (MAIN_STORE_KEY, LOGINS["customer"].name): [
        (1510, ChatSide.CUSTOMER, "สวัสดีค่ะ สาขาทองหล่อมีที่จอดรถไหมคะ"),
        (1504, ChatSide.STORE, "มีค่ะ จอดที่อาคารข้างร้านได้ฟรี 2 ชั่วโมงค่ะ"),
        (22, ChatSide.CUSTOMER, HAIR_PHOTO),
        (21, ChatSide.CUSTOMER, "อยากได้สีประมาณนี้ ต้องกัดผมไหมคะ"),
        (18, ChatSide.STORE, "ไม่ต้องกัดค่ะ ใช้เวลาประมาณ 2 ชั่วโมง"),
        (17, ChatSide.STORE, PRICE_LIST),
    ],
    (MASSAGE_STORE_KEY, LOGINS["customer"].name): [
        (4300, ChatSide.CUSTOMER, "รับคิวสุดท้ายกี่โมงคะ"),
        (4290, ChatSide.STORE, "คิวสุดท้ายตีหนึ่งค่ะ จองในแอปได้เลยนะคะ"),
        (4285, ChatSide.CUSTOMER, "ขอบคุณค่ะ"),
    ],
    (MAIN_STORE_KEY, "นิด"): [
        (41, ChatSide.CUSTOMER, "ขอโทษนะคะ วันนี้ติดธุระด่วน"),
        (40, ChatSide.CUSTOMER, "ถ้าไปไม่ทัน ขอเลื่อนเป็นวันอื่นได้ไหมคะ"),
    ],
    (MAIN_STORE_KEY, LONG_CUSTOMER_NAME): [
        (70, ChatSide.CUSTOMER, "เพิ่งยืดผมมาเมื่อเดือนที่แล้ว ทำเคราตินได้เลยไหมคะ หรือควรเว้นอีกสักพัก"),
    ],
    (MAIN_STORE_KEY, "ต้น"): [
        (2900, ChatSide.CUSTOMER, "เงินในกระเป๋าใช้ที่สาขาอารีย์ได้ไหมครับ"),
        (2893, ChatSide.STORE, "ใช้ได้ทั้ง 3 สาขาเลยค่ะ"),
    ],
}


def schedule_chats(timeline: Timeline, stores: dict[str, SeededStore], users: UsersByName) -> None:
    for (store_key, name), messages in CONVERSATIONS.items():
        for age_minutes, side, content in messages:
            action = partial(seed_message, stores[store_key], users[name], side, content)
            timeline.add_event(timeline.now - age_minutes * MINUTE, action)


async def seed_message(
    store: SeededStore,
    customer: User,
    side: ChatSide,
    content: str | Attachment,
    transaction: Transaction,
) -> None:
    """Sends `content`, and marks the earlier messages as read by `side`."""
    sender_id = customer.id if side == ChatSide.CUSTOMER else store.operator.user_id
    key = CustomerKey(store.id, customer.id)
    if isinstance(content, Attachment):
        file_key = await upload_file(
            transaction, sender_id, content.render_content(), MediaPurpose.CHAT, content.file_name
        )
        body = MessageCreate(request_id=uuid4(), file_key=file_key, **key._asdict())
    else:
        body = MessageCreate(request_id=uuid4(), text=content, **key._asdict())
    sender = await transaction.get_row(User, sender_id)
    message = await send_message(transaction, sender, body)
    await mark_messages_read(transaction, Participant(key, side), message.id)
