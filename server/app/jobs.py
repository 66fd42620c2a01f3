from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel import col, delete

from app.auth.models import SignInCode, UserSession
from app.db import SessionFactory
from app.rate_limits.models import RateLimitCounter
from app.rates.provider import RateProvider
from app.rates.refresh import refresh_rates


async def delete_expired_rows(create_session: SessionFactory) -> None:
    now = datetime.now(UTC)
    for model in (SignInCode, UserSession, RateLimitCounter):
        async with create_session() as database:
            await database.exec(delete(model).where(col(model.expires_at) <= now))
            await database.commit()


def start_scheduler(
    create_session: SessionFactory, rate_provider: RateProvider
) -> AsyncIOScheduler:
    """Runs each job now and then periodically. Every process runs them, so they are idempotent."""
    # By default APScheduler skips a job that is one second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    now = datetime.now(UTC)
    scheduler.add_job(
        refresh_rates, "interval", [create_session, rate_provider], hours=1, next_run_time=now
    )
    scheduler.add_job(
        delete_expired_rows, "interval", [create_session], minutes=10, next_run_time=now
    )
    scheduler.start()
    return scheduler
