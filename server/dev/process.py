"""Runs the dev entry as a child process on loopback, for the tests and the benchmark."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import IO

import httpx

from dev.database import SERVER_DIRECTORY


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def read_until(output: IO[str], marker: str) -> str:
    """Returns the rest of the next line that contains marker."""
    skipped_lines = []
    for line in output:
        if marker in line:
            return line.partition(marker)[2].strip()
        skipped_lines.append(line)
    raise RuntimeError(f"The server exited before printing {marker!r}:\n{''.join(skipped_lines)}")


@dataclass(frozen=True)
class DevServer:
    client: httpx.Client
    output: IO[str]

    def sign_in(self, email: str) -> str:
        """Returns a session token for email."""
        self.client.post("/auth/code", json={"email": email}).raise_for_status()
        code = read_until(self.output, f"Sign-in code for {email}: ")
        response = self.client.post("/auth/verify", json={"email": email, "code": code})
        token: str = response.raise_for_status().json()["token"]
        return token


@contextmanager
def run_dev_server(**environment: str) -> Iterator[DevServer]:
    port = find_free_port()
    with subprocess.Popen(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment, "HOST": "127.0.0.1", "PORT": str(port)},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            assert process.stdout is not None
            read_until(process.stdout, "Uvicorn running")
            base_url = f"http://127.0.0.1:{port}"
            with httpx.Client(base_url=base_url, timeout=60, trust_env=False) as client:
                yield DevServer(client, process.stdout)
        finally:
            process.terminate()
