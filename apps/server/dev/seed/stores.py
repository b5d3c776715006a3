"""Creates a store from its definition."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from dev.seed.definitions import BranchDefinition, StoreDefinition
from dev.seed.pictures.covers import render_cover
from dev.seed.pictures.portfolio import render_portfolio
from dev.seed.timeline import MINUTE, Timeline, run_due_jobs
from dev.seed.uploads import upload_file
from tamnat.accounts.models import User
from tamnat.catalog.models import Service, Staff
from tamnat.catalog.schemas import StaffWrite
from tamnat.catalog.service import create_service, create_staff
from tamnat.loyalty import memberships
from tamnat.loyalty.models import Reward
from tamnat.loyalty.rewards import create_reward
from tamnat.promotions.schemas import PromotionWrite
from tamnat.promotions.service import create_promotion
from tamnat.stores.access import BranchAccess, require_operator
from tamnat.stores.models import Branch, StaffRole
from tamnat.stores.schemas import BranchWrite, StoreWrite
from tamnat.stores.service import create_branch, create_store
from tamnat.stores.team import accept_invitation, create_invitation
from tamnat.transaction import Transaction
from tamnat.wallet import payment_settings

SLOT_MINUTES = 30
PROMOTION_NOTIFICATION_DELAY = timedelta(hours=9)


@dataclass
class SeededStore:
    """`services`, `staff` and `rewards` are keyed by name. `operator` serves every customer."""

    id: UUID
    definition: StoreDefinition
    operator: StaffRole
    random: Random
    branches: list[Branch] = field(default_factory=list)
    services: dict[str, Service] = field(default_factory=dict)
    staff: dict[str, Staff] = field(default_factory=dict)
    rewards: dict[str, Reward] = field(default_factory=dict)
    reserved_slots: set[tuple[str, datetime]] = field(default_factory=set)


async def seed_store(
    transaction: Transaction, timeline: Timeline, owner: User, definition: StoreDefinition
) -> SeededStore:
    photo_keys = [
        await upload_file(transaction, owner.id, render_cover(scene, definition.palette))
        for scene in definition.scenes
    ]
    body = StoreWrite(**dict(definition), photo_keys=photo_keys)
    store_id = (await create_store(transaction, owner, body)).id
    operator = await require_operator(transaction, owner, store_id)
    store = SeededStore(store_id, definition, operator, Random(definition.name))

    # Services, branches and staff are listed by created_at, so each gets its own minute.
    for service in definition.services:
        transaction.now += MINUTE
        store.services[service.name] = await create_service(transaction, store_id, service)
    for branch_definition in definition.branches:
        branch = await create_branch(transaction, store_id, build_branch_body(branch_definition))
        store.branches.append(branch)
        for name in branch_definition.staff_names:
            transaction.now += MINUTE
            store.staff[name] = await seed_staff(transaction, store, branch, name)

    if definition.payment_settings:
        await payment_settings.save_settings(transaction, store_id, definition.payment_settings)
    if definition.loyalty_settings:
        await memberships.save_settings(transaction, store_id, definition.loyalty_settings)
    for reward in definition.rewards:
        store.rewards[reward.title] = await create_reward(transaction, store_id, reward)
    await seed_promotions(transaction, timeline, store)
    return store


def build_branch_body(definition: BranchDefinition) -> BranchWrite:
    weekdays = [weekday for weekday in range(1, 8) if weekday not in definition.closed_weekdays]
    hours = [{"weekday": weekday, **definition.hours} for weekday in weekdays]
    fields = dict(definition, hours=hours, slot_minutes=SLOT_MINUTES)
    return BranchWrite.model_validate(fields)


async def seed_staff(
    transaction: Transaction, store: SeededStore, branch: Branch, name: str
) -> Staff:
    subject = store.definition.portfolio_subject
    photos = render_portfolio(subject, staff_index=len(store.staff)) if subject else []
    photo_keys = [await upload_file(transaction, store.operator.user_id, photo) for photo in photos]
    service_ids = [service.id for service in store.services.values()]
    body = StaffWrite(name=name, photo_keys=photo_keys, service_ids=service_ids)
    return await create_staff(transaction, BranchAccess(branch, store.operator), body)


async def seed_promotions(transaction: Transaction, timeline: Timeline, store: SeededStore) -> None:
    for promotion in store.definition.promotions:
        body = PromotionWrite(
            title=promotion.title,
            body=promotion.body,
            starts_at=timeline.get_instant(promotion.start_day_offset, "00:00"),
            ends_at=timeline.get_instant(promotion.end_day_offset, "00:00"),
        )
        await create_promotion(transaction, store.id, body)
        timeline.add_event(body.starts_at + PROMOTION_NOTIFICATION_DELAY, run_due_jobs)


async def grant_staff_role(transaction: Transaction, store: SeededStore, user: User) -> None:
    """Also makes `user` the `operator` of `store`."""
    invitation = await create_invitation(transaction, store.id)
    await accept_invitation(transaction, user, invitation.code)
    store.operator = await require_operator(transaction, user, store.id)
