"""Rate limits of the HTTP API. test/chat covers those of the socket."""

import pytest
from rest_framework.throttling import SimpleRateThrottle

from test.contract.access_table import ROWS
from test.contract.operations import get_outcome, send_request
from test.contract.policies import OK
from test.contract.world import Caller

SCOPES_BY_OPERATION_ID = {
    "signInWithKakao": "sign_in",
    "signUp": "sign_in",
    "uploadMedia": "upload",
    "submitRecording": "analysis",
    "createPost": "post",
    "createComment": "post",
    "createClub": "club",
    "createMeetup": "meetup",
    "updateMeetup": "meetup",
    "createReport": "report",
    "createSocketTicket": "socket_ticket",
}


def get_row(operation_id):
    return next(row for row in ROWS if row.operation_id == operation_id)


@pytest.fixture
def exhaust_limit(world, settings):
    """Returns a function that sends the one request that a lowered limit allows."""

    def send_last_request(operation_id):
        settings.RATE_LIMITS = settings.RATE_LIMITS | {
            SCOPES_BY_OPERATION_ID[operation_id]: "1/hour"
        }
        assert send_request(get_row(operation_id), world, Caller.MEMBER).status_code != 429

    return send_last_request


def test_every_scope_is_covered(settings):
    assert set(SCOPES_BY_OPERATION_ID.values()) == set(settings.RATE_LIMITS)


@pytest.mark.parametrize("operation_id", SCOPES_BY_OPERATION_ID)
def test_a_request_past_the_limit_is_told_when_to_retry(world, exhaust_limit, operation_id):
    exhaust_limit(operation_id)

    response = send_request(get_row(operation_id), world, Caller.MEMBER)

    assert (response.status_code, get_outcome(response)) == (429, "rate_limited")
    assert "Retry-After" in response.headers


def test_members_behind_one_address_have_separate_limits(world, exhaust_limit):
    exhaust_limit("uploadMedia")

    assert get_outcome(send_request(get_row("uploadMedia"), world, Caller.HOST)) == OK


def test_reads_continue_past_the_limit(world, exhaust_limit):
    exhaust_limit("createPost")

    assert get_outcome(send_request(get_row("listPosts"), world, Caller.MEMBER)) == OK


@pytest.mark.parametrize(
    ("operation_id", "request_count"),
    [("signUp", 200), ("uploadMedia", 500)],
    ids=["a senior centre signs in", "a host uploads the photos of an outing"],
)
def test_heavy_real_use_stays_within_the_limit(settings, operation_id, request_count):
    rate = settings.RATE_LIMITS[SCOPES_BY_OPERATION_ID[operation_id]]
    allowed_count, _period_seconds = SimpleRateThrottle.parse_rate(None, rate)

    assert allowed_count >= request_count
