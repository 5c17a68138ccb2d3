"""Media rows without files, and the bytes of small files to upload."""

import wave
from io import BytesIO

import factory
import numpy as np
from factory.django import DjangoModelFactory
from PIL import Image

from doran.uploads.models import Media, MediaKind
from test.factories.accounts import UserFactory


class PhotoFactory(DjangoModelFactory):
    class Meta:
        model = Media

    owner = factory.SubFactory(UserFactory)
    kind = MediaKind.PHOTO
    width = 1600
    height = 1200
    blurhash = "LEHV6nWB2yk8pyo0adR*.7kCMdnj"


class AudioFactory(DjangoModelFactory):
    class Meta:
        model = Media

    owner = factory.SubFactory(UserFactory)
    kind = MediaKind.AUDIO
    duration_seconds = 20
    peaks = factory.LazyFunction(lambda: [20, 100, 60])


def create_image_file(image=None, *, format="JPEG", **save_options):
    file = BytesIO()
    (image or Image.new("RGB", (64, 48), "teal")).save(file, format=format, **save_options)
    file.seek(0)
    return file


def create_wav_file(*, duration_seconds=2.0, sample_rate=16_000, amplitude=0.3):
    """Returns a mono 440 Hz tone."""
    times = np.arange(round(duration_seconds * sample_rate)) / sample_rate
    samples = amplitude * np.sin(2 * np.pi * 440 * times)
    file = BytesIO()
    with wave.open(file, "wb") as writer:
        writer.setparams((1, 2, sample_rate, 0, "NONE", ""))
        writer.writeframes((samples * 32767).astype("<i2").tobytes())
    file.seek(0)
    return file
