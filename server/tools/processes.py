"""Subprocesses of the server, for tests and benchmarks."""

import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from typing import NamedTuple

from tools.databases import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 60


class ApiProcess(NamedTuple):
    url: str
    process_id: int


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition stayed false for {WAIT_TIMEOUT_SECONDS} seconds")
        time.sleep(0.02)


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


@contextmanager
def run_python_module(arguments: list[str], environment: Mapping[str, str]) -> Iterator[int]:
    """Provide the process id of `python -m`, and terminate the process on exit."""
    command = [sys.executable, "-m", *arguments]
    # The arguments are constants of the callers.
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:  # noqa: S603
        try:
            yield process.pid
        finally:
            process.terminate()


@contextmanager
def run_api_process(environment: Mapping[str, str]) -> Iterator[ApiProcess]:
    port = find_free_port()
    url = f"http://{LOOPBACK_HOST}:{port}"
    arguments = ["uvicorn", "railsight.main:app", f"--port={port}", "--log-level=warning"]
    with run_python_module(arguments, environment) as process_id:
        wait_until(lambda: is_port_open(port))
        yield ApiProcess(url, process_id)
