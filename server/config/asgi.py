import logging

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from doran.core.limits import LIMITS

MULTIPART_OVERHEAD_BYTES = 16 * 1024

# Django spools a whole request body before its middleware runs, so the limit wraps Django.
http_application = RequestBodyLimitMiddleware(
    get_asgi_application(),  # type: ignore[arg-type]
    max_body_size=LIMITS["media"]["maxBytes"] + MULTIPART_OVERHEAD_BYTES,
)

# These modules import models, which needs the set-up that `get_asgi_application` has done.
from doran.chat.routing import websocket_urlpatterns  # noqa: E402
from doran.chat.tickets import redact_ticket  # noqa: E402

for logger_name in ("uvicorn.error", "uvicorn.access"):
    logging.getLogger(logger_name).addFilter(redact_ticket)

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
