import asyncio
from contextlib import suppress
from datetime import UTC, datetime
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from app.auth.models import UserSession
from app.auth.sessions import authenticate_token
from app.context import AppContext
from app.errors import UnauthorizedError
from app.sync.notifications import Channel
from app.sync.schemas import LiveAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHORIZED = 4401
CLOSE_CODE_AUTHENTICATION_TIMEOUT = 4408
CHANGE_MESSAGE = {"type": "changed"}


async def receive_token(websocket: WebSocket) -> str:
    """Reads the first message, which is either `{"token": "..."}` or the bare token."""
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    text: str = message.get("text") or ""
    try:
        return LiveAuthentication.model_validate_json(text).token
    except ValidationError:
        return text


async def load_session(context: AppContext, token: str) -> UserSession:
    # An idle socket must not hold a pooled connection.
    async with context.create_session() as database:
        return await authenticate_token(database, context.settings, token)


async def send_changes(websocket: WebSocket, context: AppContext, user_id: UUID) -> None:
    with context.change_listener.subscribe(Channel.RECORDS_CHANGED, user_id) as signal:
        while True:
            signal.clear()
            await websocket.send_json(CHANGE_MESSAGE)
            await signal.wait()


async def wait_for_session_end(context: AppContext, user_id: UUID, token: str) -> None:
    """Raises UnauthorizedError once the token is revoked or expires."""
    with context.change_listener.subscribe(Channel.SESSIONS_ENDED, user_id) as signal:
        while True:
            signal.clear()
            session = await load_session(context, token)
            remaining_seconds = (session.expires_at - datetime.now(UTC)).total_seconds()
            with suppress(TimeoutError):
                async with asyncio.timeout(remaining_seconds):
                    await signal.wait()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def serve_live_socket(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    close_code = None
    try:
        token = await receive_token(websocket)
        session = await load_session(context, token)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_changes(websocket, context, session.user_id))
            tasks.create_task(wait_for_session_end(context, session.user_id, token))
            tasks.create_task(wait_for_disconnect(websocket))
    except* TimeoutError:
        close_code = CLOSE_CODE_AUTHENTICATION_TIMEOUT
    except* UnauthorizedError:
        close_code = CLOSE_CODE_UNAUTHORIZED
    except* SQLAlchemyError:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
