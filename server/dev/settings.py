"""Development settings: local services, public secrets and the fake Kakao server."""

from structlog.dev import ConsoleRenderer, plain_traceback

from config.settings import logs, services
from config.settings.base import *  # noqa: F403
from config.settings.base import (
    APP_REDIRECT_URI_PATTERNS,
    INSTALLED_APPS,
    MIDDLEWARE,
    SPEECH_MODEL_DIRECTORY,
    env,
)
from doran.core.logs import redact_event
from doran.voice.speech.model_files import has_model_files

SECRET_KEY = "development-only-secret-key-0123456789abcdef"
KAKAO_ID_HASH_KEY = "development-only-hash-key"
# A phone reaches the development server by the computer's address on the local network.
ALLOWED_HOSTS = ["*"]

DATABASES = services.build_databases(
    env.str("DATABASE_URL", default="postgres://localhost/doran_dev")
)
REDIS_URL = env.str("REDIS_URL", default="redis://localhost:6379/0")
CACHES = services.build_caches(REDIS_URL)
CHANNEL_LAYERS = services.build_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = services.build_broker_transport_options()

SOCIALACCOUNT_PROVIDERS = services.build_social_providers(
    client_id="dev-client-id", client_secret="dev-client-secret"
)
KAKAO_ADMIN_KEY = "dev-admin-key"
KAKAO_ADAPTER_CLASS = "dev.kakao.FakeKakaoAdapter"
KAKAO_SCOPES = ["birthyear"]
FAKE_KAKAO_PORT = env.int("FAKE_KAKAO_PORT", default=8001)
APP_REDIRECT_URI_PATTERNS = [
    *APP_REDIRECT_URI_PATTERNS,
    r"(exp|http)://(localhost|[\d.]+)(:\d+)?(/[\w/-]*)?",
]

if not has_model_files(SPEECH_MODEL_DIRECTORY):
    TRANSCRIBER_CLASS = "dev.moonshine.MoonshineTranscriber"

OPERATOR_NAME = "도란 개발팀"
OPERATOR_EMAIL = "help@doran.example"

PUBLIC_URL = f"http://localhost:{env.int('API_PORT', default=8000)}"
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
DEFAULT_FROM_EMAIL = OPERATOR_EMAIL

# Plain text, with the exception messages that production omits.
LOGGING = logs.build_logging(
    level=env.str("LOG_LEVEL", default="WARNING"),
    output_processors=[
        redact_event,
        ConsoleRenderer(colors=False, exception_formatter=plain_traceback),
    ],
)

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
# The browser preview runs on another origin than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
