import datetime
from decimal import Decimal

import httpx
import pycountry
from pydantic import BaseModel, TypeAdapter

from app.rates.provider import STORED_BASE_CURRENCY, RateProviderError, UsdRates

REQUEST_TIMEOUT_SECONDS = 60
QUOTE_CURRENCIES = {currency.alpha_3 for currency in pycountry.currencies} - {STORED_BASE_CURRENCY}


class Quote(BaseModel):
    date: datetime.date
    quote: str
    rate: Decimal


QUOTE_LIST_ADAPTER = TypeAdapter(list[Quote])


class FrankfurterProvider:
    """Reads the Frankfurter v2 API, which returns one row for each currency and date."""

    def __init__(self, base_url: str, transport: httpx.AsyncBaseTransport | None = None) -> None:
        self._base_url = base_url
        self._transport = transport

    async def fetch_latest(self) -> UsdRates:
        quotes = await self._fetch_quotes({})
        if not quotes:
            raise RateProviderError("Frankfurter returned no rates")
        # Each row has its own date, and some central banks publish tomorrow's rate today.
        today = datetime.datetime.now(datetime.UTC).date()
        newest_date = min(quotes[-1].date, today)
        return UsdRates(newest_date, {quote.quote: quote.rate for quote in quotes})

    async def fetch_monthly(
        self, start_date: datetime.date, end_date: datetime.date
    ) -> list[UsdRates]:
        parameters = {"from": str(start_date), "to": str(end_date), "group": "month"}
        tables: dict[datetime.date, UsdRates] = {}
        for quote in await self._fetch_quotes(parameters):
            # A range can begin with the last month that has rates before it.
            if start_date <= quote.date <= end_date:
                month = quote.date.replace(day=1)
                tables.setdefault(month, UsdRates(month, {})).rates[quote.quote] = quote.rate
        return list(tables.values())

    async def _fetch_quotes(self, parameters: dict[str, str]) -> list[Quote]:
        """Returns the positive rates of ISO 4217 currencies, oldest first."""
        try:
            async with httpx.AsyncClient(
                base_url=self._base_url, transport=self._transport, timeout=REQUEST_TIMEOUT_SECONDS
            ) as client:
                response = await client.get(
                    "rates", params={"base": STORED_BASE_CURRENCY, **parameters}
                )
            rows = response.raise_for_status().json(parse_float=Decimal)
            quotes = QUOTE_LIST_ADAPTER.validate_python(rows)
        except (httpx.HTTPError, ValueError) as error:
            raise RateProviderError(f"The Frankfurter request failed: {error!r}") from error
        return sorted(
            (quote for quote in quotes if quote.quote in QUOTE_CURRENCIES and quote.rate > 0),
            key=lambda quote: quote.date,
        )
