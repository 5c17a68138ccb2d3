from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from doran.core.limits import LIMITS

MULTIPART_OVERHEAD_BYTES = 16 * 1024

# Django spools a whole request body before its middleware runs, so the limit wraps Django.
http_application = RequestBodyLimitMiddleware(
    get_asgi_application(),  # type: ignore[arg-type]
    max_body_size=LIMITS["media"]["maxBytes"] + MULTIPART_OVERHEAD_BYTES,
)

application = ProtocolTypeRouter({"http": http_application})
