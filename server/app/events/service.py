from collections import Counter
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.models import EventCount
from app.events.schemas import Event

EventRecorder = Callable[[AsyncSession, list[Event]], Awaitable[None]]


async def count_events(database: AsyncSession, events: list[Event]) -> None:
    today = datetime.now(UTC).date()
    counts = Counter((event.kind, event.name) for event in events)
    # Sorted, so that concurrent batches lock rows in the same order and cannot deadlock.
    statement = insert(EventCount).values(
        [
            {"date": today, "kind": kind, "name": name, "count": count}
            for (kind, name), count in sorted(counts.items())
        ]
    )
    await database.exec(
        statement.on_conflict_do_update(
            index_elements=["date", "kind", "name"],
            set_={"count": EventCount.count + statement.excluded["count"]},
        )
    )
