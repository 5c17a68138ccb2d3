"""The steps that the app and the browser take during a sign-in."""

from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

from doran.accounts.login_relay import compute_s256
from test.support import create_client

CODE_VERIFIER = "v" * 43


def get_redirect_query(response):
    return dict(parse_qsl(urlsplit(response["Location"]).query))


def request_authorization(*, redirect_uri="doran://auth", code_verifier=CODE_VERIFIER):
    query = {
        "redirect_uri": redirect_uri,
        "state": "app-state",
        "code_challenge": compute_s256(code_verifier),
    }
    return create_client().get("/auth/kakao/authorize", query)


def return_from_kakao(*, code_verifier=CODE_VERIFIER, **result):
    relay_state = get_redirect_query(request_authorization(code_verifier=code_verifier))["state"]
    return create_client().get("/auth/kakao/callback", {"state": relay_state, **result})


def exchange_code(code, *, code_verifier=CODE_VERIFIER):
    return create_client().post("/auth/kakao", {"code": code, "codeVerifier": code_verifier})


def sign_in():
    code = uuid4().hex
    return_from_kakao(code=code)
    return exchange_code(code)


def sign_up(signup_token, birth_year):
    body = {"signupToken": signup_token, "birthYear": birth_year}
    return create_client().post("/auth/signup", body)
