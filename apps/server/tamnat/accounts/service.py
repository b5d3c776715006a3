from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from tamnat.accounts.models import User
from tamnat.errors import ConflictError, ErrorCode
from tamnat.phone import format_national_number
from tamnat.text import build_search_text
from tamnat.transaction import Transaction


async def get_or_create_user(transaction: Transaction, new_user: User) -> User:
    """Returns the user with `new_user.auth_subject`, inserting `new_user` if there is none."""
    session = transaction.session
    await session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    users = await session.exec(select(User).where(User.auth_subject == new_user.auth_subject))
    return users.one()


def update_profile(user: User, *, name: str, phone: str) -> None:
    user.name = name
    user.phone = phone
    user.search_text = build_search_text(name, phone, format_national_number(phone))


def require_complete_profile(user: User) -> None:
    if not user.is_profile_complete:
        raise ConflictError(ErrorCode.PROFILE_INCOMPLETE, "set name and phone with PUT /me first")
