"""The development entry point: the real server with fakes for mail, rates and diagnostics."""

import asyncio
import sys

import email_validator
import psycopg
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from pydantic import ValidationError

from app.db import open_session_factory
from app.main import create_app
from app.rates.refresh import refresh_rates
from dev.database import ensure_database, migrate_database
from dev.fakes import ConsoleMailer, FileRateProvider, discard_events
from dev.settings import DevSettings

DATABASE_HELP = """The server did not start, because it cannot use PostgreSQL:
  {reason}
Start PostgreSQL, and set DATABASE_URL to its address in the environment or in server/.env:
  DATABASE_URL=postgresql://user:password@localhost:5432/emberlog_dev
The app runs without the server, except for sign-in, sync and exchange rates."""


async def store_rates(database_url: str) -> None:
    async with open_session_factory(database_url) as create_session:
        await refresh_rates(create_session, FileRateProvider())


def main() -> None:
    try:
        settings = DevSettings()
        ensure_database(settings.database_url)
    except ValidationError as error:
        sys.exit(str(error))
    except psycopg.Error as error:
        sys.exit(DATABASE_HELP.format(reason=str(error).splitlines()[0]))
    migrate_database(settings.database_url)
    # The scheduled refresh runs in the background, so the first request could precede it.
    asyncio.run(store_rates(settings.database_url))

    # Accepts addresses under the reserved .test domain.
    email_validator.TEST_ENVIRONMENT = True
    app = create_app(
        settings,
        mailer=ConsoleMailer(),
        rate_provider=FileRateProvider(),
        record_events=discard_events,
    )
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    uvicorn.run(app, host=settings.host, port=settings.port, access_log=False)


if __name__ == "__main__":
    main()
