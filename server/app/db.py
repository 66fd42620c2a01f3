from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

DRIVER_URL = "postgresql+psycopg://"

SessionFactory = async_sessionmaker[AsyncSession]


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
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()
