"""Calls to Kakao, through django-allauth. Nothing of Kakao's profile or tokens is stored."""

from dataclasses import dataclass

import requests
from allauth.socialaccount.providers.kakao.views import KakaoOAuth2Adapter
from allauth.socialaccount.providers.oauth2.client import OAuth2Error
from django.conf import settings
from django.http import HttpRequest
from django.urls import reverse
from django.utils.module_loading import import_string

from doran.core.errors import InvalidInputError, UnavailableError


@dataclass(frozen=True)
class KakaoIdentity:
    kakao_id: str
    birth_year: int | None


class KakaoAdapter(KakaoOAuth2Adapter):
    scope_delimiter = ","
    unlink_url = "https://kapi.kakao.com/v1/user/unlink"

    def get_callback_url(self, request: HttpRequest, app: object) -> str:
        return request.build_absolute_uri(reverse("kakao_callback"))


def get_adapter_class() -> type[KakaoAdapter]:
    adapter_class: type[KakaoAdapter] = import_string(settings.KAKAO_ADAPTER_CLASS)
    return adapter_class


def build_authorize_url(request: HttpRequest, *, state: str, code_challenge: str) -> str:
    adapter = get_adapter_class()(request)
    client = adapter.get_client(request, adapter.get_provider().app)
    parameters = {"state": state, "code_challenge": code_challenge, "code_challenge_method": "S256"}
    return str(client.get_redirect_url(adapter.authorize_url, settings.KAKAO_SCOPES, parameters))


def fetch_kakao_identity(request: HttpRequest, *, code: str, code_verifier: str) -> KakaoIdentity:
    """Exchanges the single-use `code`; a failed exchange must not be retried."""
    adapter = get_adapter_class()(request)
    app = adapter.get_provider().app
    try:
        token_data = adapter.get_client(request, app).get_access_token(code, code_verifier)
        account = adapter.complete_login(request, app, adapter.parse_token(token_data)).account
    except OAuth2Error:
        # The cause is dropped because it embeds Kakao's response, which can echo the code.
        raise InvalidInputError("kakao_code_invalid", "Kakao refused the code") from None
    except requests.RequestException as error:
        raise UnavailableError("kakao_unavailable", "Kakao did not answer") from error
    birth_year = account.extra_data.get("kakao_account", {}).get("birthyear")
    return KakaoIdentity(kakao_id=account.uid, birth_year=int(birth_year) if birth_year else None)
