import logging
from datetime import UTC, date, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.db import SessionFactory
from app.rates.models import LATEST_PERIOD, StoredRateTable
from app.rates.provider import RateProvider, RateProviderError, UsdRates

logger = logging.getLogger(__name__)

FIRST_HISTORY_DATE = date(2000, 1, 1)


async def store_table(database: AsyncSession, period: str, table: UsdRates) -> None:
    values = {"date": table.date, "rates": {code: str(rate) for code, rate in table.rates.items()}}
    await database.exec(
        insert(StoredRateTable)
        .values(period=period, **values)
        .on_conflict_do_update(
            index_elements=["period"], set_=values, where=col(StoredRateTable.date) <= table.date
        )
    )


async def refresh_latest(create_session: SessionFactory, provider: RateProvider) -> None:
    table = await provider.fetch_latest()
    async with create_session() as database:
        await store_table(database, LATEST_PERIOD, table)
        await database.commit()


async def find_history_start(database: AsyncSession) -> date:
    """Returns the first day of the month after the last stored one."""
    result = await database.exec(
        select(func.max(StoredRateTable.date)).where(StoredRateTable.period != LATEST_PERIOD)
    )
    last_month: date | None = result.one()
    if last_month is None:
        return FIRST_HISTORY_DATE
    return (last_month + timedelta(days=31)).replace(day=1)


async def extend_history(create_session: SessionFactory, provider: RateProvider) -> None:
    """Stores the missing complete months one year at a time, so that a failure keeps progress."""
    async with create_session() as database:
        start_date = await find_history_start(database)
    end_date = datetime.now(UTC).date().replace(day=1) - timedelta(days=1)
    while start_date <= end_date:
        year_end_date = min(date(start_date.year, 12, 31), end_date)
        tables = await provider.fetch_monthly(start_date, year_end_date)
        async with create_session() as database:
            for table in tables:
                await store_table(database, f"{table.date:%Y-%m}", table)
            await database.commit()
        start_date = year_end_date + timedelta(days=1)


async def refresh_rates(create_session: SessionFactory, provider: RateProvider) -> None:
    try:
        await refresh_latest(create_session, provider)
        await extend_history(create_session, provider)
    except RateProviderError as error:
        logger.warning("Keeping the stored rates: %s", error)
