import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager

import psycopg
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

DRIVER_URL = "postgresql+psycopg://"
POOL_TIMEOUT_SECONDS = 15

SessionFactory = Callable[[], AbstractAsyncContextManager[AsyncSession]]


async def open_connection(database_url: str) -> psycopg.AsyncConnection:
    # Keepalives detect a peer that vanished without closing, as after a failover.
    return await psycopg.AsyncConnection.connect(
        database_url,
        connect_timeout=5,
        keepalives_idle=30,
        keepalives_interval=10,
        keepalives_count=3,
    )


@asynccontextmanager
async def open_session_factory(
    database_url: str, pool_size: int = 1
) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        DRIVER_URL,
        async_creator=lambda: open_connection(database_url),
        pool_size=pool_size,
        max_overflow=0,
        # Replaces the connections that a PostgreSQL restart closed.
        pool_pre_ping=True,
        # Parameters hold email addresses and records, which must stay out of logs.
        hide_parameters=True,
    )
    # SQLAlchemy's pool lets a new request overtake waiting ones, which starves some under load.
    # A semaphore admits them in order of arrival.
    semaphore = asyncio.Semaphore(pool_size)

    @asynccontextmanager
    async def create_session() -> AsyncIterator[AsyncSession]:
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await semaphore.acquire()
        except TimeoutError:
            raise PoolTimeoutError from None
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session:
                yield session
        finally:
            semaphore.release()

    try:
        yield create_session
    finally:
        await engine.dispose()
