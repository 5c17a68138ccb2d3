"""Settings that every environment shares. Secrets and addresses are in `production.py`."""

from datetime import timedelta
from pathlib import Path

import environ

from config.settings import logs
from config.settings.console import *  # noqa: F403

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "unfold.apps.BasicAppConfig",
    "django.contrib.admin.apps.SimpleAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "axes",
    "django_otp",
    "django_otp.plugins.otp_totp",
    "allauth",
    "allauth.account",
    "allauth.socialaccount",
    "allauth.socialaccount.providers.kakao",
    "rest_framework",
    "drf_spectacular",
    "django_structlog",
    "doran.core",
    "doran.accounts",
    "doran.uploads",
    "doran.notifications",
    "doran.profiles",
    "doran.voice",
    "doran.chat",
    "doran.matching",
    "doran.clubs",
    "doran.albums",
    "doran.meetups",
    "doran.boards",
    "doran.safety",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "allauth.account.middleware.AccountMiddleware",
    "doran.safety.console.middleware.apply_console_middleware",
]

ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.Moderator"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

LANGUAGE_CODE = "en"
LANGUAGES = [("ko", "한국어"), ("en", "English")]
# Takes precedence over the translations that other apps ship for the same words.
LOCALE_PATHS = [BASE_DIR / "doran" / "safety" / "locale"]
TIME_ZONE = "Asia/Seoul"
USE_TZ = True

MEDIA_ROOT = env.path("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media")).root
STORAGES = {
    "default": env.json(
        "MEDIA_STORAGE", default={"BACKEND": "django.core.files.storage.FileSystemStorage"}
    ),
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

KAKAO_ADAPTER_CLASS = "doran.accounts.kakao.KakaoAdapter"
# Consent items to request. Kakao grants "birthyear" to reviewed Biz apps only.
KAKAO_SCOPES = env.list("KAKAO_SCOPES", default=[])
# Regular expressions for the app addresses that may receive an authorization code.
APP_REDIRECT_URI_PATTERNS = [r"doran://auth"]

TRANSCRIBER_CLASS = env.str(
    "TRANSCRIBER_CLASS", default="doran.voice.transcribers.SenseVoiceTranscriber"
)
SPEECH_MODEL_DIRECTORY = Path(
    env.str("SPEECH_MODEL_DIRECTORY", default=str(BASE_DIR / "var" / "speech-model"))
)
# Where `manage.py download_speech_model` fetches the model; empty skips the download.
SPEECH_MODEL_URL = env.str(
    "SPEECH_MODEL_URL",
    default="https://github.com/k2-fsa/sherpa-onnx/releases/download/asr-models/"
    "sherpa-onnx-sense-voice-zh-en-ja-ko-yue-int8-2024-07-17.tar.bz2",
)

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

# Per member, or per client address before sign-in. Only writes count.
RATE_LIMITS = {
    "sign_in": "300/minute",
    "upload": "1000/hour",
    "analysis": "20/hour",
    "post": "120/hour",
    "club": "20/hour",
    "meetup": "60/hour",
    "report": "30/hour",
    "socket_ticket": "60/minute",
}
# Messages count per member; frames of any type count per socket.
CHAT_MESSAGES_PER_MINUTE = env.int("CHAT_MESSAGES_PER_MINUTE", default=120)
SOCKET_FRAMES_PER_MINUTE = env.int("SOCKET_FRAMES_PER_MINUTE", default=600)

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["doran.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["doran.accounts.permissions.IsActiveMember"],
    "DEFAULT_PARSER_CLASSES": ["doran.core.parsers.StrictJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_THROTTLE_CLASSES": ["doran.core.throttling.WriteRateThrottle"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "doran.core.exception_handler.handle_api_exception",
    # The ASGI server resolves the client address from the trusted proxy's headers.
    "NUM_PROXIES": 0,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Doran API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    "SCHEMA_PATH_PREFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "DEFAULT_GENERATOR_CLASS": "doran.notifications.event_schemas.EventSchemaGenerator",
    "POSTPROCESSING_HOOKS": [
        "doran.core.schema.add_error_responses",
    ],
}

CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_ROUTES = {"doran.voice.tasks.analyze_*": {"queue": "speech"}}
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BEAT_SCHEDULE = {
    "retry-stalled-analyses": {
        "task": "doran.voice.tasks.retry_stalled_analyses",
        "schedule": timedelta(seconds=30),
    },
    "delete-expired-recommendations": {
        "task": "doran.matching.tasks.delete_expired_recommendations",
        "schedule": timedelta(hours=6),
    },
    "delete-expired-sessions": {
        "task": "doran.accounts.tasks.delete_expired_sessions",
        "schedule": timedelta(hours=6),
    },
    "delete-expired-notices": {
        "task": "doran.notifications.tasks.delete_expired_notices",
        "schedule": timedelta(hours=6),
    },
    "delete-closed-club-content": {
        "task": "doran.boards.tasks.delete_closed_club_content",
        "schedule": timedelta(hours=6),
    },
    "delete-expired-location-uses": {
        "task": "doran.accounts.tasks.delete_expired_location_uses",
        "schedule": timedelta(hours=6),
    },
    "send-pending-mails": {
        "task": "doran.safety.tasks.send_pending_mails",
        "schedule": timedelta(minutes=5),
    },
    "retry-kakao-unlinks": {
        "task": "doran.safety.tasks.retry_kakao_unlinks",
        "schedule": timedelta(minutes=15),
    },
    "purge-expired-data": {
        "task": "doran.safety.tasks.purge_expired_data",
        "schedule": timedelta(hours=1),
    },
    "delete-unattached-media": {
        "task": "doran.uploads.tasks.delete_unattached_media",
        "schedule": timedelta(hours=1),
    },
}

LOGGING = logs.build_logging(
    level=env.str("LOG_LEVEL", default="INFO"), output_processors=logs.JSON_PROCESSORS
)
# Passes the request id on to tasks.
DJANGO_STRUCTLOG_CELERY_ENABLED = True
