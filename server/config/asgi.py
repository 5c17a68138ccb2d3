import gc
from importlib import import_module

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from starlette.routing import Mount, Router
from starlette.staticfiles import StaticFiles

from doran.core.asgi import limit_request_body, log_requests
from doran.core.limits import LIMITS

MULTIPART_OVERHEAD_BYTES = 16 * 1024
STATIC_FILE_PACKAGES = ("doran.safety", "unfold", "django.contrib.admin")

# Django spools a whole request body before its middleware runs, so the limit wraps Django.
django_application = limit_request_body(
    get_asgi_application(),  # type: ignore[arg-type]
    max_bytes=LIMITS["media"]["maxBytes"] + MULTIPART_OVERHEAD_BYTES,
)
static_files = StaticFiles(packages=[(name, "static") for name in STATIC_FILE_PACKAGES])
http_application = Router(
    [Mount("/static", static_files)], default=django_application, redirect_slashes=False
)

# This module imports models, which needs the set-up that `get_asgi_application` has done.
from doran.chat.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": log_requests(http_application),
        "websocket": log_requests(URLRouter(websocket_urlpatterns)),  # type: ignore[arg-type]
    }
)

# A full garbage collection would otherwise scan every loaded module and pause a request.
import_module(settings.ROOT_URLCONF)
gc.freeze()
# At the default of 700 allocations, each list response is scanned several times while in use.
gc.set_threshold(10_000)
