"""Money is integer satang."""

SATANG_PER_BAHT = 100


def to_satang(baht: int) -> int:
    return baht * SATANG_PER_BAHT


def calculate_percentage(*, amount_satang: int, percent: int) -> int:
    """Rounds a fraction of a satang down."""
    return amount_satang * percent // 100
