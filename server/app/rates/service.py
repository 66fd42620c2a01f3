from datetime import date
from decimal import Context, Decimal

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError, ErrorCode
from app.rates.models import LATEST_PERIOD, StoredRateTable
from app.rates.provider import STORED_BASE_CURRENCY
from app.rates.schemas import RateTable

# Few enough significant digits for a JSON number to carry them exactly.
CROSS_RATE_CONTEXT = Context(prec=12)


def has_currency(table: StoredRateTable, currency: str) -> bool:
    return currency == STORED_BASE_CURRENCY or currency in table.rates


def rebase_table(table: StoredRateTable, base: str) -> RateTable:
    usd_rates = {STORED_BASE_CURRENCY: "1", **table.rates}
    base_rate = Decimal(usd_rates.pop(base))
    rates = {
        currency: float(CROSS_RATE_CONTEXT.divide(Decimal(rate), base_rate))
        for currency, rate in usd_rates.items()
    }
    return RateTable(date=table.date, rates=rates)


async def read_latest_table(database: AsyncSession, base: str) -> RateTable:
    table = await database.get(StoredRateTable, LATEST_PERIOD)
    if table is None:
        raise ApiError(ErrorCode.RATES_UNAVAILABLE, "The server has not fetched any rates yet")
    if not has_currency(table, base):
        raise ApiError(ErrorCode.UNKNOWN_CURRENCY, "The server has no rate for base")
    return rebase_table(table, base)


async def read_monthly_tables(database: AsyncSession, base: str, from_year: int) -> list[RateTable]:
    # Raises the same errors as the latest table for an empty server or an unknown base.
    await read_latest_table(database, base)
    tables = await database.exec(
        select(StoredRateTable)
        .where(
            StoredRateTable.period != LATEST_PERIOD, StoredRateTable.date >= date(from_year, 1, 1)
        )
        .order_by(col(StoredRateTable.date))
    )
    return [rebase_table(table, base) for table in tables if has_currency(table, base)]
