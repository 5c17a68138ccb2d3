"""Points the Kakao adapter at the fake Kakao server of dev/kakao."""

from urllib.parse import urlsplit

from django.conf import settings
from django.http import HttpRequest

from doran.accounts.kakao import KakaoAdapter

FAKE_KAKAO_URL = f"http://127.0.0.1:{settings.FAKE_KAKAO_PORT}"


class FakeKakaoAdapter(KakaoAdapter):
    access_token_url = f"{FAKE_KAKAO_URL}/oauth/token"
    profile_url = f"{FAKE_KAKAO_URL}/v2/user/me"
    unlink_url = f"{FAKE_KAKAO_URL}/v1/user/unlink"

    def __init__(self, request: HttpRequest) -> None:
        super().__init__(request)
        # The member's browser opens this page, so it uses the host that reached the API.
        hostname = urlsplit(request.build_absolute_uri()).hostname
        self.authorize_url = f"http://{hostname}:{settings.FAKE_KAKAO_PORT}/oauth/authorize"
