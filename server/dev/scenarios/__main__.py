"""Runs the API and both workers in a sandbox until stdin closes, and prints the API's URL.

Stdin also closes when the parent process is killed, so nothing outlives a test run.
"""

import signal
import sys

import django
from django.core.management import call_command

from dev.sandbox.database import use_temporary_database
from dev.sandbox.processes import run_api_server, run_celery_worker


def serve_sandbox() -> None:
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with (
        use_temporary_database(migrate=False),
        run_api_server(wait=False) as api_server,
        run_celery_worker("default"),
        run_celery_worker("speech"),
    ):
        # The child processes import their code while this one migrates.
        django.setup()
        call_command("migrate", verbosity=0, skip_checks=True)
        api_server.wait_until_ready()
        print(api_server.url, flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    serve_sandbox()
