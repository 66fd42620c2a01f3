import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError, ErrorCode
from app.rate_limits.models import RateLimitCounter

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject_digest: bytes
    max_hit_count: int
    window: timedelta


def normalize_ip_address(host: str) -> str:
    """Maps an IPv6 address to its /64 network, since one subscriber controls all of it."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host


async def consume_rate_limit(database: AsyncSession, limit: RateLimit) -> None:
    """Counts one hit, or raises `rate_limited`. The hit is kept only if the caller commits."""
    now = datetime.now(UTC)
    statement = insert(RateLimitCounter).values(
        subject_digest=limit.subject_digest,
        limit_name=limit.name,
        hit_count=1,
        expires_at=now + limit.window,
    )
    stored_count, stored_expiry = col(RateLimitCounter.hit_count), col(RateLimitCounter.expires_at)
    is_window_open = stored_expiry > now
    result = await database.exec(
        statement.on_conflict_do_update(
            index_elements=["subject_digest", "limit_name"],
            set_={
                "hit_count": case((is_window_open, stored_count + 1), else_=1),
                "expires_at": case(
                    (is_window_open, stored_expiry), else_=statement.excluded.expires_at
                ),
            },
        ).returning(stored_count, stored_expiry)
    )
    hit_count, expires_at = result.one()
    if hit_count > limit.max_hit_count:
        retry_after_seconds = math.ceil((expires_at - now).total_seconds())
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"Rate limit {limit.name} of {limit.max_hit_count} exceeded",
            headers={"Retry-After": str(retry_after_seconds)},
        )
