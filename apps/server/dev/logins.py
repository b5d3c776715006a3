"""The accounts that the stand-in LINE page offers, and that the seed fills with data."""

import hashlib
from typing import NamedTuple


class Login(NamedTuple):
    name: str
    phone: str
    description: str


LOGINS = {
    "customer": Login("มะลิ", "0812345678", "ลูกค้า"),
    "staff": Login("ฝน", "0823456789", "พนักงานร้าน"),
    "owner": Login("ใบเตย", "0834567890", "เจ้าของร้าน"),
}


def derive_line_id(login_id: str) -> str:
    return "U" + hashlib.sha256(login_id.encode()).hexdigest()[:32]
