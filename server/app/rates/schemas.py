import datetime

from pydantic import Field

from app.schemas import Currency, ResponseModel


class RateTable(ResponseModel):
    date: datetime.date
    rates: dict[str, float] = Field(description="Units of each currency for one unit of `base`")


class RatesResponse(RateTable):
    base: Currency


class RateHistoryResponse(ResponseModel):
    base: Currency
    tables: list[RateTable] = Field(
        description="One for each complete month, dated on its first day, oldest first"
    )
