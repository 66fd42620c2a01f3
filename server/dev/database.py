from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

SERVER_DIRECTORY = Path(__file__).parent.parent


def connect_as_administrator(database_url: str) -> psycopg.Connection:
    """Connects to the maintenance database of the PostgreSQL server at database_url."""
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url).get("dbname", ""))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_as_administrator(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(name))


def ensure_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_as_administrator(database_url) as connection:
        is_present = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if name and not is_present.rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yields the address of an empty database on the same PostgreSQL server as database_url."""
    name = f"emberlog_temporary_{uuid4().hex}"
    parts = urlsplit(database_url)
    temporary_url = f"postgresql://{parts.netloc}/{name}?{parts.query}".removesuffix("?")
    ensure_database(temporary_url)
    try:
        yield temporary_url
    finally:
        drop_database(temporary_url)
