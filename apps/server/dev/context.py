"""The application's context with every stand-in handed in."""

from pathlib import Path

from pydantic import SecretStr

from dev.line import StandInLineClient
from dev.stand_ins import LoggingMailer, LoggingPushService
from tamnat.clock import Clock
from tamnat.config import Settings
from tamnat.context import AppContext
from tamnat.database import create_engine
from tamnat.media.storage import DirectoryMediaStorage
from tamnat.notifications.push import SocketPushService
from tamnat.realtime import create_socket_server
from tamnat.scheduler import INTERVAL_SECONDS_BY_JOB, run_job

MEDIA_DIRECTORY = Path(__file__).parent / "media"


def create_dev_context(database_url: str, media_directory: Path, clock: Clock) -> AppContext:
    settings = Settings(
        database_url=database_url,
        # Parallel test workers must fit in PostgreSQL's default of 100 connections.
        database_pool_size=10,
        secret_key=SecretStr("development-only-secret-key-not-for-production"),
        public_url="http://localhost",
        cors_origins=["*"],
        redis_url=None,
        line_return_url_prefixes=["tamnat://line-callback", "exp://"],
    )
    socket_server = create_socket_server(settings)
    return AppContext(
        settings=settings,
        engine=create_engine(settings),
        socket_server=socket_server,
        clock=clock,
        mailer=LoggingMailer(),
        line_client=StandInLineClient(),
        push_service=LoggingPushService(SocketPushService(socket_server)),
        media_storage=DirectoryMediaStorage(media_directory),
    )


async def run_all_jobs(context: AppContext) -> None:
    for job in INTERVAL_SECONDS_BY_JOB:
        await run_job(context, job)
