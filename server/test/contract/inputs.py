"""Valid bodies and queries that depend on the world or the caller."""

from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

from django.core import signing
from django.utils import timezone

from doran.accounts.login_relay import create_relay_state
from doran.accounts.services import SIGNUP_TOKEN_SALT
from doran.uploads.services import save_media_file
from doran.uploads.signed_urls import build_media_url
from doran.uploads.variants import PHOTO_VARIANT
from test.contract.world import Caller
from test.factories.uploads import AudioFactory, PhotoFactory, create_image_file

AUTHORIZATION = {"redirect_uri": "doran://auth", "state": "state", "code_challenge": "c" * 43}
KEYWORDS = {"selfKeywords": ["hiking"], "idealKeywords": ["kind"]}
POSITION = {"lat": 37.61, "lng": 126.93}
CLUB = {
    "name": "북한산 산우회",
    "category": "hiking",
    "neighborhoodCode": "1138052000",
    "description": "함께 걸어요.",
    "memberLimit": 20,
}


def get_user(world, caller):
    """An anonymous caller offers the host's objects."""
    return world.users.get(caller, world.users[Caller.HOST])


def refer_to(**id_keys):
    """Returns a builder of a body whose fields are values of `World.ids`."""
    return lambda world, caller: {name: world.ids[key] for name, key in id_keys.items()}


def build_report(context, id_key):
    fields = {"context": context, "reason": "spam", "note": "광고예요."}
    return lambda world, caller: {**fields, "targetRef": world.ids[id_key]}


def build_callback(world, caller):
    return {"state": create_relay_state(**AUTHORIZATION), "code": "code"}


def build_signup(world, caller):
    return {"signupToken": signing.dumps("4242", salt=SIGNUP_TOKEN_SALT), "birthYear": 1960}


def build_refresh(world, caller):
    return {"refreshToken": world.tokens[caller].refresh_token if caller in world.tokens else "x"}


def build_profile(world, caller):
    return {
        "nickname": "은하수",
        "photoId": create_photo_id(world, caller),
        "neighborhoodCode": CLUB["neighborhoodCode"],
        **POSITION,
    }


def build_upload(world, caller):
    return {"kind": "photo", "file": create_image_file()}


def build_signature(world, caller):
    photo = world.users[Caller.HOST].photo
    save_media_file(photo, PHOTO_VARIANT, b"photo")
    return dict(parse_qsl(urlsplit(build_media_url(photo.id, PHOTO_VARIANT)).query))


def build_recording(world, caller):
    return {"audioId": str(AudioFactory(owner=get_user(world, caller)).id), "language": "ko"}


def build_confirmation(world, caller):
    return {**KEYWORDS, "audioId": world.ids.get(f"{caller}_audio_id", str(uuid4()))}


def build_club(world, caller):
    return {**CLUB, "id": str(uuid4()), "coverId": create_photo_id(world, caller)}


def build_post(world, caller):
    photo_ids = [create_photo_id(world, caller)]
    return {"id": str(uuid4()), "body": "반가워요", "photoIds": photo_ids, "addToAlbum": True}


def build_comment(world, caller):
    return {"id": str(uuid4()), "body": "반가워요", "parentId": world.ids["commentId"]}


def build_album_photo(world, caller):
    return {"mediaId": create_photo_id(world, caller)}


def build_meetup(kind):
    return lambda world, caller: {
        "id": str(uuid4()),
        "kind": kind,
        "title": "둘레길 걷기",
        "startsAt": (timezone.now() + timedelta(days=2)).isoformat(),
        "placeName": "불광역",
        "costKrw": 0,
        "capacity": 10,
        **POSITION,
    }


def create_photo_id(world, caller):
    return str(PhotoFactory(owner=get_user(world, caller)).id)
