import asyncio
from io import BytesIO

import pytest
import zxingcpp
from PIL import Image

from tamnat.topups.slip_reference import parse_slip_reference
from tests.customer_account import CustomerAccount
from tests.factories import create_store
from tests.helpers import encode_image, get_error, parse_success, sort_status_codes
from tests.money_helpers import save_payment_settings

BANK_002_PAYLOAD = "004000060000010103002021900021231231212000115102TH91049C30"
BANK_014_PAYLOAD = "004100060000010103014022000111222233344ABCD125102TH910417DF"
PROMPTPAY_PAYLOAD = "00020101021129370016A000000677010111011300668012345675802TH530376463046197"
SLIP_WITHOUT_CODE = encode_image()


def encode_slip(payload, background="white"):
    barcode = zxingcpp.create_barcode(payload, zxingcpp.BarcodeFormat.QRCode)
    slip = Image.new("RGB", (540, 720), background)
    slip.paste(Image.fromarray(barcode.to_image(scale=3)), (380, 560))
    buffer = BytesIO()
    slip.save(buffer, "JPEG")
    return buffer.getvalue()


async def submit_slip(account, content):
    return await account.request_topup(slip_key=await account.upload_slip(content))


@pytest.mark.parametrize(
    ("payload", "expected_reference"),
    [
        (BANK_002_PAYLOAD, "0006000001010300202190002123123121200011"),
        (BANK_014_PAYLOAD, "00060000010103014022000111222233344ABCD12"),
        (BANK_002_PAYLOAD.replace("9C30", "C30"), "0006000001010300202190002123123121200011"),
        (PROMPTPAY_PAYLOAD, None),
        ("https://example.com/promotion", None),
    ],
)
def test_reference_is_parsed_only_from_slip_payload(payload, expected_reference):
    assert parse_slip_reference(payload) == expected_reference


async def test_slip_without_readable_code_is_accepted(account):
    assert parse_success(await submit_slip(account, SLIP_WITHOUT_CODE))["status"] == "pending"


async def test_image_of_pending_slip_is_refused(account):
    await submit_slip(account, SLIP_WITHOUT_CODE)

    assert get_error(await submit_slip(account, SLIP_WITHOUT_CODE)) == (409, "slip_duplicate")


async def test_image_of_approved_slip_is_refused_for_another_customer(account, other_account):
    await account.approve_topup(parse_success(await submit_slip(account, SLIP_WITHOUT_CODE)))

    response = await submit_slip(other_account, SLIP_WITHOUT_CODE)

    assert get_error(response) == (409, "slip_duplicate")


@pytest.mark.parametrize("payload", [BANK_002_PAYLOAD, BANK_014_PAYLOAD])
async def test_different_image_with_same_reference_is_refused(account, payload):
    await submit_slip(account, encode_slip(payload))

    response = await submit_slip(account, encode_slip(payload, "lightgreen"))

    assert get_error(response) == (409, "slip_duplicate")


async def test_slip_with_different_reference_is_accepted(account):
    await submit_slip(account, encode_slip(BANK_002_PAYLOAD))

    assert (await submit_slip(account, encode_slip(BANK_014_PAYLOAD))).status_code == 201


async def test_shared_payment_code_does_not_make_slips_duplicates(account):
    await submit_slip(account, encode_slip(PROMPTPAY_PAYLOAD))

    response = await submit_slip(account, encode_slip(PROMPTPAY_PAYLOAD, "lightgreen"))

    assert response.status_code == 201


async def test_rejected_slip_can_be_submitted_again(account):
    slip = encode_slip(BANK_002_PAYLOAD)
    await account.reject_topup(parse_success(await submit_slip(account, slip)))

    assert (await submit_slip(account, slip)).status_code == 201


async def test_duplicate_check_is_per_store(account, other_client):
    other_store = await create_store(other_client)
    await save_payment_settings(other_client, other_store)
    await submit_slip(CustomerAccount(account.client, other_client, other_store), SLIP_WITHOUT_CODE)

    assert (await submit_slip(account, SLIP_WITHOUT_CODE)).status_code == 201


async def test_simultaneous_submissions_of_one_slip_store_one(account, other_account):
    responses = await asyncio.gather(
        submit_slip(account, SLIP_WITHOUT_CODE), submit_slip(other_account, SLIP_WITHOUT_CODE)
    )

    assert sort_status_codes(responses) == [201, 409]
