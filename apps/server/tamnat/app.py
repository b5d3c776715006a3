"""Assembles the application from the adapters that an entry point chose."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import text

from tamnat.account_deletion.routes import router as account_deletion_router
from tamnat.accounts.routes import router as accounts_router
from tamnat.body_limit import BodyLimitMiddleware
from tamnat.bookings.availability_routes import router as availability_router
from tamnat.bookings.routes import router as bookings_router
from tamnat.catalog.routes import router as catalog_router
from tamnat.chat.routes import router as chat_router
from tamnat.checkout.routes import router as checkout_router
from tamnat.context import AppContext
from tamnat.customers.routes import router as customers_router
from tamnat.discovery.routes import router as discovery_router
from tamnat.error_handlers import register_error_handlers
from tamnat.logs import RequestLogMiddleware
from tamnat.loyalty.routes import router as loyalty_router
from tamnat.media.routes import router as media_router
from tamnat.notifications.routes import router as notifications_router
from tamnat.promotions.routes import router as promotions_router
from tamnat.queue.routes import router as queue_router
from tamnat.reports.routes import router as reports_router
from tamnat.reviews.routes import router as reviews_router
from tamnat.schedule.routes import router as schedule_router
from tamnat.scheduler import create_scheduler
from tamnat.schemas import ApiModel, ErrorResponse
from tamnat.sockets import SocketHandlers
from tamnat.stores.routes import router as stores_router
from tamnat.topups.routes import router as topups_router
from tamnat.transaction import RequestTransaction
from tamnat.wallet.routes import router as wallet_router

health_router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    is_healthy: bool


@health_router.get("/health")
async def check_health(transaction: RequestTransaction) -> HealthRead:
    return HealthRead(is_healthy=await transaction.session.scalar(text("SELECT true")))


ROUTERS = [
    health_router,
    availability_router,
    bookings_router,
    discovery_router,
    media_router,
    accounts_router,
    queue_router,
    schedule_router,
    checkout_router,
    chat_router,
    notifications_router,
    stores_router,
    catalog_router,
    wallet_router,
    topups_router,
    loyalty_router,
    promotions_router,
    reviews_router,
    customers_router,
    reports_router,
    account_deletion_router,
]


@asynccontextmanager
async def run_background_jobs(app: FastAPI) -> AsyncIterator[None]:
    scheduler = create_scheduler(app.state.context)
    scheduler.start()
    yield
    scheduler.shutdown()
    await app.state.context.engine.dispose()


def create_api() -> FastAPI:
    """Returns the routes alone, which is enough to generate the OpenAPI document."""
    api = FastAPI(
        title="Tamnat",
        version="1.0.0",
        # Also disables /docs, which runs scripts from a CDN. The document is in openapi.json.
        openapi_url=None,
        lifespan=run_background_jobs,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
    )
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=context.settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
        max_age=7200,
    )
    app.add_middleware(RequestLogMiddleware)
    SocketHandlers(context).register_handlers()
    app.mount("/socket.io", socketio.ASGIApp(context.socket_server))
    return app
