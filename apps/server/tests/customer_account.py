from tamnat.stores.customers import CustomerKey, register_customer
from tamnat.transaction import begin_transaction
from tests.helpers import parse_success, post_with_request_id, select_columns
from tests.money_helpers import create_reward, encode_unique_slip


class CustomerAccount:
    """One customer's wallet and membership at one store.

    A `request_` method returns the response; any other method fails on an error response.
    """

    def __init__(self, client, owner_client, store):
        self.client = client
        self.owner_client = owner_client
        self.store = store
        self.store_url = f"/stores/{store['id']}"
        self.own_url = f"/me{self.store_url}"
        self.customer_url = f"{self.store_url}/customers/{client.user.id}"

    async def get_balance_satang(self):
        return (await self.client.get_json(f"{self.own_url}/account"))["balanceSatang"]

    async def get_membership(self):
        return (await self.client.get_json(f"{self.own_url}/account"))["membership"]

    async def get_points(self):
        return (await self.get_membership())["points"]

    async def list_items(self, resource, **params):
        return (await self.client.get_json(f"{self.own_url}/{resource}", **params))["items"]

    async def list_ledger_rows(self):
        """Returns each wallet entry's type and amount, oldest first."""
        entries = await self.list_items("wallet-entries")
        return select_columns(reversed(entries), "type", "amountSatang")

    async def upload_slip(self, content=None):
        response = await self.client.upload_file(content or encode_unique_slip(), "slip")
        return parse_success(response)["key"]

    async def request_topup(self, amount_baht=1000, slip_key=None, **fields):
        body = {"amountBaht": amount_baht, "slipKey": slip_key or await self.upload_slip()}
        return await post_with_request_id(self.client, f"{self.own_url}/topups", **body | fields)

    async def submit_topup(self, *arguments, **fields):
        return parse_success(await self.request_topup(*arguments, **fields))

    async def request_approval(self, topup, operator_client=None):
        url = f"{self.store_url}/topups/{topup['id']}/approve"
        return await (operator_client or self.owner_client).post(url)

    async def approve_topup(self, topup):
        return parse_success(await self.request_approval(topup))

    async def request_rejection(self, topup, reason="ยอดเงินไม่ตรง"):
        url = f"{self.store_url}/topups/{topup['id']}/reject"
        return await self.owner_client.post(url, json={"reason": reason})

    async def reject_topup(self, topup):
        return parse_success(await self.request_rejection(topup))

    async def credit_wallet(self, amount_baht):
        await self.approve_topup(await self.submit_topup(amount_baht))

    async def request_balance_adjustment(self, amount_satang, **fields):
        body = {"amountSatang": amount_satang, "reason": "แก้ยอด"} | fields
        url = f"{self.customer_url}/balance-adjustments"
        return await post_with_request_id(self.owner_client, url, **body)

    async def request_points_adjustment(self, delta, **fields):
        body = {"delta": delta, "reason": "ของขวัญวันเกิด"} | fields
        url = f"{self.customer_url}/points-adjustments"
        return await post_with_request_id(self.owner_client, url, **body)

    async def grant_points(self, delta):
        parse_success(await self.request_points_adjustment(delta))

    async def request_payout(self, balance_satang, transferred_satang, **fields):
        body = {"expectedBalanceSatang": balance_satang, "transferredSatang": transferred_satang}
        url = f"{self.customer_url}/payouts"
        return await post_with_request_id(self.owner_client, url, **body | fields)

    async def request_redemption(self, reward, **fields):
        url = f"{self.own_url}/vouchers"
        return await post_with_request_id(self.client, url, rewardId=reward["id"], **fields)

    async def create_voucher(self, **reward_fields):
        """Grants a new reward's cost and redeems it, which leaves the points unchanged."""
        reward = await create_reward(self.owner_client, self.store, **reward_fields)
        await self.grant_points(reward["costPoints"])
        return parse_success(await self.request_redemption(reward))


async def create_account(context, client, owner_client, store):
    """Makes the user of `client` a customer of `store`, with no balance and no points."""
    async with begin_transaction(context) as transaction:
        await register_customer(transaction, CustomerKey(store["id"], client.user.id))
    return CustomerAccount(client, owner_client, store)
