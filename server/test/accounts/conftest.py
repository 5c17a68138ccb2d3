import json

import pytest
from werkzeug import Response

from dev.kakao import FakeKakaoAdapter
from test.http_stub import serve_http


class KakaoStub:
    """Answers the token and profile calls with `profile`, and records the token request."""

    def __init__(self):
        self.profile = {"id": 4242, "kakao_account": {"birthyear": "1968"}}
        self.is_code_valid = True
        self.token_form = None

    def set_birth_year(self, birth_year):
        self.profile["kakao_account"] = {"birthyear": str(birth_year)} if birth_year else {}

    def respond(self, request):
        if request.path == "/v2/user/me":
            return Response(json.dumps(self.profile), mimetype="application/json")
        self.token_form = request.form.to_dict()
        if not self.is_code_valid:
            error = {"error_code": "KOE320", "error_description": request.form["code"]}
            return Response(json.dumps(error), status=400, mimetype="application/json")
        return Response(json.dumps({"access_token": "kakao-token"}), mimetype="application/json")


@pytest.fixture
def kakao(db, monkeypatch):
    stub = KakaoStub()
    with serve_http(stub.respond) as base_url:
        monkeypatch.setattr(FakeKakaoAdapter, "access_token_url", f"{base_url}/oauth/token")
        monkeypatch.setattr(FakeKakaoAdapter, "profile_url", f"{base_url}/v2/user/me")
        yield stub
