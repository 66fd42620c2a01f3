from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Protocol

STORED_BASE_CURRENCY = "USD"


@dataclass(frozen=True)
class UsdRates:
    date: date
    # Units of each currency for one US dollar.
    rates: dict[str, Decimal]


class RateProviderError(Exception):
    """The provider is unreachable or gave no usable answer."""


class RateProvider(Protocol):
    async def fetch_latest(self) -> UsdRates: ...

    async def fetch_monthly(self, start_date: date, end_date: date) -> list[UsdRates]:
        """Returns a table for each month of the range that has rates, dated on its first day."""
        ...
