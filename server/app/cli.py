"""Management commands: `python -m app.cli --help`."""

import argparse
import asyncio
import json
import sys
from pathlib import Path

from app.api import create_api
from app.auth.users import reassign_user_ids
from app.config import DatabaseSettings
from app.db import open_session_factory

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"


async def reset_after_restore(database_url: str) -> None:
    async with open_session_factory(database_url) as create_session, create_session() as database:
        user_count = await reassign_user_ids(database)
    print(f"Ended all sessions and assigned new ids to {user_count} users.")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m app.cli")
    commands = parser.add_subparsers(dest="command", required=True)
    openapi_parser = commands.add_parser("openapi", help="write openapi.json")
    openapi_parser.add_argument("--check", action="store_true", help="fail if it is outdated")
    commands.add_parser(
        "after-restore", help="end all sessions and assign new user ids, so phones upload again"
    )
    arguments = parser.parse_args()

    if arguments.command == "after-restore":
        asyncio.run(reset_after_restore(DatabaseSettings().database_url))
    elif not arguments.check:
        OPENAPI_PATH.write_text(render_openapi())
    elif OPENAPI_PATH.read_text() != render_openapi():
        sys.exit("openapi.json is outdated; run `python -m app.cli openapi`")


if __name__ == "__main__":
    main()
