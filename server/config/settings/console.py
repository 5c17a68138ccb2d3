"""Settings of the moderator console: its login, middleware and theme."""

from datetime import timedelta

from django.templatetags.static import static
from django.urls import reverse_lazy

CONSOLE_PATH = "/console/"
# Runs for `CONSOLE_PATH` only; see `doran.safety.console.middleware`.
CONSOLE_MIDDLEWARE = [
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django_otp.middleware.OTPMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "axes.middleware.AxesMiddleware",
]
# These checks look for the entries above in MIDDLEWARE. Every console view has `csrf_protect`.
SILENCED_SYSTEM_CHECKS = [
    *("admin.E408", "admin.E409", "admin.E410", "axes.W002"),
    *("security.W002", "security.W003"),
]

STATIC_URL = "/static/"
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

SESSION_ENGINE = "django.contrib.sessions.backends.cache"
SESSION_COOKIE_AGE = 8 * 60 * 60
SESSION_COOKIE_PATH = CSRF_COOKIE_PATH = CONSOLE_PATH
LOGIN_REDIRECT_URL = LOGOUT_REDIRECT_URL = CONSOLE_PATH
AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "django.contrib.auth.backends.ModelBackend",
]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
OTP_TOTP_ISSUER = "Doran"
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_RESET_ON_SUCCESS = True
AXES_LOCKOUT_TEMPLATE = "console/locked_out.html"
AXES_SENSITIVE_PARAMETERS = ["username", "ip_address", "code"]

UNFOLD = {
    "SITE_TITLE": "doran.safety.console.navigation.get_site_title",
    "SITE_HEADER": "doran.safety.console.navigation.get_site_title",
    "SITE_URL": None,
    "SITE_ICON": lambda request: static("safety/logo.svg"),
    "SITE_FAVICONS": [{"rel": "icon", "href": lambda request: static("safety/logo.svg")}],
    "STYLES": [
        lambda request: static("safety/brand.css"),
        lambda request: static("safety/console.css"),
        lambda request: static("safety/case.css"),
    ],
    "THEME": "light",
    "BORDER_RADIUS": "12px",
    "SHOW_LANGUAGES": True,
    "LANGUAGES": {"action": reverse_lazy("admin:set_language")},
    "SIDEBAR": {"navigation": "doran.safety.console.navigation.build_sidebar"},
    "COLORS": {
        "primary": {
            "50": "#fff5f7",
            "100": "#ffe8ee",
            "200": "#ffcfdb",
            "300": "#fba3b9",
            "400": "#ef4d73",
            "500": "#cf2b58",
            "600": "#ae1541",
            "700": "#9b1137",
            "800": "#7d0e2d",
            "900": "#5f0b22",
            "950": "#3d0716",
        },
        "font": {
            "subtle-light": "#4b4453",
            "default-light": "#1f1a24",
            "important-light": "#1f1a24",
        },
    },
}
