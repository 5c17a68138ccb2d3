"""Likes and matches. 은하수 has some of each, and still has most members to meet."""

from dev.seed.members import get_member
from doran.matching.services import create_like

MUTUAL_LIKES = [("은하수", "솔바람"), ("은하수", "봄날"), ("청산", "수선화")]
UNANSWERED_LIKES = [
    ("느티나무", "은하수"),
    ("한결", "은하수"),
    ("들꽃지기", "은하수"),
    ("은하수", "사진한장"),
    ("은하수", "초록마당"),
    ("코스모스", "솔바람"),
    ("솔바람", "목련"),
]


def seed_likes() -> None:
    replies = [(recipient, sender) for sender, recipient in MUTUAL_LIKES]
    for sender, recipient in MUTUAL_LIKES + replies + UNANSWERED_LIKES:
        create_like(sender=get_member(sender), recipient_id=get_member(recipient).id)
