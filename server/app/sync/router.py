from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket
from pydantic import AfterValidator, AwareDatetime

from app.dependencies import Context, CurrentSession, Database
from app.errors import ErrorCode, describe_errors
from app.sync.fields import convert_to_utc
from app.sync.live import serve_live_socket
from app.sync.schemas import MAX_BATCH_SIZE, PullResponse, PushRequest, PushResponse
from app.sync.service import read_page_json, store_records

EPOCH = datetime.fromtimestamp(0, UTC)

router = APIRouter(tags=["sync"])


@router.put(
    "/sync",
    responses=describe_errors(
        ErrorCode.UNAUTHORIZED,
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.BATCH_TOO_LARGE,
        ErrorCode.RECORD_LIMIT_REACHED,
        ErrorCode.INVALID_RECORDS,
        ErrorCode.INVALID_REQUEST,
    ),
)
async def push_records(
    body: PushRequest, session: CurrentSession, context: Context, database: Database
) -> PushResponse:
    """Stores each record whose `updatedAt` is newer than the server's. An error stores nothing."""
    stored_count = await store_records(
        database, session.user_id, body.records, context.settings.max_records_per_user
    )
    return PushResponse(stored_count=stored_count)


@router.get(
    "/sync",
    response_model=PullResponse,
    responses=describe_errors(ErrorCode.UNAUTHORIZED, ErrorCode.INVALID_REQUEST),
)
async def pull_records(
    session: CurrentSession,
    database: Database,
    since: Annotated[AwareDatetime, AfterValidator(convert_to_utc), Query()] = EPOCH,
    limit: Annotated[int, Query(ge=1, le=MAX_BATCH_SIZE)] = MAX_BATCH_SIZE,
    count_limit: Annotated[int | None, Query(alias="countLimit", ge=1, le=MAX_BATCH_SIZE)] = None,
) -> Response:
    """Returns up to `limit` records that the server stored after `since`, oldest first."""
    page_json = await read_page_json(database, session.user_id, since, limit, count_limit)
    return Response(page_json, media_type="application/json", headers={"Cache-Control": "no-store"})


@router.websocket("/sync/live")
async def watch_records(websocket: WebSocket, context: Context) -> None:
    await serve_live_socket(websocket, context)
