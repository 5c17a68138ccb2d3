from typing import TYPE_CHECKING

from django.conf import settings
from redis import RedisError
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

from doran.core.outages import log_outage

if TYPE_CHECKING:
    # rest_framework.views imports this module while it loads.
    from rest_framework.views import APIView


class WriteRateThrottle(ScopedRateThrottle):
    """Limits the writes of a view whose `throttle_scope` is a key of `settings.RATE_LIMITS`."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        try:
            return request.method in SAFE_METHODS or super().allow_request(request, view)
        except RedisError as error:
            # The counts are in Redis. Without it, writes go unlimited rather than refused.
            log_outage(error)
            return True

    def get_rate(self) -> str:
        return settings.RATE_LIMITS[str(self.scope)]
