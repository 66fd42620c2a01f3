import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

LATEST_PERIOD = "latest"


class StoredRateTable(SQLModel, table=True):
    __tablename__ = "rate_tables"

    # LATEST_PERIOD for the current rates, or YYYY-MM for the average rates of a past month.
    period: str = Field(primary_key=True)
    date: datetime.date
    # Units of each currency for one US dollar, as decimal strings.
    rates: dict[str, str] = Field(sa_type=JSONB)
