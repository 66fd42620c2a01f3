"""Carries "this user's records or sessions changed" between processes by LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.db import open_connection

logger = logging.getLogger(__name__)

CHANNEL = "user_changes"
RECONNECT_DELAY_SECONDS = 1


async def notify_user(database: AsyncSession, user_id: UUID) -> None:
    """Signals the user's subscribers in every process when the transaction commits."""
    await database.exec(select(func.pg_notify(CHANNEL, str(user_id))))


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._signals_by_user_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that is set on each notification, so that a burst coalesces."""
        signal = asyncio.Event()
        signals = self._signals_by_user_id.setdefault(str(user_id), set())
        signals.add(signal)
        try:
            yield signal
        finally:
            signals.remove(signal)
            if not signals:
                del self._signals_by_user_id[str(user_id)]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("LISTEN failed with %s; reconnecting", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await open_connection(self._database_url) as connection:
            await connection.set_autocommit(True)
            await connection.execute(f"LISTEN {CHANNEL}")
            # PostgreSQL drops the notifications that were sent while nothing listened.
            for user_id in self._signals_by_user_id:
                self._signal_subscribers(user_id)
            async for notification in connection.notifies():
                self._signal_subscribers(notification.payload)

    def _signal_subscribers(self, user_id: str) -> None:
        for signal in self._signals_by_user_id.get(user_id, ()):
            signal.set()
