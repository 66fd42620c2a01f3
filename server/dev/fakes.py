import json
from datetime import UTC, date, datetime
from decimal import Decimal
from pathlib import Path
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.schemas import Language
from app.events.schemas import Event
from app.rates.provider import UsdRates


class ConsoleMailer:
    async def send_code(self, email: str, code: str, language: Language) -> None:
        print(f"Sign-in code for {email}: {code}", flush=True)


def read_rate_file(file_name: str) -> Any:
    return json.loads(Path(__file__).with_name(file_name).read_text(), parse_float=Decimal)


class FileRateProvider:
    """Serves the illustrative rates of rates.json and rate_history.json."""

    def __init__(self) -> None:
        self._latest_rates: dict[str, Decimal] = read_rate_file("rates.json")["rates"]
        self._history = read_rate_file("rate_history.json")

    async def fetch_latest(self) -> UsdRates:
        return UsdRates(datetime.now(UTC).date(), self._latest_rates)

    async def fetch_monthly(self, start_date: date, end_date: date) -> list[UsdRates]:
        first_year = self._history["firstYear"]
        months = [
            date(year, month_number, 1)
            for year in range(first_year, end_date.year + 1)
            for month_number in range(1, 13)
        ]
        return [
            UsdRates(month, self._get_month_rates(month_index))
            for month_index, month in enumerate(months)
            if start_date <= month <= end_date
        ]

    def _get_month_rates(self, month_index: int) -> dict[str, Decimal]:
        """Months after the end of the file repeat its last month."""
        return {
            currency: series[min(month_index, len(series) - 1)]
            for currency, series in self._history["monthlyRates"].items()
        }


async def discard_events(database: AsyncSession, events: list[Event]) -> None:
    pass
