"""The default settings. A missing or empty secret or address stops the start-up and is named."""

from django.core.exceptions import ImproperlyConfigured

from config.settings import services
from config.settings.base import *  # noqa: F403
from config.settings.base import env


def get_required(name: str) -> str:
    if value := env.str(name, default=""):
        return str(value)
    raise ImproperlyConfigured(f"Set the {name} environment variable")


SECRET_KEY = get_required("SECRET_KEY")
KAKAO_ID_HASH_KEY = get_required("KAKAO_ID_HASH_KEY")
ALLOWED_HOSTS = get_required("ALLOWED_HOSTS").split(",")

DATABASES = services.build_databases(get_required("DATABASE_URL"))
REDIS_URL = get_required("REDIS_URL")
CACHES = services.build_caches(REDIS_URL)
CHANNEL_LAYERS = services.build_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = services.build_broker_transport_options()

SOCIALACCOUNT_PROVIDERS = services.build_social_providers(
    client_id=get_required("KAKAO_CLIENT_ID"), client_secret=get_required("KAKAO_CLIENT_SECRET")
)
KAKAO_ADMIN_KEY = get_required("KAKAO_ADMIN_KEY")

OPERATOR_NAME = get_required("OPERATOR_NAME")
OPERATOR_EMAIL = get_required("OPERATOR_EMAIL")

# The address of this server in mails to moderators, without a trailing slash.
PUBLIC_URL = get_required("PUBLIC_URL")
vars().update(env.email_url_config(get_required("EMAIL_URL")))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = OPERATOR_EMAIL

SECURE_SSL_REDIRECT = True
# A load balancer probes each process over plain HTTP.
SECURE_REDIRECT_EXEMPT = [r"^health$", r"^ready$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
