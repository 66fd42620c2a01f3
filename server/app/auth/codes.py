import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import SignInCode
from app.config import Settings
from app.digests import compute_digest
from app.errors import ApiError, ErrorCode
from app.rate_limits.service import DAY, HOUR, RateLimit, consume_rate_limit

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


async def issue_code(
    database: AsyncSession, settings: Settings, email: str, client_address: str
) -> str:
    """Stores and returns a new code for email, which replaces the previous one."""
    email_digest = compute_digest(settings, email)
    address_digest = compute_digest(settings, client_address)
    for limit in (
        RateLimit("codes_per_ip", address_digest, settings.codes_per_ip_per_hour, HOUR),
        RateLimit("codes_per_email", email_digest, settings.codes_per_email_per_hour, HOUR),
    ):
        await consume_rate_limit(database, limit)
    # Releases the counters before locking the code, which redeem_code and delete_user lock first.
    await database.commit()

    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_digest": compute_digest(settings, email, code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await database.exec(
        insert(SignInCode)
        .values(email_digest=email_digest, **values)
        .on_conflict_do_update(index_elements=["email_digest"], set_=values)
    )
    await database.commit()
    return code


async def redeem_code(database: AsyncSession, settings: Settings, email: str, code: str) -> None:
    """Deletes the code in the caller's transaction, or commits the failed attempt and raises.

    The outcome never depends on whether email belongs to a user.
    """
    email_digest = compute_digest(settings, email)
    # The row lock makes parallel guesses count one by one.
    stored = await database.get(SignInCode, email_digest, with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= datetime.now(UTC)
        or stored.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise ApiError(ErrorCode.CODE_EXPIRED, "email has no usable code; request a new one")

    # An exhausted budget must refuse the right code too, so the attempt is counted first.
    failure_limit = RateLimit(
        "code_failures_per_email", email_digest, settings.code_failures_per_email_per_day, DAY
    )
    savepoint = await database.begin_nested()
    await consume_rate_limit(database, failure_limit)
    if not hmac.compare_digest(stored.code_digest, compute_digest(settings, email, code)):
        stored.attempt_count += 1
        await database.commit()
        raise ApiError(ErrorCode.CODE_WRONG, "code does not match the latest code sent to email")

    await savepoint.rollback()
    await database.delete(stored)
