import re
import uuid
from datetime import timedelta

import httpx
import pytest
import time_machine
from django.test import Client
from django.utils import timezone
from django_otp.plugins.otp_totp.models import TOTPDevice

from config.asgi import application
from dev.moderator import compute_current_code
from doran.safety.console.site import ROUTES
from test.safety.support import is_logged_in, log_in

PATHS = ["/console/"] + [
    "/console/" + re.sub("<.*>", str(uuid.UUID(int=1)), route) for route, _, _ in ROUTES
]


@pytest.mark.parametrize("path", PATHS)
def test_a_page_refuses_a_members_token(client, path):
    assert client.get(path)["Location"].startswith("/console/login/")


@pytest.mark.parametrize("path", [*PATHS, "/console/logout/", "/console/language/"])
def test_a_post_requires_the_csrf_token(console, path):
    browser = Client(enforce_csrf_checks=True)
    browser.cookies = console.cookies

    assert browser.post(path).status_code == 403


def test_a_login_requires_the_csrf_token(moderator):
    assert log_in(Client(enforce_csrf_checks=True), moderator).status_code == 403


def test_a_session_without_the_second_factor_is_refused(moderator):
    browser = Client()
    browser.force_login(moderator, backend="django.contrib.auth.backends.ModelBackend")

    assert not is_logged_in(browser)


@pytest.mark.parametrize("overrides", [{"password": "mistyped"}, {"code": "1234567"}, {"code": ""}])
def test_a_login_needs_both_factors(moderator, overrides):
    browser = Client()

    response = log_in(browser, moderator, **overrides)

    assert "The username, password or code is wrong." in response.content.decode()
    assert not is_logged_in(browser)


def test_a_moderator_without_an_authenticator_cannot_log_in(moderator):
    TOTPDevice.objects.update(confirmed=False)

    assert log_in(Client(), moderator).status_code == 200


def test_a_code_works_once(moderator):
    code = compute_current_code(moderator)

    status_codes = [log_in(Client(), moderator, code=code).status_code for _ in range(2)]

    assert status_codes == [302, 200]


@pytest.mark.parametrize("overrides", [{"password": "mistyped"}, {"code": "1234567"}])
def test_five_failures_pause_logins_for_15_minutes(moderator, overrides):
    for _ in range(5):
        log_in(Client(), moderator, **overrides)

    assert log_in(Client(), moderator).status_code == 429
    with time_machine.travel(timezone.now() + timedelta(minutes=16)):
        assert log_in(Client(), moderator).status_code == 302


def test_console_middleware_runs_for_the_console(console):
    assert console.get("/console/")["X-Frame-Options"] == "DENY"


def test_console_middleware_skips_the_api(console):
    assert not hasattr(console.get("/health").wsgi_request, "session")


@pytest.mark.parametrize("path", ["/static/safety/console.css", "/static/unfold/css/styles.css"])
async def test_the_asgi_application_serves_the_styles(path):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(application)) as browser:
        response = await browser.get(f"http://localhost{path}")

    assert response.headers["Content-Type"].startswith("text/css")
