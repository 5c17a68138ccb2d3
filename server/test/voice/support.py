"""Requests that the voice tests share."""

from io import BytesIO

from dev.audio_files import encode_samples
from doran.uploads.services import create_audio
from test.voice.audio import load_speech


def store_audio(owner, samples=None, **encoding):
    """Stores `samples`, by default a spoken introduction, as an upload of `owner`."""
    content = encode_samples(load_speech() if samples is None else samples, **encoding)
    return create_audio(owner=owner, file=BytesIO(content))


def submit_audio(client, audio, language="ko"):
    return client.post("/me/voice/recording", {"audioId": audio.id, "language": language})


def confirm_audio(client, audio, **keywords):
    body = {"audioId": audio.id, "selfKeywords": ["hiking"], "idealKeywords": [], **keywords}
    return client.post("/me/voice/recording/confirm", body)


def get_recording(client):
    return client.get("/me/voice").json()["recording"]


def get_status(client):
    return client.get("/me").json()["status"]


def list_ids(keywords):
    return [keyword["id"] for keyword in keywords]


def list_extracted_pairs(recording):
    return {(item["side"], item["keyword"]["id"]) for item in recording["keywords"]}
