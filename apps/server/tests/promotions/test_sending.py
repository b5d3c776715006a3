import asyncio

import pytest

from dev.context import run_all_jobs
from tamnat.promotions import jobs
from tamnat.scheduler import run_job
from tamnat.transaction import begin_transaction
from tests.helpers import parse_time


async def run_jobs_at(context, time_of_day):
    context.clock.set_time(parse_time(time_of_day))
    await run_all_jobs(context)


def list_recipient_ids(context):
    return sorted(user_id for user_id, _ in context.push_service.pushes)


async def test_follower_inbox_has_promotion_at_start(context, follower_client, store, promotion):
    await run_jobs_at(context, "12:00")

    [notification] = (await follower_client.get_json("/me/notifications"))["items"]
    assert (notification["kind"], notification["title"]) == ("promotion", "ลด 20%")
    assert notification["body"] == "ใบเตย แฮร์สตูดิโอ\nทุกบริการ"
    assert notification["subject"]["storeId"] == store["id"]


async def test_only_followers_receive_push(context, follower_client, other_client, promotion):
    await run_jobs_at(context, "12:00")

    assert list_recipient_ids(context) == [follower_client.user.id]


@pytest.mark.parametrize("time_of_day", ["11:59", "16:00"])
async def test_nothing_is_sent_outside_period(context, follower_client, promotion, time_of_day):
    await run_jobs_at(context, time_of_day)

    assert list_recipient_ids(context) == []


async def test_follower_who_opted_out_is_skipped(context, follower_client, promotion):
    preferences = {"reminders": True, "queue": True, "promos": False}
    await follower_client.put("/me/notifications/preferences", json=preferences)

    await run_jobs_at(context, "12:00")

    assert list_recipient_ids(context) == []


async def test_edited_promotion_is_not_sent_again(
    context, owner_client, follower_client, promotion, promotion_url
):
    await run_jobs_at(context, "12:00")
    response = await owner_client.put(promotion_url, json=promotion | {"title": "ลด 30%"})

    await run_jobs_at(context, "12:01")

    assert response.json()["sentAt"] == "2027-01-15T05:00:00Z"
    assert list_recipient_ids(context) == [follower_client.user.id]


async def test_repeated_creation_is_not_sent_again(
    context, owner_client, follower_client, promotions_url, promotion
):
    await run_jobs_at(context, "12:00")

    await owner_client.post_json(promotions_url, **promotion)
    await run_jobs_at(context, "12:01")

    assert list_recipient_ids(context) == [follower_client.user.id]


async def test_deleted_promotion_is_not_sent(context, owner_client, follower_client, promotion_url):
    await owner_client.delete(promotion_url)

    await run_jobs_at(context, "12:00")

    assert list_recipient_ids(context) == []


@pytest.fixture
async def follower_ids(monkeypatch, factory, clock, favourite_url, promotion):
    """Three batches of followers, for whom the promotion is due."""
    monkeypatch.setattr(jobs, "BATCH_SIZE", 2)
    clients = [await factory.create_client() for _ in range(5)]
    await asyncio.gather(*(client.put(favourite_url) for client in clients))
    clock.set_time(parse_time("12:00"))
    return sorted(client.user.id for client in clients)


async def test_sending_resumes_after_last_committed_batch(context, follower_ids):
    async with begin_transaction(context) as transaction:
        await jobs.send_promotion_batch(transaction)

    await run_all_jobs(context)

    assert list_recipient_ids(context) == follower_ids


async def test_runner_skips_batch_that_another_is_sending(context, follower_ids):
    async with begin_transaction(context) as transaction:
        await jobs.send_promotion_batch(transaction)
        await run_job(context, jobs.send_promotion_batch)

    assert list_recipient_ids(context) == follower_ids[:2]


async def test_two_runners_notify_each_follower_once(context, follower_ids):
    await asyncio.gather(
        run_job(context, jobs.send_promotion_batch), run_job(context, jobs.send_promotion_batch)
    )

    assert list_recipient_ids(context) == follower_ids
