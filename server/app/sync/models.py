from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Index
from sqlmodel import Field, SQLModel

from app.auth.models import create_user_id_column


class StoredRecord(SQLModel, table=True):
    __tablename__ = "records"
    __table_args__ = (Index("ix_records_user_id_synced_at", "user_id", "synced_at", unique=True),)

    user_id: UUID = Field(sa_column=create_user_id_column(primary_key=True))
    id: UUID = Field(primary_key=True)
    record_type: str = Field(primary_key=True)
    # The phone's clock, which decides conflicts.
    updated_at: datetime
    # The server's clock, unique and increasing for each user, which orders pulls.
    synced_at: datetime
    # The whole validated record, as a pull returns it. JSONB would convert it both ways.
    payload: dict[str, Any] = Field(sa_type=JSON)
