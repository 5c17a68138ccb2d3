from unittest.mock import Mock

import pytest

from doran.accounts.models import ConsentKind
from doran.uploads.models import Media
from doran.voice import tasks
from doran.voice.models import FailureReason, RecordingState, VoiceRecording
from test.factories.uploads import AudioFactory, PhotoFactory
from test.factories.voice import VoiceProfileFactory, VoiceRecordingFactory
from test.support import create_client, get_error, run_concurrently
from test.voice.support import get_recording, get_status, list_ids, submit_audio


def test_new_member_has_neither_profile_nor_recording(new_member_client):
    assert new_member_client.get("/me/voice").json() == {"profile": None, "recording": None}


def test_submission_makes_a_new_member_analyzing(new_member, new_member_client):
    response = submit_audio(new_member_client, AudioFactory(owner=new_member))

    assert response.status_code == 202
    assert response.json()["recording"]["state"] == "uploaded"
    assert get_status(new_member_client) == "analyzing"


@pytest.mark.parametrize("duration_seconds", [14.5, 15, 121.5])
def test_duration_within_the_tolerance_is_accepted(new_member, new_member_client, duration_seconds):
    audio = AudioFactory(owner=new_member, duration_seconds=duration_seconds)

    assert submit_audio(new_member_client, audio).status_code == 202


@pytest.mark.parametrize("duration_seconds", [0.1, 10, 14])
def test_short_audio_is_refused(new_member, new_member_client, duration_seconds):
    audio = AudioFactory(owner=new_member, duration_seconds=duration_seconds)

    assert get_error(submit_audio(new_member_client, audio)) == (400, "audio_too_short")


def test_audio_of_another_member_is_refused(new_member_client):
    assert get_error(submit_audio(new_member_client, AudioFactory())) == (400, "media_not_found")


def test_photo_is_refused(new_member, new_member_client):
    response = submit_audio(new_member_client, PhotoFactory(owner=new_member))

    assert get_error(response) == (400, "media_not_found")


def test_submission_requires_the_voice_consent(new_member, new_member_client):
    new_member.consents.filter(kind=ConsentKind.VOICE).delete()

    response = submit_audio(new_member_client, AudioFactory(owner=new_member))

    assert get_error(response) == (403, "consent_required")


def test_submission_requires_basic_info(new_member, new_member_client):
    new_member.nickname = ""
    new_member.save()

    response = submit_audio(new_member_client, AudioFactory(owner=new_member))

    assert get_error(response) == (409, "basic_info_required")


def test_repeated_submission_keeps_the_result(member, client):
    recording = VoiceRecordingFactory(user=member)

    assert submit_audio(client, recording.audio).json()["recording"]["state"] == "ready"


def test_repeated_submission_retries_an_analysis_that_could_not_run(member, client):
    recording = VoiceRecordingFactory(
        user=member, state=RecordingState.FAILED, failure_reason=FailureReason.UNAVAILABLE
    )

    assert submit_audio(client, recording.audio).json()["recording"]["state"] == "uploaded"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_submissions_leave_one_recording(member, monkeypatch):
    monkeypatch.setattr(tasks.analyze_recording, "apply_async", Mock())
    requests = [(create_client(member), AudioFactory(owner=member)) for _ in range(2)]

    responses = run_concurrently([lambda pair=pair: submit_audio(*pair) for pair in requests])

    assert [response.status_code for response in responses] == [202, 202]
    assert VoiceRecording.objects.count() == 1


def test_submission_succeeds_while_the_queue_is_down(member, client, commit, monkeypatch):
    monkeypatch.setattr(tasks.analyze_recording, "apply_async", Mock(side_effect=ConnectionError))

    with commit():
        submit_audio(client, AudioFactory(owner=member))

    assert get_recording(client)["state"] == "uploaded"


def test_rerecording_leaves_the_profile_live(member, client):
    VoiceProfileFactory(user=member, self_keywords=["fishing"])

    state = submit_audio(client, AudioFactory(owner=member)).json()

    assert list_ids(state["profile"]["selfKeywords"]) == ["fishing"]
    assert get_status(client) == "active"


def test_new_submission_deletes_the_replaced_audio(member, client, commit, monkeypatch):
    monkeypatch.setattr(tasks.analyze_recording, "apply_async", Mock())
    replaced = VoiceRecordingFactory(user=member)

    with commit():
        submit_audio(client, AudioFactory(owner=member))

    assert not Media.objects.filter(id=replaced.audio_id).exists()


def test_discarding_a_recording_keeps_the_profile(member, client):
    profile = VoiceProfileFactory(user=member)
    VoiceRecordingFactory(user=member)

    state = client.delete("/me/voice/recording").json()

    assert state["recording"] is None
    assert state["profile"]["audio"]["id"] == str(profile.audio_id)


def test_discarding_the_first_recording_returns_to_onboarding(new_member, new_member_client):
    submit_audio(new_member_client, AudioFactory(owner=new_member))

    new_member_client.delete("/me/voice/recording")

    assert get_status(new_member_client) == "onboarding"
