import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.api import create_api
from app.auth.mail import Mailer
from app.config import Settings
from app.context import AppContext
from app.db import open_session_factory
from app.events.service import EventRecorder
from app.jobs import start_scheduler
from app.rates.provider import RateProvider
from app.sync.notifications import ChangeListener

# A push allocates tens of thousands of short-lived objects. At Python's default threshold, garbage
# collection takes over a third of its CPU time.
GARBAGE_COLLECTION_THRESHOLD = 50_000


def create_app(
    settings: Settings, *, mailer: Mailer, rate_provider: RateProvider, record_events: EventRecorder
) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
        database_url = settings.database_url
        async with open_session_factory(
            database_url, settings.database_pool_size
        ) as create_session:
            listener = ChangeListener(database_url)
            app.state.context = AppContext(
                settings, create_session, listener, mailer, record_events
            )
            listener_task = asyncio.create_task(listener.listen_forever())
            scheduler = start_scheduler(create_session, rate_provider)
            yield
            scheduler.shutdown()
            listener_task.cancel()
            await asyncio.wait([listener_task])

    return create_api(manage_resources)
