"""The ASGI entry point: `uvicorn railsight.main:app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from railsight.account.router import router as account_router
from railsight.auth.router import router as auth_router
from railsight.core.celery import create_celery_app
from railsight.core.database import open_database
from railsight.core.error_handling import ERROR_RESPONSES, register_error_handlers
from railsight.core.settings import get_settings
from railsight.events.listener import run_listener
from railsight.events.router import router as events_router
from railsight.health.router import router as health_router
from railsight.sync.router import router as sync_router


@asynccontextmanager
async def run_lifespan(_: FastAPI) -> AsyncIterator[dict[str, object]]:
    settings = get_settings()
    with create_celery_app(settings):
        async with (
            open_database(settings.database_url) as session_factory,
            run_listener(settings.database_url) as listener,
        ):
            yield {"session_factory": session_factory, "listener": listener}


app = FastAPI(
    title="Railsight API",
    version="1.0.0",
    lifespan=run_lifespan,
    responses=ERROR_RESPONSES,
    generate_unique_id_function=lambda route: to_camel(route.name),
    separate_input_output_schemas=False,
)
app.add_middleware(GZipMiddleware, compresslevel=3)
register_error_handlers(app)
for router in (auth_router, sync_router, events_router, account_router, health_router):
    app.include_router(router)
