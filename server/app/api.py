from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from app import health
from app.auth.router import router as auth_router
from app.body_limit import BodyLimitMiddleware
from app.error_handlers import add_error_handlers
from app.events.router import router as events_router
from app.rates.router import router as rates_router
from app.sync.router import router as sync_router


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Returns the routes without their resources, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Emberlog",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        docs=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    add_error_handlers(app)
    for router in (auth_router, sync_router, rates_router, events_router, health.router):
        app.include_router(router)
    return app
