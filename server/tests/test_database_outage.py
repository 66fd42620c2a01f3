from contextlib import contextmanager

import pytest
from websockets import ConnectionClosed

from dev.database import connect_as_administrator, get_database_name, migrate_database
from dev.factories import create_record
from tests.server import TIMEOUT_SECONDS, get_error, run_server


@pytest.fixture
def server(empty_database_url):
    migrate_database(empty_database_url)
    with run_server(empty_database_url) as running_server:
        yield running_server


@pytest.fixture
def simulate_outage(empty_database_url):
    """Drops the server's connections and refuses new ones, as a PostgreSQL restart does."""
    name = get_database_name(empty_database_url)

    @contextmanager
    def refuse_connections():
        with connect_as_administrator(empty_database_url) as connection:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = %s AND backend_type = 'client backend'",
                [name],
            )
            yield
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    return refuse_connections


def test_health_follows_the_database(server, simulate_outage):
    with simulate_outage():
        response_during_outage = server.client.get("/health")

    assert get_error(response_during_outage) == (503, "database_unavailable")
    assert server.client.get("/health").json() == {"status": "ok"}


def test_outage_does_not_sign_a_phone_out(phone, simulate_outage):
    with simulate_outage():
        assert get_error(phone.send_pull()) == (503, "database_unavailable")


def test_first_request_after_an_outage_succeeds(phone, simulate_outage):
    with simulate_outage():
        pass

    assert phone.send_push(create_record()).status_code == 200


def test_socket_opened_during_an_outage_closes_with_1013(server, phone, simulate_outage):
    with simulate_outage(), server.connect_socket() as live_socket:
        live_socket.send(phone.token)
        with pytest.raises(ConnectionClosed):
            live_socket.recv(TIMEOUT_SECONDS)

    assert live_socket.close_code == 1013


def test_open_socket_is_notified_after_an_outage_and_keeps_working(server, phone, simulate_outage):
    with server.open_live_socket(phone) as live_socket:
        with simulate_outage():
            pass

        message_after_outage = live_socket.recv(TIMEOUT_SECONDS)
        phone.send_push(create_record())

        assert live_socket.recv(TIMEOUT_SECONDS) == message_after_outage
