import re

from django.conf import settings
from rest_framework import serializers

from doran.accounts.services import compute_age
from doran.core.limits import LIMITS
from doran.core.serializers import ApiSerializer


def validate_app_redirect_uri(redirect_uri: str) -> None:
    if not any(
        re.fullmatch(pattern, redirect_uri) for pattern in settings.APP_REDIRECT_URI_PATTERNS
    ):
        raise serializers.ValidationError("Not an address of the app.")


def validate_birth_year(birth_year: int) -> None:
    """Refuses a typing slip such as 68 or 2968, which must not be recorded as an age rejection."""
    max_age = LIMITS["account"]["maxAge"]
    if not 0 <= compute_age(birth_year) <= max_age:
        raise serializers.ValidationError(f"Not a year within the last {max_age} years.")


class AuthorizeQuerySerializer(serializers.Serializer):
    """OAuth 2 parameters, which keep their standard snake_case names."""

    redirect_uri = serializers.CharField(max_length=200, validators=[validate_app_redirect_uri])
    state = serializers.CharField(max_length=200)
    code_challenge = serializers.RegexField(r"^[A-Za-z0-9_-]{43}$")


class CallbackQuerySerializer(ApiSerializer):
    state = serializers.CharField(max_length=1000)
    code = serializers.CharField(max_length=1000, default="")
    error = serializers.CharField(max_length=100, default="")


class KakaoSignInSerializer(ApiSerializer):
    code = serializers.CharField(max_length=1000)
    code_verifier = serializers.CharField(min_length=43, max_length=128)


class SignUpSerializer(ApiSerializer):
    signup_token = serializers.CharField(max_length=1000)
    birth_year = serializers.IntegerField(validators=[validate_birth_year])


class RefreshSerializer(ApiSerializer):
    refresh_token = serializers.CharField(max_length=1000)


class TokenPairSerializer(ApiSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class SignInResultSerializer(ApiSerializer):
    tokens = TokenPairSerializer(allow_null=True)
    signup_token = serializers.CharField(
        allow_null=True, help_text="Set instead of `tokens` when Kakao gave no birth year."
    )
