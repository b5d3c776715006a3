from tamnat.money import calculate_percentage, to_satang
from tamnat.topups.schemas import TopupQuote
from tamnat.wallet.schemas import Tier


def calculate_topup(amount_baht: int, tiers: list[Tier]) -> TopupQuote:
    reached_tiers = [tier for tier in tiers if tier.min_baht <= amount_baht]
    highest_tier = max(reached_tiers, key=lambda tier: tier.min_baht, default=None)
    amount_satang = to_satang(amount_baht)
    bonus_satang = calculate_percentage(
        amount_satang=amount_satang, percent=highest_tier.bonus_pct if highest_tier else 0
    )
    return TopupQuote(bonus_satang=bonus_satang, credit_satang=amount_satang + bonus_satang)
