"""The default settings. A missing secret or address stops the start-up and is named."""

from config.settings import services
from config.settings.base import *  # noqa: F403
from config.settings.base import env

SECRET_KEY = env.str("SECRET_KEY")
KAKAO_ID_HASH_KEY = env.str("KAKAO_ID_HASH_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DATABASES = services.build_databases(env.str("DATABASE_URL"))
REDIS_URL = env.str("REDIS_URL")
CACHES = services.build_caches(REDIS_URL)
CHANNEL_LAYERS = services.build_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = services.build_broker_transport_options()

SOCIALACCOUNT_PROVIDERS = services.build_social_providers(
    client_id=env.str("KAKAO_CLIENT_ID"), client_secret=env.str("KAKAO_CLIENT_SECRET")
)
KAKAO_ADMIN_KEY = env.str("KAKAO_ADMIN_KEY")

OPERATOR_NAME = env.str("OPERATOR_NAME")
OPERATOR_EMAIL = env.str("OPERATOR_EMAIL")

# The address of this server in mails to moderators, without a trailing slash.
PUBLIC_URL = env.str("PUBLIC_URL")
vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = OPERATOR_EMAIL

SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
