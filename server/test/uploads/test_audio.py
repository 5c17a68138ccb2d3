from io import BytesIO

import av
import pytest

from doran.core.errors import InvalidInputError
from doran.uploads.audio import PEAK_COUNT, encode_audio
from test.factories.uploads import create_image_file, create_wav_file


def get_refusal_code(file):
    with pytest.raises(InvalidInputError) as error:
        encode_audio(file)
    return error.value.code


@pytest.mark.parametrize("sample_rate", [8_000, 44_100, 48_000])
def test_duration_is_measured_from_the_samples(sample_rate):
    audio = encode_audio(create_wav_file(duration_seconds=3, sample_rate=sample_rate))

    assert audio.duration_seconds == pytest.approx(3, abs=0.01)


def test_output_is_aac():
    with av.open(BytesIO(encode_audio(create_wav_file()).audio_bytes)) as container:
        assert container.streams.audio[0].codec_context.name == "aac"


def test_silence_has_a_flat_waveform():
    assert encode_audio(create_wav_file(amplitude=0)).peaks == [0] * PEAK_COUNT


def test_audio_past_the_limit_is_refused():
    file = create_wav_file(duration_seconds=130, sample_rate=8_000)

    assert get_refusal_code(file) == "audio_too_long"


def test_audio_without_samples_is_refused():
    assert get_refusal_code(create_wav_file(duration_seconds=0)) == "unsupported_audio"


def test_image_is_refused():
    assert get_refusal_code(create_image_file()) == "unsupported_audio"


def test_playlist_is_refused(tmp_path):
    (tmp_path / "other.wav").write_bytes(create_wav_file().read())
    playlist = f"ffconcat version 1.0\nfile '{tmp_path}/other.wav'\n"

    assert get_refusal_code(BytesIO(playlist.encode())) == "unsupported_audio"
