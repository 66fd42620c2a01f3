import datetime

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class EventCount(SQLModel, table=True):
    """How often an event occurred on a UTC day, across all users."""

    __tablename__ = "event_counts"

    date: datetime.date = Field(primary_key=True)
    kind: str = Field(primary_key=True)
    name: str = Field(primary_key=True)
    count: int = Field(sa_type=BigInteger)
