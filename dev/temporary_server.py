"""Runs the server's dev entry on a temporary database, until stdin closes."""

import os
import subprocess
import sys
import threading

from dev.database import create_temporary_database
from dev.settings import DevSettings


def terminate_when_stdin_closes(server: subprocess.Popen[bytes]) -> None:
    os.read(sys.stdin.fileno(), 1)
    server.terminate()


with create_temporary_database(DevSettings().database_url) as database_url:
    environment = {**os.environ, "DATABASE_URL": database_url}
    with subprocess.Popen([sys.executable, "-m", "dev"], env=environment) as server:
        threading.Thread(target=terminate_when_stdin_closes, args=[server], daemon=True).start()
