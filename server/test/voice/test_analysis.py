import pytest

from doran.voice.models import VoiceRecording
from doran.voice.tasks import analyze_recording
from test.factories.uploads import AudioFactory
from test.voice.audio import make_melody, make_noise, make_silence
from test.voice.support import (
    confirm_audio,
    get_recording,
    get_status,
    list_extracted_pairs,
    store_audio,
    submit_audio,
)

KOREAN_INTRODUCTION = "주말마다 산에 다녀요. 골프는 이제 못 쳐요. 다정한 분이면 좋겠어요."


@pytest.fixture
def analyze_samples(new_member, new_member_client, transcriber, commit):
    """Submits samples, runs the task and returns the recording as the API shows it."""

    def submit_and_analyze(samples=None, *, text=""):
        transcriber.texts = [text]
        with commit():
            submit_audio(new_member_client, store_audio(new_member, samples))
        return get_recording(new_member_client)

    return submit_and_analyze


@pytest.fixture
def queued_recording_id(new_member, new_member_client, transcriber):
    """A submitted recording whose task has not run."""
    transcriber.texts = [KOREAN_INTRODUCTION]
    submit_audio(new_member_client, store_audio(new_member))
    return str(VoiceRecording.objects.get().id)


def test_korean_introduction_yields_self_and_ideal_keywords(analyze_samples):
    recording = analyze_samples(text=KOREAN_INTRODUCTION)

    assert recording["state"] == "ready"
    assert list_extracted_pairs(recording) == {("self", "hiking"), ("ideal", "kind")}


def test_spans_refer_to_the_transcript_with_repaired_spacing(analyze_samples):
    recording = analyze_samples(text="저 는트 로트 를 좋아 해요.")

    (keyword,) = recording["keywords"]
    assert recording["transcript"] == "저는 트로트를 좋아해요."
    assert recording["transcript"][keyword["start"] : keyword["end"]] == "트로트"


def test_recognizer_receives_the_submitted_language(analyze_samples, transcriber):
    analyze_samples(text=KOREAN_INTRODUCTION)

    assert set(transcriber.languages) == {"ko"}


@pytest.mark.parametrize("make_samples", [make_silence, make_noise, make_melody])
def test_audio_without_speech_fails_without_keywords(analyze_samples, make_samples):
    recording = analyze_samples(make_samples(), text=KOREAN_INTRODUCTION)

    assert (recording["state"], recording["failureReason"]) == ("failed", "no_speech")
    assert recording["keywords"] == []


def test_speech_without_keywords_is_not_understood(analyze_samples):
    recording = analyze_samples(text="아 아 하나 둘 셋.")

    assert (recording["state"], recording["failureReason"]) == ("failed", "not_understood")


def test_failure_returns_a_new_member_to_onboarding(analyze_samples, new_member_client):
    analyze_samples()

    assert get_status(new_member_client) == "onboarding"


def test_second_failure_of_speech_allows_picked_keywords(analyze_samples, new_member_client):
    assert [analyze_samples()["canPickKeywords"] for _ in range(2)] == [False, True]
    assert confirm_audio(new_member_client, VoiceRecording.objects.get().audio).status_code == 200


def test_silence_does_not_count_toward_picked_keywords(analyze_samples):
    analyze_samples(make_silence())

    assert not analyze_samples()["canPickKeywords"]


def test_silence_cannot_be_kept_after_two_failures(analyze_samples):
    analyze_samples()
    analyze_samples()

    assert not analyze_samples(make_silence())["canPickKeywords"]


def test_recognizer_error_ends_the_analysis(analyze_samples, transcriber):
    def raise_error():
        raise RuntimeError("out of memory")

    transcriber.on_segment = raise_error

    assert analyze_samples()["failureReason"] == "unavailable"


def test_stage_is_visible_while_the_recognizer_runs(
    analyze_samples, new_member_client, transcriber
):
    observed = []
    transcriber.on_segment = lambda: observed.append(get_recording(new_member_client))

    analyze_samples()

    assert (observed[0]["state"], observed[0]["stage"]) == ("analyzing", "transcribing")


def test_duplicate_task_does_not_run_the_recognizer(queued_recording_id, transcriber):
    analyze_recording(queued_recording_id)
    transcriber.reset()

    analyze_recording(queued_recording_id)

    assert transcriber.languages == []
    assert VoiceRecording.objects.get().state == "ready"


def test_slow_analysis_does_not_overwrite_a_newer_recording(
    queued_recording_id, new_member, new_member_client, transcriber
):
    newer_audio = AudioFactory(owner=new_member)
    transcriber.on_segment = lambda: submit_audio(new_member_client, newer_audio)

    analyze_recording(queued_recording_id)

    recording = get_recording(new_member_client)
    assert recording["audio"]["id"] == str(newer_audio.id)
    assert (recording["state"], recording["keywords"]) == ("uploaded", [])
