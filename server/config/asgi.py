import logging

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.routing import Mount, Router
from starlette.staticfiles import StaticFiles

from doran.core.limits import LIMITS

MULTIPART_OVERHEAD_BYTES = 16 * 1024
STATIC_FILE_PACKAGES = ("doran.safety", "unfold", "django.contrib.admin")

# Django spools a whole request body before its middleware runs, so the limit wraps Django.
django_application = RequestBodyLimitMiddleware(
    get_asgi_application(),  # type: ignore[arg-type]
    max_body_size=LIMITS["media"]["maxBytes"] + MULTIPART_OVERHEAD_BYTES,
)
static_files = StaticFiles(packages=[(name, "static") for name in STATIC_FILE_PACKAGES])
http_application = Router(
    [Mount("/static", static_files)], default=django_application, redirect_slashes=False
)

# These modules import models, which needs the set-up that `get_asgi_application` has done.
from doran.chat.routing import websocket_urlpatterns  # noqa: E402
from doran.chat.tickets import redact_ticket  # noqa: E402

for logger_name in ("uvicorn.error", "uvicorn.access"):
    logging.getLogger(logger_name).addFilter(redact_ticket)

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
