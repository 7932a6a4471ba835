"""Runs the release entry points as child processes, for system tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from http.client import HTTPConnection
from pathlib import Path

from clasp.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
RELEASE_FACTORY = "clasp.release:create_release_app"
# The options that docs/deployment.md recommends.
UVICORN_OPTIONS = ["--no-access-log", "--ws-per-message-deflate=false", "--log-level=warning"]
STARTUP_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


def build_environment(settings: Settings) -> dict[str, str]:
    values = settings.model_dump(exclude_none=True, exclude={"web_origins"}) | {
        "secret_key": settings.secret_key.get_secret_value(),
        "age_check_service": "dev.providers:create_fake_age_check",
        "pythonpath": SERVER_DIRECTORY,
    }
    return os.environ | {name.upper(): str(value) for name, value in values.items()}


@contextmanager
def run_process(
    settings: Settings, command: list[str], pass_fds: tuple[int, ...] = ()
) -> Iterator[subprocess.Popen[bytes]]:
    executable = str(Path(sys.executable).with_name(command[0]))
    with subprocess.Popen(
        [executable, *command[1:]], env=build_environment(settings), pass_fds=pass_fds
    ) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_api_process(settings: Settings, factory: str = RELEASE_FACTORY) -> Iterator[ServerProcess]:
    with socket.create_server(("127.0.0.1", 0), backlog=4096) as listener:
        # Accepted sockets inherit this; uvicorn does not set it on a socket that it is handed.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        descriptor, port = listener.fileno(), listener.getsockname()[1]
        command = ["uvicorn", "--factory", factory, f"--fd={descriptor}", *UVICORN_OPTIONS]
        with run_process(settings, command, (descriptor,)) as process:
            listener.close()
            # The request waits in the socket's backlog until the server has started.
            connection = HTTPConnection("127.0.0.1", port, timeout=STARTUP_TIMEOUT_SECONDS)
            connection.request("GET", "/health")
            connection.getresponse().read()
            connection.close()
            yield ServerProcess(process, port)


def run_worker_process(settings: Settings) -> AbstractContextManager[subprocess.Popen[bytes]]:
    return run_process(settings, ["clasp", "celery", "--quiet", "worker"])
