"""Runs the server's dev entry on a temporary database, until stdin closes.

After a SIGKILL the server starts again, on the same port and database. Each line of stdin
terminates the connections to that database.
"""

import os
import signal
import subprocess
import sys
import threading

from dev.database import connect_as_administrator, create_temporary_database, get_database_name
from dev.process import find_free_port
from dev.settings import DevSettings


def terminate_connections(database_url: str) -> None:
    with connect_as_administrator(database_url) as connection:
        result = connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s",
            [get_database_name(database_url)],
        )
        print(f"Terminated connections: {result.rowcount}", flush=True)


def handle_input() -> None:
    # A daemon thread that blocks in sys.stdin would abort the interpreter at exit.
    while os.read(sys.stdin.fileno(), 1):
        terminate_connections(database_url)
    server.terminate()


settings = DevSettings()
with create_temporary_database(settings.database_url) as database_url:
    command = [sys.executable, "-m", "dev"]
    port = settings.port or find_free_port()
    environment = {**os.environ, "DATABASE_URL": database_url, "PORT": str(port)}
    server = subprocess.Popen(command, env=environment)
    threading.Thread(target=handle_input, daemon=True).start()
    while server.wait() == -signal.SIGKILL:
        server = subprocess.Popen(command, env=environment)
