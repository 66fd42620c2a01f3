"""Tells the live sockets of every process about a user's changes, by LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum, auto
from uuid import UUID

import psycopg
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.db import open_connection

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class Channel(StrEnum):
    RECORDS_CHANGED = auto()
    SESSIONS_ENDED = auto()


async def notify_user(database: AsyncSession, channel: Channel, user_id: UUID) -> None:
    """Signals the user's subscribers in every process when the transaction commits."""
    await database.exec(select(func.pg_notify(channel.value, str(user_id))))


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        # A topic is a channel and a user id.
        self._signals_by_topic: dict[tuple[str, str], set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, channel: Channel, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that is set on each notification, so that a burst coalesces."""
        topic = (channel.value, str(user_id))
        signal = asyncio.Event()
        signals = self._signals_by_topic.setdefault(topic, set())
        signals.add(signal)
        try:
            yield signal
        finally:
            signals.remove(signal)
            if not signals:
                del self._signals_by_topic[topic]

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
            await connection.execute("; ".join(f"LISTEN {channel}" for channel in Channel))
            # PostgreSQL drops the notifications that were sent while nothing listened.
            for topic in self._signals_by_topic:
                self._signal_subscribers(topic)
            async for notification in connection.notifies():
                self._signal_subscribers((notification.channel, notification.payload))

    def _signal_subscribers(self, topic: tuple[str, str]) -> None:
        for signal in self._signals_by_topic.get(topic, ()):
            signal.set()
