from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import UserSession
from app.auth.sessions import authenticate_token
from app.context import AppContext
from app.errors import UnauthorizedError
from app.rate_limits.service import normalize_ip_address


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_database_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.create_session() as database:
        yield database


# The function scope frees the connection before a slow client downloads the response.
Database = Annotated[AsyncSession, Depends(open_database_session, scope="function")]


async def get_current_session(
    context: Context,
    database: Database,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> UserSession:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(database, context.settings, credentials.credentials)


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_client_address(request: Request) -> str:
    return normalize_ip_address(request.client.host if request.client else "")


ClientAddress = Annotated[str, Depends(get_client_address)]
