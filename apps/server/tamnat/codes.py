"""Codes that people read out and type: vouchers and invitations."""

import secrets

from tamnat.text import remove_separators

# Without 0, 1, I, L and O, which are mistaken for each other.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    return remove_separators(text).upper()
