import os
import subprocess
import sys
from datetime import UTC, datetime

import pytest

from dev.database import SERVER_DIRECTORY, create_temporary_database, drop_database
from dev.process import run_dev_server
from dev.settings import DevSettings


@pytest.fixture(scope="module")
def dev_server():
    with create_temporary_database(DevSettings().database_url) as database_url:
        # The dev entry must create and migrate it.
        drop_database(database_url)
        with run_dev_server(DATABASE_URL=database_url) as running_server:
            yield running_server


def test_printed_code_signs_in(dev_server):
    headers = {"Authorization": f"Bearer {dev_server.sign_in('ada@example.test')}"}

    assert dev_server.client.get("/sync", headers=headers).status_code == 200


def test_rates_come_from_the_file(dev_server):
    assert dev_server.client.get("/rates").json()["rates"]["EUR"] == 0.92


def test_history_covers_every_complete_month_since_2016(dev_server):
    today = datetime.now(UTC)

    tables = dev_server.client.get("/rates/history?fromYear=2016").json()["tables"]

    assert len(tables) == (today.year - 2016) * 12 + today.month - 1


def test_only_the_dev_entry_allows_other_origins(dev_server, server):
    def is_origin_allowed(client):
        response = client.get("/health", headers={"Origin": "http://localhost:8081"})
        return "Access-Control-Allow-Origin" in response.headers

    assert is_origin_allowed(dev_server.client)
    assert not is_origin_allowed(server.client)


def test_missing_postgresql_is_explained_without_a_traceback(closed_port):
    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": f"postgresql://127.0.0.1:{closed_port}/emberlog"},
        capture_output=True,
        text=True,
    )

    assert result.returncode == 1
    assert "set DATABASE_URL" in result.stderr
    assert "Traceback" not in result.stderr
