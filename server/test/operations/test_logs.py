"""Reads what the production formatter writes."""

import json
import logging

import httpx
import pytest
import structlog
from celery import Celery
from celery.contrib.testing.worker import start_worker
from django.db import IntegrityError, transaction
from django_structlog.celery.steps import DjangoStructLogInitStep

from config import celery_app
from config.asgi import application
from config.settings import logs
from doran.core.views import HealthView
from test.factories.chat import MessageFactory

SECRET = "SECRET-0123"
TIMEOUT_SECONDS = 60


@pytest.fixture
def read_log(caplog):
    """Returns a function that lists the records so far, as parsed from their JSON lines."""
    config = logs.build_logging(level="INFO", output_processors=logs.JSON_PROCESSORS)
    options = config["formatters"]["structured"]
    formatter = options.pop("()")(**options)
    caplog.set_level(logging.INFO, logger="doran")
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(formatter)
    yield lambda: [json.loads(line) for line in caplog.text.splitlines()]
    caplog.handler.setFormatter(original_formatter)


async def send_request(path, **options):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(application)) as client:
        return await client.get(f"http://testserver{path}", **options)


def log_error(error):
    try:
        raise error
    except type(error):
        logging.getLogger("doran.test").exception("failed")


async def test_a_request_is_one_record_with_the_id_of_its_response(read_log):
    response = await send_request("/health")

    (record,) = [record for record in read_log() if record["event"] == "request_finished"]
    assert record["request_id"] == response.headers["X-Request-Id"]
    assert (record["method"], record["path"], record["status"]) == ("GET", "/health", 204)


async def test_an_error_carries_the_id_of_its_request(read_log, monkeypatch):
    monkeypatch.setattr(HealthView, "get", lambda view, request: 1 / 0)

    response = await send_request("/health")

    (record,) = [record for record in read_log() if "exception" in record]
    assert record["request_id"] == response.headers["X-Request-Id"]
    assert record["exception"][0]["type"] == "builtins.ZeroDivisionError"
    assert "test_logs.py" in record["exception"][0]["frames"][-1]


@pytest.mark.parametrize(
    "path",
    [
        f"/auth/kakao/callback?state=x&code={SECRET}",
        f"/media/00000000-0000-0000-0000-000000000000/photo.jpg?expires=1&signature={SECRET}",
        f"/clubs?search={SECRET}",
    ],
)
async def test_neither_query_nor_bearer_token_is_logged(read_log, path):
    await send_request(path, headers={"Authorization": f"Bearer {SECRET}"})

    assert path.partition("?")[0] in [record.get("path") for record in read_log()]
    assert SECRET not in str(read_log())


def test_the_socket_line_of_uvicorn_loses_its_ticket(read_log):
    logging.getLogger("uvicorn.error").warning('"WebSocket %s" [accepted]', f"/ws?token={SECRET}")

    assert [record["event"] for record in read_log()] == ['"WebSocket /ws" [accepted]']


def test_a_row_that_postgres_quotes_is_not_logged(read_log, db):
    message = MessageFactory(body=SECRET)
    message.sequence = None
    with pytest.raises(IntegrityError, match=SECRET) as failure, transaction.atomic():
        message.save()

    log_error(failure.value)

    assert read_log()[0]["exception"][0]["type"] == "django.db.utils.IntegrityError"
    assert SECRET not in str(read_log())


def test_a_connection_error_keeps_its_message(read_log):
    log_error(ConnectionRefusedError("Cannot connect to 127.0.0.1:6379"))

    assert read_log()[0]["exception"][0]["message"] == "Cannot connect to 127.0.0.1:6379"


def run_failing_task():
    """Queues a failing task, and returns after a worker has run it and stopped."""
    # The Django fixup would configure logging again, which removes the handler of `caplog`.
    app = Celery(set_as_current=False, fixups=[], broker="memory://", backend="cache+memory://")
    app.conf.broker_transport_options = {"polling_interval": 0.01}
    app.steps["worker"].add(DjangoStructLogInitStep)

    @app.task(shared=False)
    def look_up_word():
        raise KeyError(SECRET)

    try:
        with start_worker(app, perform_ping_check=False, shutdown_timeout=TIMEOUT_SECONDS):
            look_up_word.delay().get(timeout=TIMEOUT_SECONDS, interval=0.01, propagate=False)
    finally:
        # `start_worker` made its own app the one that `shared_task` resolves.
        celery_app.set_current()
        celery_app.set_default()


def test_a_failed_task_has_the_request_id_and_no_exception_message(read_log):
    with structlog.contextvars.bound_contextvars(request_id="request-1"):
        run_failing_task()

    (record,) = [record for record in read_log() if record["event"] == "task_failed"]
    assert record["request_id"] == "request-1"
    assert record["exception"][0]["type"] == "builtins.KeyError"
    assert SECRET not in str(read_log())
