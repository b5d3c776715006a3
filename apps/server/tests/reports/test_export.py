from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.helpers import TEST_DATE, select_columns, select_fields

BOOKING_SHEET = "การจอง"
WALLET_SHEET = "กระเป๋าเงิน"


@pytest.fixture
def download_workbook(owner_client, store):
    """Returns a function that exports a period, by default `TEST_DATE`."""

    async def send_request(**period):
        body = {"firstDate": TEST_DATE, "lastDate": TEST_DATE} | period
        file = await owner_client.post_json(f"/stores/{store['id']}/reports/exports", **body)
        return load_workbook(BytesIO((await owner_client.get(file["url"])).content))

    return send_request


def read_rows(sheet):
    headers, *rows = sheet.values
    return [dict(zip(headers, row, strict=True)) for row in rows]


async def test_booking_sheet_lists_amounts_in_baht(download_workbook, january_period):
    rows = read_rows((await download_workbook(**january_period))[BOOKING_SHEET])

    assert select_columns(rows, "สถานะ", "ส่วนลด", "ยอดขาย", "มัดจำที่ไม่คืน", "วิธีจ่ายที่ร้าน") == [
        ("เสร็จสิ้น", 50, 450, 0, None),
        ("เสร็จสิ้น", 0, 650.5, 0, "บัตร"),
        ("ไม่มาตามนัด", None, None, 100, None),
        ("ยกเลิกแล้ว", None, None, 0, None),
        ("หมดเวลาจ่ายมัดจำ", None, None, 0, None),
        ("เสร็จสิ้น", 0, 800, 0, "โอน"),
    ]


async def test_booking_after_midnight_has_business_date_and_bangkok_time(
    download_workbook, january_period
):
    row = read_rows((await download_workbook(**january_period))[BOOKING_SHEET])[-1]

    assert row["วันทำการ"].isoformat() == "2027-01-31T00:00:00"
    assert row["เวลานัด"].isoformat() == "2027-02-01T00:30:00"


async def test_wallet_sheet_sums_to_net_movement_of_statement(download_workbook, january_period):
    rows = read_rows((await download_workbook(**january_period))[WALLET_SHEET])

    assert sum(row["ยอดที่เปลี่ยนในกระเป๋าเงิน"] for row in rows) == 1450
    assert select_columns(rows[:3], "สถานะ", "ยอดที่เปลี่ยนในกระเป๋าเงิน", "โบนัส", "ยอดโอน") == [
        ("อนุมัติแล้ว", 2200, 200, 2000),
        ("ไม่อนุมัติ", 0, 0, 3000),
        ("รอตรวจสลิป", 0, 0, 4000),
    ]


async def test_thai_name_and_leading_zero_are_kept(download_workbook, booking):
    [row] = read_rows((await download_workbook())[BOOKING_SHEET])

    assert select_fields(row, "ลูกค้า", "เบอร์โทร") == ("มะลิ", "0812345678")


@pytest.mark.parametrize("name", ["=1+1", "{=1+1}", "@SUM(A1)", "007", "<r>ฝน & ฟ้า</r>"])
async def test_customer_name_stays_text(factory, download_workbook, create_booking, name):
    await create_booking(await factory.create_client(name))

    cell = (await download_workbook())[BOOKING_SHEET]["E2"]

    assert (cell.value, cell.data_type) == (name, "s")


async def test_deleted_customer_is_anonymous(account, download_workbook):
    await account.reject_topup(await account.submit_topup())
    await account.client.post_json("/me/deletion")

    [row] = read_rows((await download_workbook())[WALLET_SHEET])

    assert row["ลูกค้า"] == "ผู้ใช้ที่ลบบัญชีแล้ว"


async def test_empty_period_has_only_headers(download_workbook):
    workbook = await download_workbook()

    assert (workbook[BOOKING_SHEET].max_row, workbook[WALLET_SHEET].max_row) == (1, 1)
