from collections.abc import Callable
from typing import Any

from asgiref.sync import iscoroutinefunction, markcoroutinefunction
from django.conf import settings
from django.http import HttpRequest
from django.utils.decorators import sync_and_async_middleware
from django.utils.module_loading import import_string

Handler = Callable[[HttpRequest], Any]


@sync_and_async_middleware
def apply_console_middleware(get_response: Handler) -> Handler:
    """Runs `settings.CONSOLE_MIDDLEWARE` for console paths only.

    Under ASGI most of its entries switch threads twice a request, which the API should not pay for.
    Each entry must be sync and async capable, and its `process_view` hook is not called.
    """
    get_console_response = get_response
    for middleware_path in reversed(settings.CONSOLE_MIDDLEWARE):
        get_console_response = import_string(middleware_path)(get_console_response)

    def route_request(request: HttpRequest) -> Any:
        is_console = request.path_info.startswith(settings.CONSOLE_PATH)
        return get_console_response(request) if is_console else get_response(request)

    if iscoroutinefunction(get_response):
        markcoroutinefunction(route_request)
    return route_request
