import pytest

from doran.accounts.models import UserStatus
from doran.uploads.models import Media, MediaKind
from doran.voice.keywords import list_vocabulary
from doran.voice.models import RecordingState, VoiceProfile, VoiceRecording
from doran.voice.services import delete_voice_data
from test.factories.uploads import AudioFactory
from test.factories.voice import VoiceProfileFactory, VoiceRecordingFactory
from test.support import get_error
from test.voice.support import confirm_audio, get_status, list_ids


@pytest.fixture
def recording(new_member):
    return VoiceRecordingFactory(user=new_member)


def test_confirmation_makes_the_member_active(new_member_client, recording):
    state = confirm_audio(new_member_client, recording.audio).json()

    assert state["recording"] is None
    assert state["profile"]["audio"]["id"] == str(recording.audio_id)
    assert get_status(new_member_client) == "active"


def test_confirmation_keeps_moved_and_added_keywords_in_order(new_member_client, recording):
    response = confirm_audio(
        new_member_client,
        recording.audio,
        selfKeywords=["kind", "travel", "kind"],
        idealKeywords=["free:분재", "travel"],
    )

    profile = response.json()["profile"]
    assert list_ids(profile["selfKeywords"]) == ["kind", "travel"]
    assert list_ids(profile["idealKeywords"]) == ["free:분재", "travel"]


ELEVEN_IDS = [keyword.id for keyword in list_vocabulary()[:11]]


@pytest.mark.parametrize(
    ("keywords", "expected_code"),
    [
        ({"selfKeywords": [], "idealKeywords": ["kind"]}, "self_keyword_required"),
        ({"selfKeywords": ELEVEN_IDS[:6], "idealKeywords": ELEVEN_IDS[6:]}, "too_many_keywords"),
        ({"selfKeywords": ["skydiving"]}, "unknown_keyword"),
        ({"selfKeywords": ["free:아무말"]}, "unknown_keyword"),
    ],
)
def test_invalid_keywords_are_refused(new_member_client, recording, keywords, expected_code):
    response = confirm_audio(new_member_client, recording.audio, **keywords)

    assert get_error(response) == (400, expected_code)


@pytest.mark.parametrize("state", [RecordingState.ANALYZING, RecordingState.FAILED])
def test_unanalyzed_recording_cannot_be_confirmed(member, client, state):
    recording = VoiceRecordingFactory(user=member, state=state, failure_count=1)

    assert get_error(confirm_audio(client, recording.audio)) == (409, "recording_not_ready")


def test_review_of_a_replaced_recording_cannot_be_confirmed(
    new_member, new_member_client, recording
):
    response = confirm_audio(new_member_client, AudioFactory(owner=new_member))

    assert get_error(response) == (409, "recording_changed")


def test_repeated_confirmation_succeeds(new_member_client, recording):
    first = confirm_audio(new_member_client, recording.audio)

    second = confirm_audio(new_member_client, recording.audio)

    assert second.status_code == 200
    assert second.json()["profile"]["selfKeywords"] == first.json()["profile"]["selfKeywords"]


def test_suspended_member_cannot_become_active(new_member, new_member_client, recording):
    new_member.status = UserStatus.SUSPENDED
    new_member.save()

    assert confirm_audio(new_member_client, recording.audio).status_code == 403


def test_confirming_a_rerecording_deletes_the_former_audio(member, client, commit):
    former_audio_id = VoiceProfileFactory(user=member).audio_id
    recording = VoiceRecordingFactory(user=member)

    with commit():
        confirm_audio(client, recording.audio)

    assert not Media.objects.filter(id=former_audio_id).exists()
    assert VoiceProfile.objects.get(user=member).audio_id == recording.audio_id


def test_deleting_voice_data_removes_both_recordings(member, commit):
    VoiceProfileFactory(user=member)
    VoiceRecordingFactory(user=member)

    with commit():
        delete_voice_data(user=member)

    assert not VoiceProfile.objects.exists()
    assert not VoiceRecording.objects.exists()
    assert not Media.objects.filter(kind=MediaKind.AUDIO).exists()
