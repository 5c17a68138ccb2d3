"""What one member learns of another."""

import pytest

from doran.voice.models import VoiceProfile, VoiceRecording
from test.contract.access_table import ROWS
from test.contract.operations import OPENAPI, send_request
from test.contract.policies import OK
from test.contract.world import PRIVATE_VALUES, Caller

PRIVATE_FIELD_NAMES = {
    *("birthYear", "kakaoId", "lat", "lng", "neighborhoodCode", "transcript", "status"),
    *("suspensionReason", "consents", "meetPreference"),
}
# These answer with the caller's own account or recording, or with no JSON.
OWN_DATA_OPERATION_IDS = {
    *("getMe", "updateMe", "recordConsents", "getVoiceState", "submitRecording"),
    *("discardRecording", "confirmRecording", "updateKeywords", "downloadMedia"),
}
# Blocking the host must not make a member irremovable, and the blocker can lift a block.
BLOCKED_MEMBER_OPERATION_IDS = {"listBlocks", "listClubRoster"}

SHARED_ROWS = [row for row in ROWS if row.operation_id not in OWN_DATA_OPERATION_IDS]
READ_ROWS = [row for row in SHARED_ROWS if row.method == "get"]


def list_values(data):
    if isinstance(data, dict | list):
        children = data.values() if isinstance(data, dict) else data
        return [value for child in children for value in list_values(child)]
    return [data]


def fetch_values(row, world, caller):
    response = send_request(row, world, caller)
    return set(list_values(response.json())) if response.content else set()


def test_only_own_data_and_places_declare_a_private_field():
    """Covers the payloads of socket events too."""
    declared_names = {
        name: field_names
        for name, schema in OPENAPI["components"]["schemas"].items()
        if not name.endswith(("Request", "Events"))
        and (field_names := PRIVATE_FIELD_NAMES & schema.get("properties", {}).keys())
    }

    assert declared_names == {
        "Me": PRIVATE_FIELD_NAMES - {"kakaoId", "transcript"},
        "VoiceRecording": {"transcript"},
        "Club": {"lat", "lng", "neighborhoodCode"},
        "Meetup": {"lat", "lng"},
    }


@pytest.mark.parametrize(
    ("row", "caller"),
    [
        (row, caller)
        for row in SHARED_ROWS
        for caller in (Caller.MEMBER, Caller.HOST)
        if row.policy[caller] == OK
    ],
    ids=str,
)
def test_no_response_holds_a_private_value(world, row, caller):
    private_values = {
        *PRIVATE_VALUES.values(),
        *(user.kakao_id for user in world.users.values()),
        *VoiceProfile.objects.values_list("transcript", flat=True),
        *VoiceRecording.objects.values_list("transcript", flat=True),
    }

    assert fetch_values(row, world, caller) & private_values == set()


@pytest.mark.parametrize("row", READ_ROWS, ids=str)
def test_the_blocker_sees_the_blocked_member_only_to_manage_them(world, row):
    values = fetch_values(row, world, Caller.HOST)

    is_shown = bool(values & {world.ids["blocked_id"], world.users[Caller.BLOCKED].nickname})
    assert is_shown == (row.operation_id in BLOCKED_MEMBER_OPERATION_IDS)


@pytest.mark.parametrize("row", READ_ROWS, ids=str)
def test_no_read_names_a_deleted_member(world, row):
    values = fetch_values(row, world, Caller.MEMBER)

    assert values & {world.ids["deleted_id"], world.users[Caller.DELETED].nickname} == set()
