from datetime import timedelta

import pytest

from dev.context import run_all_jobs
from tests.factories import STORE_BODY, create_store
from tests.helpers import encode_image, get_error


@pytest.fixture
async def photo(owner_client):
    return (await owner_client.upload_file(encode_image())).json()


async def test_url_stays_the_same_for_caching(owner_client, clock, photo):
    clock.advance_time(timedelta(hours=1))

    store = await create_store(owner_client, photoKeys=[photo["key"]])

    assert store["photos"][0]["url"] == photo["url"]


async def test_url_expires(anonymous_client, clock, photo):
    clock.advance_time(timedelta(hours=12))

    assert get_error(await anonymous_client.get(photo["url"])) == (403, "forbidden")


async def test_url_with_changed_expiry_is_refused(anonymous_client, photo):
    url = photo["url"].replace("expires=", "expires=9")

    assert get_error(await anonymous_client.get(url)) == (403, "forbidden")


async def test_only_uploader_can_attach_key(other_client, photo):
    response = await other_client.post("/stores", json=STORE_BODY | {"photoKeys": [photo["key"]]})

    assert get_error(response) == (422, "media_unavailable")


async def test_unattached_upload_is_deleted_after_thirty_days(context, clock, photo):
    clock.advance_time(timedelta(days=30))

    await run_all_jobs(context)

    assert not context.media_storage.get_path(f"{photo['key']}.original").exists()


async def test_attached_upload_is_kept(owner_client, context, clock, photo):
    await create_store(owner_client, photoKeys=[photo["key"]])
    clock.advance_time(timedelta(days=30))

    await run_all_jobs(context)

    assert context.media_storage.get_path(f"{photo['key']}.original").exists()
