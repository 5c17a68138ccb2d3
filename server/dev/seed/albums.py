"""Three months of photos in every club's album."""

import random
from datetime import datetime, timedelta

from django.utils import timezone

from dev.seed.files import create_illustration_media
from doran.accounts.models import User
from doran.albums.models import AlbumPhoto
from doran.clubs.models import Club

CAPTIONS_BY_ILLUSTRATION = {
    "autumn-maple-bridge": "단풍이 한창일 때 찍어 둔 사진이에요.",
    "bamboo-grove": "대숲 바람 소리가 아직도 들리는 것 같아요.",
    "camping-under-stars": "별이 쏟아지던 밤",
    "canola-field-by-the-sea": "",
    "cherry-blossom-road": "올봄에도 이 길 같이 걸어요.",
    "coffee-on-a-table": "모임 끝나고 차 한잔",
    "cosmos-field": "",
    "ginkgo-avenue": "노란 융단을 깔아 놓은 듯했지요.",
    "green-tea-terraces": "",
    "hanok-roofs-at-dusk": "해 질 무렵 한옥마을",
    "lanterns-at-night": "",
    "lighthouse-at-sunset": "노을 기다린 보람이 있었어요.",
    "lotus-pond-pavilion": "",
    "persimmon-branch": "까치밥 몇 개는 남겨 두었습니다.",
    "picnic-with-gimbap": "새벽부터 말아 오신 김밥, 잘 먹었습니다.",
    "ridge-at-sunrise": "",
    "snowy-pines": "첫눈 온 날",
    "vegetable-garden": "",
}
ALBUM_AGE = timedelta(days=80)


def seed_albums() -> None:
    generator = random.Random(0)
    for club in Club.objects.order_by("name"):
        users = list_club_users(club)
        photo_count = min(len(users) + 3, len(CAPTIONS_BY_ILLUSTRATION))
        names = generator.sample(list(CAPTIONS_BY_ILLUSTRATION), k=photo_count)
        for index, name in enumerate(names, start=1):
            created_at = timezone.now() - ALBUM_AGE * index / len(names)
            add_illustration(club, generator.choice(users), name=name, created_at=created_at)


def list_club_users(club: Club) -> list[User]:
    return [row.user for row in club.memberships.select_related("user").order_by("joined_at")]


def add_illustration(club: Club, uploader: User, *, name: str, created_at: datetime) -> AlbumPhoto:
    return AlbumPhoto.objects.create(
        club=club,
        uploader=uploader,
        media=create_illustration_media(uploader, name),
        caption=CAPTIONS_BY_ILLUSTRATION[name],
        created_at=created_at,
    )
