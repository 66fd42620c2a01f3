from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import UserSession
from app.config import Settings
from app.errors import UnauthorizedError
from app.sync.notifications import Channel, notify_user

TOKEN_ALGORITHM = "HS256"


def load_token_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), algorithm=TOKEN_ALGORITHM)


async def start_session(database: AsyncSession, settings: Settings, user_id: UUID) -> str:
    """Commits a new session and returns its token."""
    expires_at = datetime.now(UTC) + timedelta(days=settings.session_lifetime_days)
    session = UserSession(user_id=user_id, expires_at=expires_at)
    database.add(session)
    await database.commit()
    claims = {"sub": str(user_id), "jti": str(session.id), "exp": expires_at}
    return jwt.encode(claims, load_token_key(settings), TOKEN_ALGORITHM)


async def authenticate_token(database: AsyncSession, settings: Settings, token: str) -> UserSession:
    try:
        claims = jwt.decode(
            token,
            load_token_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["exp", "jti"]},
        )
        session_id = UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError):
        raise UnauthorizedError from None
    session = await database.get(UserSession, session_id)
    if session is None or session.expires_at <= datetime.now(UTC):
        raise UnauthorizedError
    return session


async def end_session(database: AsyncSession, session: UserSession) -> None:
    await database.exec(delete(UserSession).where(col(UserSession.id) == session.id))
    await notify_user(database, Channel.SESSIONS_ENDED, session.user_id)
    await database.commit()
