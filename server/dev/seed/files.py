"""The seed's YAML files, and uploads made from dev/assets."""

from functools import cache
from pathlib import Path
from typing import Any

import yaml

from doran.accounts.models import User
from doran.uploads.models import Media
from doran.uploads.photos import EncodedPhoto, encode_photo
from doran.uploads.services import create_audio, store_photo

SEED_DIRECTORY = Path(__file__).parent
ASSET_DIRECTORY = SEED_DIRECTORY.parent / "assets"


def load_seed_data(name: str) -> Any:
    return yaml.safe_load((SEED_DIRECTORY / f"{name}.yaml").read_text(encoding="utf-8"))


@cache
def encode_asset_photo(directory_name: str, name: str) -> EncodedPhoto:
    with (ASSET_DIRECTORY / directory_name / f"{name}.jpg").open("rb") as file:
        return encode_photo(file)


def create_illustration_media(owner: User, name: str) -> Media:
    return store_photo(owner=owner, photo=encode_asset_photo("illustrations", name))


def create_portrait_media(owner: User, name: str) -> Media:
    return store_photo(owner=owner, photo=encode_asset_photo("portraits", name))


def create_voice_media(owner: User, name: str) -> Media:
    with (ASSET_DIRECTORY / "voices" / f"{name}.ogg").open("rb") as file:
        return create_audio(owner=owner, file=file)
