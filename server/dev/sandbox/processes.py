"""Server processes that inherit the settings of the calling process."""

import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class ApiServer:
    url: str
    process: subprocess.Popen[bytes]

    def wait_until_ready(self) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while self.process.poll() is None:
            try:
                httpx.get(
                    f"{self.url}/health", timeout=START_TIMEOUT_SECONDS, trust_env=False
                ).raise_for_status()
            except httpx.ConnectError:
                if time.monotonic() > deadline:
                    raise
                time.sleep(0.2)
            else:
                return
        raise RuntimeError(f"uvicorn exited with status {self.process.returncode}")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_command(*command: str) -> Iterator[subprocess.Popen[bytes]]:
    """Runs `command` with its output on stderr, and stops it on exit."""
    process = subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        stdin=subprocess.DEVNULL,
        stdout=sys.stderr,
        stderr=sys.stderr,
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def run_module(*arguments: str) -> AbstractContextManager[subprocess.Popen[bytes]]:
    return run_command(sys.executable, "-m", *arguments)


@contextmanager
def run_api_server(
    *, worker_count: int = 1, wait: bool = True, port: int | None = None
) -> Iterator[ApiServer]:
    """Runs the production command on the loopback `port`, or on a free one."""
    port = port or find_free_port()
    options = [
        "--host=127.0.0.1",
        f"--port={port}",
        f"--workers={worker_count}",
        "--ws-max-size=262144",
        # Otherwise a worker with an unfinished socket task outlives its killed parent.
        f"--timeout-graceful-shutdown={STOP_TIMEOUT_SECONDS - 2}",
        "--no-access-log",
        "--log-level=warning",
    ]
    with run_module("uvicorn", "config.asgi:application", *options) as process:
        server = ApiServer(url=f"http://127.0.0.1:{port}", process=process)
        if wait:
            server.wait_until_ready()
        yield server


def run_celery_worker(queue: str) -> AbstractContextManager[subprocess.Popen[bytes]]:
    """Runs a one-process worker. Tasks sent before it is ready wait in Redis."""
    return run_module(
        *("celery", "--app=config.celery", "--quiet", "worker"),
        *(f"--queues={queue}", f"--hostname={queue}@%h", "--pool=solo", "--loglevel=warning"),
        *("--without-gossip", "--without-mingle", "--without-heartbeat"),
    )
