from unittest.mock import Mock

import pytest

from dev.kakao import FakeKakaoAdapter
from test.accounts import login_flow
from test.http_stub import serve_http
from test.support import create_client, get_error

pytestmark = pytest.mark.usefixtures("kakao")


def test_kakao_is_given_the_server_callback_as_redirect_uri():
    query = login_flow.get_redirect_query(login_flow.request_authorization())

    assert query["redirect_uri"] == "http://testserver/auth/kakao/callback"


@pytest.mark.parametrize("redirect_uri", ["https://other.example/auth", "doran://auth.example"])
def test_redirect_uri_outside_the_allowlist_is_refused(redirect_uri):
    response = login_flow.request_authorization(redirect_uri=redirect_uri)

    assert response.json()["fields"] == {"redirect_uri": "invalid"}


def test_code_is_relayed_to_the_app_with_its_state():
    response = login_flow.return_from_kakao(code="abc")

    assert response["Location"] == "doran://auth?code=abc&state=app-state"


def test_declined_consent_is_relayed_to_the_app():
    response = login_flow.return_from_kakao(error="access_denied")

    assert response["Location"] == "doran://auth?error=access_denied&state=app-state"


def test_forged_state_is_refused():
    response = create_client().get("/auth/kakao/callback", {"state": "forged", "code": "abc"})

    assert get_error(response) == (400, "invalid_state")


def test_code_is_refused_with_another_verifier():
    login_flow.return_from_kakao(code="abc")

    response = login_flow.exchange_code("abc", code_verifier="x" * 43)

    assert get_error(response) == (400, "kakao_code_invalid")


def test_code_cannot_be_bound_to_a_second_verifier():
    login_flow.return_from_kakao(code="abc")
    login_flow.return_from_kakao(code="abc", code_verifier="x" * 43)

    response = login_flow.exchange_code("abc", code_verifier="x" * 43)

    assert get_error(response) == (400, "kakao_code_invalid")


def test_exchange_sends_the_documented_parameters(kakao):
    login_flow.return_from_kakao(code="abc")

    login_flow.exchange_code("abc")

    assert kakao.token_form == {
        "grant_type": "authorization_code",
        "client_id": "dev-client-id",
        "client_secret": "dev-client-secret",
        "redirect_uri": "http://testserver/auth/kakao/callback",
        "code": "abc",
        "code_verifier": login_flow.CODE_VERIFIER,
    }


def test_refusal_by_kakao_does_not_echo_the_code(kakao):
    kakao.is_code_valid = False

    assert login_flow.sign_in().json() == {
        "code": "kakao_code_invalid",
        "message": "Kakao refused the code",
    }


def test_unreachable_kakao_is_reported_as_unavailable(monkeypatch):
    with serve_http(Mock()) as stopped_url:
        monkeypatch.setattr(FakeKakaoAdapter, "access_token_url", stopped_url)

    assert get_error(login_flow.sign_in()) == (503, "kakao_unavailable")
