import json

import pytest
from websockets import ConnectionClosed

from dev.factories import create_record
from tests.server import OTHER_EMAIL, TIMEOUT_SECONDS

CHANGE_MESSAGE = '{"type":"changed"}'


def receive_close_code(live_socket):
    """Fails if a message arrives before the close."""
    with pytest.raises(ConnectionClosed):
        live_socket.recv(TIMEOUT_SECONDS)
    return live_socket.close_code


@pytest.mark.parametrize(
    "format_message", [lambda token: json.dumps({"token": token}), str], ids=["JSON", "bare"]
)
def test_socket_sends_a_message_after_authentication(server, phone, format_message):
    with server.connect_socket() as live_socket:
        live_socket.send(format_message(phone.token))

        assert live_socket.recv(TIMEOUT_SECONDS) == CHANGE_MESSAGE


def test_push_to_one_worker_reaches_a_socket_on_another(server, start_server):
    phone = start_server().sign_in()
    with server.open_live_socket(phone) as live_socket:
        phone.send_push(create_record())

        assert live_socket.recv(TIMEOUT_SECONDS) == CHANGE_MESSAGE


def test_push_of_another_user_sends_no_message(server, phone):
    with server.open_live_socket(phone) as live_socket:
        server.sign_in(OTHER_EMAIL).send_push(create_record())
        phone.send_request("DELETE", "/auth/session")

        assert receive_close_code(live_socket) == 4401


def test_push_that_stores_nothing_sends_no_message(server, phone):
    with server.open_live_socket(phone) as live_socket:
        phone.send_push()
        phone.send_request("DELETE", "/auth/session")

        assert receive_close_code(live_socket) == 4401


@pytest.mark.parametrize("message", ['{"token": "invalid"}', '{"token": 1}', "", "é", b"\xff"])
def test_invalid_first_message_closes_with_4401(server, message):
    with server.connect_socket() as live_socket:
        live_socket.send(message)

        assert receive_close_code(live_socket) == 4401


def test_missing_first_message_closes_with_4408(server, monkeypatch):
    monkeypatch.setattr("app.sync.live.AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    with server.connect_socket() as live_socket:
        assert receive_close_code(live_socket) == 4408


@pytest.mark.parametrize("path", ["/auth/session", "/users/me"])
def test_ending_the_session_on_another_worker_closes_the_socket(server, start_server, path):
    phone = start_server().sign_in()
    with server.open_live_socket(phone) as live_socket:
        phone.send_request("DELETE", path)

        assert receive_close_code(live_socket) == 4401


def test_sign_out_of_another_phone_keeps_the_socket_open(server, phone):
    with server.open_live_socket(phone) as live_socket:
        server.sign_in().send_request("DELETE", "/auth/session")
        phone.send_push(create_record())

        assert live_socket.recv(TIMEOUT_SECONDS) == CHANGE_MESSAGE


def test_session_expiry_closes_the_socket(server, phone, database):
    database.execute("UPDATE sessions SET expires_at = now() + interval '2 seconds'")

    with server.open_live_socket(phone) as live_socket:
        assert receive_close_code(live_socket) == 4401
