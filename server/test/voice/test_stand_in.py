"""The whole pipeline with a real recognizer: the English stand-in of the development settings."""

import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from test.voice.audio import INTRODUCTION_PATH, load_speech
from test.voice.support import get_recording, list_extracted_pairs, store_audio, submit_audio

pytest.importorskip("moonshine_voice", reason="moonshine-voice is installed on Linux only")

EXPECTED_PAIRS = {
    *(("self", keyword_id) for keyword_id in ("hiking", "cooking", "guitar")),
    *(("ideal", keyword_id) for keyword_id in ("kind", "honest", "travel")),
}


@pytest.fixture(autouse=True)
def use_stand_in(settings):
    settings.TRANSCRIBER_CLASS = "dev.moonshine.MoonshineTranscriber"


@pytest.mark.parametrize(
    ("gain", "encoding"),
    [
        (1, {"container": "ipod", "codec": "aac", "rate": 44_100, "layout": "stereo"}),
        (1, {"container": "webm", "codec": "libopus", "rate": 48_000}),
        (1, {"rate": 8_000}),
        (0.02, {}),
    ],
    ids=["stereo m4a", "webm", "8 kHz wav", "quiet wav"],
)
def test_every_format_and_level_yields_the_same_keywords(member, client, commit, gain, encoding):
    with commit():
        submit_audio(client, store_audio(member, load_speech() * gain, **encoding), "en")

    assert list_extracted_pairs(get_recording(client)) == EXPECTED_PAIRS


def test_korean_is_refused_with_the_cause_in_the_log(member, client, commit, caplog):
    with commit():
        submit_audio(client, store_audio(member), "ko")

    assert get_recording(client)["failureReason"] == "not_understood"
    assert "recognizes only language='en'" in caplog.text


def test_transcribe_audio_prints_json_lines():
    output = StringIO()

    call_command("transcribe_audio", "--language=en", INTRODUCTION_PATH, stdout=output)

    result = json.loads(output.getvalue())
    assert result["audio_path"] == str(INTRODUCTION_PATH)
    assert result["duration_seconds"] == pytest.approx(16.2, abs=0.1)
    assert "hiking in the mountains" in result["transcript"]


def test_transcribe_audio_names_a_file_that_is_not_audio():
    with pytest.raises(CommandError, match=r"test_stand_in\.py: file has no readable audio"):
        call_command("transcribe_audio", "--language=en", __file__)


def test_describe_transcriber_names_the_stand_in():
    output = StringIO()

    call_command("describe_transcriber", stdout=output)

    assert output.getvalue().startswith("Speech recognizer: Moonshine tiny (English only")
