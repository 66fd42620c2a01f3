"""The files in fixtures/ are frozen: every later release must restore and serve them."""

import json
from pathlib import Path

import psycopg
import pytest
from alembic import command

from app.cli import main
from dev.database import create_alembic_config, migrate_database
from dev.factories import create_record
from tests.server import run_server

FIXTURE_DIRECTORY = Path(__file__).with_name("fixtures")


@pytest.fixture
def run_after_restore(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setattr("sys.argv", ["app.cli", "after-restore"])
    return main


def test_migrations_match_the_models(database_url):
    # Raises when autogenerate finds a difference.
    command.check(create_alembic_config(database_url))


def test_frozen_dump_migrates_to_head_and_serves_its_records(empty_database_url):
    with psycopg.connect(empty_database_url) as connection:
        connection.execute((FIXTURE_DIRECTORY / "dump_1.0.0.sql").read_bytes())
    expected_records = json.loads((FIXTURE_DIRECTORY / "records_1.0.0.json").read_bytes())

    migrate_database(empty_database_url)

    command.check(create_alembic_config(empty_database_url))
    with run_server(empty_database_url) as server:
        assert server.sign_in().pull_records() == expected_records


def test_after_restore_ends_every_session(phone, run_after_restore):
    run_after_restore()

    assert phone.send_pull().status_code == 401


def test_after_restore_moves_the_records_to_a_new_user_id(server, phone, run_after_restore):
    record = create_record()
    phone.send_push(record)

    run_after_restore()

    restored_phone = server.sign_in()
    assert restored_phone.user_id != phone.user_id
    assert restored_phone.pull_records() == [record]
