"""Sends the records of Django, uvicorn, Celery and structlog through one formatter to stderr."""

from typing import Any

import structlog
from structlog.typing import Processor

from doran.core.logs import describe_exception_chain, redact_event

JSON_PROCESSORS: list[Processor] = [
    redact_event,
    structlog.processors.ExceptionRenderer(describe_exception_chain),
    structlog.processors.JSONRenderer(ensure_ascii=False),
]

structlog.configure(
    processors=[
        structlog.stdlib.filter_by_level,
        structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
    ],
    logger_factory=structlog.stdlib.LoggerFactory(),
    wrapper_class=structlog.stdlib.BoundLogger,
    cache_logger_on_first_use=True,
)


def build_logging(*, level: str, output_processors: list[Processor]) -> dict[str, Any]:
    """`level` applies to requests, tasks and this project's own records."""
    formatter = {
        "()": structlog.stdlib.ProcessorFormatter,
        "processors": [
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            *output_processors,
        ],
    }
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"structured": formatter},
        "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "structured"}},
        "root": {"handlers": ["console"], "level": "WARNING"},
        "loggers": {
            "doran": {"level": level},
            "django_structlog": {"level": level},
            "django": {"handlers": [], "level": "ERROR"},
            "uvicorn": {"handlers": [], "propagate": True},
            # `doran.core.asgi.log_requests` replaces the access log, which has the query.
            "uvicorn.access": {"handlers": [], "propagate": False},
            # django-structlog reports each task; this logger would add the exception's message.
            "celery.app.trace": {"level": "CRITICAL"},
        },
    }
