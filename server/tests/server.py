"""A real uvicorn server in a thread, and the client calls that the tests share."""

import json
import socket
import threading
import time
from contextlib import contextmanager

import httpx
import uvicorn
from websockets.sync.client import connect

from app.config import Settings
from app.events.service import count_events
from app.main import create_app
from app.rates.provider import RateProviderError

EMAIL = "ada@example.com"
OTHER_EMAIL = "grace@example.com"
SECRET_KEY = "test-secret-0123456789-abcdefghijklmnop"
TIMEOUT_SECONDS = 20


class RecordingMailer:
    def __init__(self):
        self.code_by_email = {}

    async def send_code(self, email, code, language):
        self.code_by_email[email] = code


class UnavailableRateProvider:
    async def fetch_latest(self):
        raise RateProviderError("This server has no rate provider")


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.01)


def get_error(response):
    return response.status_code, response.json()["code"]


class Phone:
    def __init__(self, client, token, user_id):
        self.client, self.token, self.user_id = client, token, user_id

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"}
        return self.client.request(method, path, headers=headers, **options)

    def send_push(self, *records):
        # Unlike httpx's encoder, json.dumps can send NaN and lone surrogates.
        return self.send_request("PUT", "/sync", content=json.dumps({"records": records}))

    def send_pull(self, **parameters):
        return self.send_request("GET", "/sync", params=parameters)

    def pull_records(self, **parameters):
        return self.send_pull(**parameters).raise_for_status().json()["records"]


class Server:
    def __init__(self, client, mailer):
        self.client, self.mailer = client, mailer

    def request_code(self, email=EMAIL, **options):
        return self.client.post("/auth/code", json={"email": email}, **options)

    def receive_code(self, email=EMAIL):
        self.request_code(email).raise_for_status()
        return self.mailer.code_by_email[email.lower()]

    def verify_code(self, code, email=EMAIL):
        return self.client.post("/auth/verify", json={"email": email, "code": code})

    def sign_in(self, email=EMAIL):
        body = self.verify_code(self.receive_code(email), email).raise_for_status().json()
        return Phone(self.client, body["token"], body["userId"])

    def connect_socket(self):
        url = self.client.base_url.copy_with(scheme="ws", path="/sync/live")
        return connect(str(url), proxy=None)

    @contextmanager
    def open_live_socket(self, phone):
        """Yields an authenticated socket whose initial message has been read."""
        with self.connect_socket() as live_socket:
            live_socket.send(json.dumps({"token": phone.token}))
            live_socket.recv(TIMEOUT_SECONDS)
            yield live_socket


@contextmanager
def serve_app(app, **uvicorn_options):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, **uvicorn_options))
    with socket.socket(socket.AF_INET, socket.SOCK_STREAM, socket.IPPROTO_TCP) as listener:
        listener.bind(("127.0.0.1", 0))
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            wait_until(lambda: server.started)
            with httpx.Client(
                base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False
            ) as client:
                yield client
        finally:
            server.should_exit = True
            thread.join()


@contextmanager
def run_server(database_url, *, rate_provider=None, uvicorn_options=None, **settings):
    mailer = RecordingMailer()
    app = create_app(
        Settings(_env_file=None, database_url=database_url, secret_key=SECRET_KEY, **settings),
        mailer=mailer,
        rate_provider=rate_provider or UnavailableRateProvider(),
        record_events=count_events,
    )
    with serve_app(app, **(uvicorn_options or {})) as client:
        yield Server(client, mailer)
