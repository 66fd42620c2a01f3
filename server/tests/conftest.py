import socket
from contextlib import ExitStack

import psycopg
import pytest
from sqlmodel import SQLModel

from dev.database import create_temporary_database, migrate_database
from dev.settings import DevSettings
from tests.server import run_server


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        migrate_database(url)
        yield url


@pytest.fixture
def empty_database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        yield url


@pytest.fixture(autouse=True)
def database(database_url):
    """A connection to the shared database, which every test finds without rows."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        for table_name in SQLModel.metadata.tables:
            connection.execute(f"DELETE FROM {table_name}")
        yield connection


@pytest.fixture(scope="session")
def server(database_url):
    with run_server(database_url) as running_server:
        yield running_server


@pytest.fixture
def start_server(database_url):
    """Starts another server on the shared database, with other settings."""
    with ExitStack() as stack:
        yield lambda **options: stack.enter_context(run_server(database_url, **options))


@pytest.fixture
def phone(server):
    return server.sign_in()


@pytest.fixture
def closed_port():
    """A loopback port that the test holds and that refuses connections."""
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        yield unused_socket.getsockname()[1]
