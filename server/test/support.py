"""Helpers that the tests of several apps share."""

from concurrent.futures import ThreadPoolExecutor, wait
from threading import Barrier

from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from doran.accounts.sessions import start_session


class JsonClient(APIClient):
    default_format = "json"


def create_client(user=None):
    """Returns an API client, signed in as `user` when one is given."""
    client = JsonClient()
    if user:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user=user).access_token}")
    return client


def get_error(response):
    """Returns `(status_code, code)` of an error response."""
    return response.status_code, response.json()["code"]


def count_queries(function):
    with CaptureQueriesContext(connection) as context:
        function()
    return len(context)


def run_concurrently(functions):
    """Calls `functions` at the same instant, one thread each. Needs `transactional_db`."""
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_overlapping(first, second):
    """Commits `first` once `second`, in another thread, has ended or waits for one of its locks.

    Returns the finished future of `second`. Needs `transactional_db`.
    """
    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        first()
        future = executor.submit(lambda: run_concurrently([second])[0])
        while not future.done() and not is_blocking_another_connection():
            wait([future], timeout=0.02)
    return future


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks "
            "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None


def list_all_pages(client, path, **query):
    """Returns the results of every page of a list."""
    page = client.get(path, query).json()
    if page["nextCursor"] is None:
        return page["results"]
    return page["results"] + list_all_pages(client, path, **query | {"cursor": page["nextCursor"]})
