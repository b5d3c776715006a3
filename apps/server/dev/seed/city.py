"""Seeds a dozen stores and their activity, relative to the time of the context's clock."""

from datetime import timedelta
from functools import partial

from sqlmodel import select

from dev.logins import LOGINS
from dev.seed.chats import schedule_chats
from dev.seed.customer_login import schedule_customer_login_activity
from dev.seed.definitions import MAIN_STORE_KEY, load_store_definitions
from dev.seed.history import schedule_followers, schedule_main_store_history, schedule_reviews
from dev.seed.main_branch import schedule_pending_slips, schedule_today, schedule_tomorrow
from dev.seed.stores import grant_staff_role, seed_store
from dev.seed.timeline import Timeline
from dev.seed.users import build_email, create_users
from tamnat.accounts.models import User
from tamnat.context import AppContext
from tamnat.notifications.service import mark_notifications_read
from tamnat.transaction import begin_transaction

SETUP_DAY_OFFSET = -60
UNREAD_NOTIFICATION_AGE = timedelta(hours=3)


async def is_database_seeded(context: AppContext) -> bool:
    # A test login can't be the marker, because signing in also creates it.
    statement = select(User.id).where(User.email == build_email(0))
    async with begin_transaction(context) as transaction:
        return await transaction.session.scalar(statement) is not None


async def seed_database(context: AppContext) -> None:
    """Uses one transaction, so that an interrupted run stores no rows.

    History is built by setting `transaction.now`, which is where services read the time.
    """
    definitions = load_store_definitions()
    async with begin_transaction(context) as transaction:
        timeline = Timeline(transaction.now)
        transaction.now = timeline.get_instant(SETUP_DAY_OFFSET, "09:00")
        owner_names = [definition.owner_name for definition in definitions.values()]
        users = await create_users(transaction, owner_names)
        stores = {
            key: await seed_store(transaction, timeline, users[definition.owner_name], definition)
            for key, definition in definitions.items()
        }
        main_store = stores[MAIN_STORE_KEY]
        await grant_staff_role(transaction, main_store, users[LOGINS["staff"].name])

        schedule_customer_login_activity(timeline, stores, users[LOGINS["customer"].name])
        for store in stores.values():
            schedule_followers(timeline, store, users)
            schedule_reviews(timeline, store, users)
        schedule_main_store_history(timeline, main_store, users)
        schedule_today(timeline, main_store, users)
        schedule_tomorrow(timeline, main_store, users)
        schedule_pending_slips(timeline, main_store, users)
        schedule_chats(timeline, stores, users)
        for login in LOGINS.values():
            user_id = users[login.name].id
            action = partial(mark_notifications_read, user_id=user_id, notification_id=None)
            timeline.add_event(timeline.now - UNREAD_NOTIFICATION_AGE, action)
        await timeline.run_events(transaction)
