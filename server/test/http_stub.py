"""A loopback HTTP server for the stand-ins of outside services."""

from contextlib import contextmanager
from threading import Thread

from werkzeug import Request
from werkzeug.serving import make_server

SHUTDOWN_POLL_SECONDS = 0.001


@contextmanager
def serve_http(respond):
    """Answers each werkzeug `Request` with `respond(request)`, and yields the base URL."""
    server = make_server("127.0.0.1", 0, Request.application(respond))
    Thread(target=server.serve_forever, args=(SHUTDOWN_POLL_SECONDS,)).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
