from datetime import timedelta

import pytest

from tamnat.media import uploads
from tests.helpers import get_error


@pytest.fixture(autouse=True)
def limit_to_one_upload(monkeypatch):
    monkeypatch.setattr(uploads, "MAX_UPLOADS_PER_HOUR", 1)


async def test_upload_over_hourly_limit_is_refused(customer_client):
    await customer_client.upload_file(b"a", "chat")

    response = await customer_client.upload_file(b"b", "chat")

    assert get_error(response) == (429, "upload_rate_limited")


async def test_limit_ends_after_an_hour(customer_client, clock):
    await customer_client.upload_file(b"a", "chat")
    clock.advance_time(timedelta(hours=1))

    assert (await customer_client.upload_file(b"b", "chat")).status_code == 201


async def test_generated_download_is_not_counted(customer_client, booking):
    await customer_client.post_json(f"/bookings/{booking['id']}/calendar-file")

    assert (await customer_client.upload_file(b"a", "chat")).status_code == 201
