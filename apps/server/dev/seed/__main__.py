"""Fills the development database: `python -m dev.seed`."""

import asyncio

from dev.context import MEDIA_DIRECTORY, create_dev_context
from dev.database import get_database_url, prepare_database
from dev.logins import LOGINS
from dev.seed.city import is_database_seeded, seed_database
from dev.stand_ins import ManualClock
from tamnat.clock import SystemClock


async def run_seed(database_url: str) -> None:
    clock = ManualClock(SystemClock().get_time())
    context = create_dev_context(database_url, MEDIA_DIRECTORY, clock)
    if await is_database_seeded(context):
        print("The database is already seeded. Nothing was changed.")
    else:
        print("Seeding the database...")
        await seed_database(context)
    await context.engine.dispose()

    print(f"Sign in with LINE and choose a test login: {', '.join(LOGINS)}.")


if __name__ == "__main__":
    prepare_database(get_database_url())
    asyncio.run(run_seed(get_database_url()))
