from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    """The hits of one subject, an email or IP address, in a window that its first hit opened."""

    __tablename__ = "rate_limit_counters"

    subject_digest: bytes = Field(primary_key=True)
    limit_name: str = Field(primary_key=True)
    hit_count: int
    expires_at: datetime
