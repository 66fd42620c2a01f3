from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Column, ForeignKey
from sqlmodel import Field, SQLModel


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    created_at: datetime
    # No record of the user has a later synced_at.
    last_synced_at: datetime
    record_count: int = 0


def create_user_id_column(**options: Any) -> Column[UUID]:
    """Returns a column whose rows follow the user's deletion and the user's change of id."""
    reference = ForeignKey("users.id", ondelete="CASCADE", onupdate="CASCADE")
    return Column(reference, nullable=False, **options)


class UserSession(SQLModel, table=True):
    __tablename__ = "sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(sa_column=create_user_id_column(index=True))
    expires_at: datetime


class SignInCode(SQLModel, table=True):
    """The latest code sent to an address, which need not belong to a user yet."""

    __tablename__ = "sign_in_codes"

    email_digest: bytes = Field(primary_key=True)
    code_digest: bytes
    attempt_count: int
    expires_at: datetime
