from fastapi import APIRouter

from app.dependencies import ClientAddress, Context, Database
from app.digests import compute_digest
from app.errors import ErrorCode, describe_errors
from app.events.schemas import EventBatch
from app.rate_limits.service import HOUR, RateLimit, consume_rate_limit

router = APIRouter(tags=["events"])


@router.post(
    "/events",
    status_code=204,
    responses=describe_errors(
        ErrorCode.BODY_TOO_LARGE, ErrorCode.INVALID_REQUEST, ErrorCode.RATE_LIMITED
    ),
)
async def report_events(
    body: EventBatch, context: Context, database: Database, client_address: ClientAddress
) -> None:
    """Adds anonymous diagnostics to the day's counts."""
    settings = context.settings
    limit = RateLimit(
        "event_batches_per_ip",
        compute_digest(settings, client_address),
        settings.event_batches_per_ip_per_hour,
        HOUR,
    )
    await consume_rate_limit(database, limit)
    await context.record_events(database, body.events)
    await database.commit()
