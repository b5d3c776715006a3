from dev.logins import LOGINS, derive_line_id
from tamnat.accounts.models import User
from tamnat.accounts.service import get_or_create_user, update_profile
from tamnat.phone import parse_mobile_number
from tamnat.transaction import Transaction

UsersByName = dict[str, User]

LONG_CUSTOMER_NAME = "พิมพ์ลภัสร์ณิชา ศรีสุวรรณวัฒนกุลชัยเจริญยิ่งไพศาลสิทธิ์"
# Has no wallet balance, so a booking becomes an unpaid hold.
NEW_CUSTOMER_NAME = "น้ำหวาน"
REGULAR_CUSTOMER_NAMES = [
    *["แพร", "ต้น", "นิด", "จูน", "กานต์", "ปาล์ม", "ฟ้า", "เจน", "บอส", "มายด์", "ออม", "ตาล"],
    *["ศิริพร ใจงาม", "ธนพล มั่นคง", "กมลชนก แสงทอง", "ณัฐวุฒิ บุญมา", "อรอุมา พูลสุข"],
    *["ขวัญ", "ไอซ์", "หมิว", "เฟิร์น", "ภูมิ", "Emma", LONG_CUSTOMER_NAME],
]


def build_email(index: int) -> str:
    return f"seed-user-{index}@example.com"


async def create_users(transaction: Transaction, owner_names: list[str]) -> UsersByName:
    users: UsersByName = {}
    for login_id, login in LOGINS.items():
        line_id = derive_line_id(login_id)
        new_user = User(auth_subject=f"line:{line_id}", line_id=line_id, created_at=transaction.now)
        users[login.name] = await get_or_create_user(transaction, new_user)
        update_profile(users[login.name], name=login.name, phone=parse_mobile_number(login.phone))

    names = [*REGULAR_CUSTOMER_NAMES, NEW_CUSTOMER_NAME, *sorted(set(owner_names) - set(users))]
    for index, name in enumerate(names):
        email = build_email(index)
        users[name] = User(auth_subject=f"email:{email}", email=email, created_at=transaction.now)
        update_profile(users[name], name=name, phone=parse_mobile_number(f"08900001{index:02}"))
        await transaction.insert_row(users[name])
    return users
