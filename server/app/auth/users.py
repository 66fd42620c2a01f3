from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import SignInCode, User, UserSession
from app.config import Settings
from app.digests import compute_digest
from app.errors import UnauthorizedError
from app.rate_limits.models import RateLimitCounter
from app.sync.notifications import Channel, notify_user


async def ensure_user(database: AsyncSession, email: str) -> UUID:
    """Returns the id of the user with email, creating the user on the first sign-in."""
    now = datetime.now(UTC)
    result = await database.exec(
        insert(User)
        .values(email=email, created_at=now, last_synced_at=now)
        # Unlike DO NOTHING, an update returns the existing row.
        .on_conflict_do_update(index_elements=["email"], set_={"email": email})
        .returning(col(User.id))
    )
    user_id: UUID = result.scalar_one()
    return user_id


async def lock_user(database: AsyncSession, user_id: UUID) -> User:
    user = await database.get(User, user_id, with_for_update=True)
    if user is None:
        # Another request deleted the account after this one was authenticated.
        raise UnauthorizedError
    return user


async def delete_user(database: AsyncSession, settings: Settings, user_id: UUID) -> None:
    """Deletes the user with their sessions, records, pending code and rate limit counters."""
    email = (await database.exec(select(User.email).where(User.id == user_id))).one_or_none()
    if email is None:
        raise UnauthorizedError
    digest = compute_digest(settings, email)
    # The same lock order as a sign-in, so that the two cannot deadlock.
    await database.exec(delete(SignInCode).where(col(SignInCode.email_digest) == digest))
    await database.exec(
        delete(RateLimitCounter).where(col(RateLimitCounter.subject_digest) == digest)
    )
    await database.exec(delete(User).where(col(User.id) == user_id))
    await notify_user(database, Channel.SESSIONS_ENDED, user_id)
    await database.commit()


async def reassign_user_ids(database: AsyncSession) -> int:
    """Ends every session and gives every user a new id. Returns the number of users.

    A phone that signs in and receives a new id uploads its whole ledger again.
    """
    user_ids = (await database.exec(select(User.id))).all()
    for user_id in user_ids:
        await notify_user(database, Channel.SESSIONS_ENDED, user_id)
    await database.exec(delete(UserSession))
    await database.exec(delete(SignInCode))
    await database.exec(update(User).values(id=func.gen_random_uuid()))
    await database.commit()
    return len(user_ids)
