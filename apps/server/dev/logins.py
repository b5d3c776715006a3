"""The accounts that the stand-in LINE page offers, and that the seed fills with data."""

import hashlib
from typing import NamedTuple


class Login(NamedTuple):
    name: str
    phone: str


LOGINS = {
    "customer": Login("มะลิ", "0812345678"),
    "staff": Login("ฝน", "0823456789"),
    "owner": Login("ใบเตย", "0834567890"),
}


def derive_line_id(login_id: str) -> str:
    return "U" + hashlib.sha256(login_id.encode()).hexdigest()[:32]
