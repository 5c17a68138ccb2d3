import json

import pytest
from django.test import Client
from django.utils import translation
from werkzeug import Response

from dev.kakao import FakeKakaoAdapter
from dev.moderator import get_or_create_moderator
from test.factories.clubs import ClubFactory, ClubMemberFactory
from test.factories.matching import create_member
from test.http_stub import serve_http
from test.safety.support import log_in


class UnlinkStub:
    """Answers Kakao's unlink call with `status` and `body`, and records the requests."""

    def __init__(self):
        self.status, self.body = 200, {}
        self.requests = []

    def respond(self, request):
        self.requests.append({**request.form, "authorization": request.headers["Authorization"]})
        return Response(json.dumps(self.body), status=self.status, mimetype="application/json")


@pytest.fixture(autouse=True)
def kakao_unlink(monkeypatch):
    stub = UnlinkStub()
    with serve_http(stub.respond) as base_url:
        monkeypatch.setattr(FakeKakaoAdapter, "unlink_url", f"{base_url}/unlink")
        yield stub


@pytest.fixture(autouse=True)
def reset_language():
    """A console request leaves its language active in the test's thread."""
    yield
    translation.deactivate()


@pytest.fixture
def member(db):
    """An active member with a voice profile."""
    return create_member()


@pytest.fixture
def author(db):
    """The member who gets blocked or reported. They host `club`."""
    return create_member(nickname="황소걸음")


@pytest.fixture
def club(member, author):
    return ClubMemberFactory(club=ClubFactory(host=author), user=member).club


@pytest.fixture
def moderator(db):
    return get_or_create_moderator()


@pytest.fixture
def console(moderator):
    """A browser in which `moderator` has logged in."""
    browser = Client()
    assert log_in(browser, moderator).status_code == 302
    return browser
