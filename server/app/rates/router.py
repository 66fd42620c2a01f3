from typing import Annotated

from fastapi import APIRouter, Query

from app.dependencies import Database
from app.errors import ErrorCode, describe_errors
from app.rates.provider import STORED_BASE_CURRENCY
from app.rates.refresh import FIRST_HISTORY_DATE
from app.rates.schemas import RateHistoryResponse, RatesResponse
from app.rates.service import read_latest_table, read_monthly_tables
from app.schemas import Currency

router = APIRouter(
    tags=["rates"],
    responses=describe_errors(
        ErrorCode.INVALID_REQUEST, ErrorCode.UNKNOWN_CURRENCY, ErrorCode.RATES_UNAVAILABLE
    ),
)


@router.get("/rates")
async def get_rates(database: Database, base: Currency = STORED_BASE_CURRENCY) -> RatesResponse:
    """Returns the latest exchange rates."""
    table = await read_latest_table(database, base)
    return RatesResponse(base=base, date=table.date, rates=table.rates)


@router.get("/rates/history")
async def get_rate_history(
    database: Database,
    base: Currency = STORED_BASE_CURRENCY,
    from_year: Annotated[int, Query(alias="fromYear", ge=1900, le=2199)] = FIRST_HISTORY_DATE.year,
) -> RateHistoryResponse:
    """Returns the average exchange rates of each complete month since January of `fromYear`."""
    return RateHistoryResponse(
        base=base, tables=await read_monthly_tables(database, base, from_year)
    )
