import asyncio

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import update

from tamnat.loyalty.models import Membership, Reward
from tamnat.transaction import begin_transaction
from tamnat.wallet.models import Wallet
from tests.helpers import select_columns


async def test_history_pages_newest_first(account):
    await account.credit_wallet(100)
    await account.reject_topup(await account.submit_topup(200))
    await account.submit_topup(300)

    first_page = await account.client.get_json(f"{account.own_url}/wallet-entries", limit=2)
    older_entries = await account.list_items("wallet-entries", cursor=first_page["nextCursor"])

    assert select_columns(first_page["items"] + older_entries, "status", "amountSatang") == [
        ("pending", 30_000),
        ("rejected", 20_000),
        ("approved", 10_000),
    ]


async def test_balance_exceeds_32_bit_range(account):
    await asyncio.gather(*(account.request_balance_adjustment(100_000_000) for _ in range(22)))

    assert await account.get_balance_satang() == 2_200_000_000


@pytest.mark.parametrize(
    ("model", "column_name"),
    [(Wallet, "balance_satang"), (Membership, "points"), (Reward, "stock")],
)
async def test_database_refuses_negative_value(context, account, model, column_name):
    await account.credit_wallet(100)
    await account.create_voucher()

    with pytest.raises(IntegrityError, match="not_negative"):
        async with begin_transaction(context) as transaction:
            await transaction.session.exec(update(model).values({column_name: -1}))
