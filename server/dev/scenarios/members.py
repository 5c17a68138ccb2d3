from collections.abc import Sequence
from typing import Any

from dev.seed.files import create_portrait_media, create_voice_media
from dev.seed.members import create_recording
from doran.accounts.consents import record_consents
from doran.accounts.models import ConsentKind, Gender, User, UserStatus
from doran.accounts.sessions import start_session
from doran.core.neighborhoods import load_neighborhoods
from doran.voice.models import FailureReason, RecordingState, VoiceRecording
from doran.voice.services import save_voice_profile

PORTRAIT_COUNT = 12
CLIP_NAME = "introduction-ko"
FIRST_KAKAO_ID = 5001
NICKNAMES = ("은하수", "솔바람", "수선화", "푸른산", "봄날", "느티나무", "들국화", "새벽별")
INTRODUCTION = (
    "안녕하세요. 저는 주말마다 등산을 가고 요리하는 걸 좋아해요. 여행도 자주 다녀요. "
    "다정하고 유머 있는 분을 만나고 싶어요."
)
# The screen on which a member of each stage resumes, in order.
STAGES = (
    "consent",
    "basic_info",
    "voice_record",
    "analyzing",
    "failed",
    "keyword_review",
    "active",
)


def create_member(
    *,
    stage: str = "active",
    gender: str = Gender.FEMALE,
    nickname: str = "",
    neighborhood: str = "불광1동",
    self_keywords: Sequence[str] = ("hiking", "travel", "cooking"),
    ideal_keywords: Sequence[str] = ("kind", "humorous"),
    **user_fields: Any,
) -> dict[str, str]:
    """Creates a signed-in member. neighborhood is a name or code; user_fields are User fields."""
    if stage not in STAGES:
        raise ValueError(f"stage is {stage!r}; expected one of {STAGES}")
    stage_index = STAGES.index(stage)
    member_index = User.objects.count()
    defaults = {
        "kakao_id": str(FIRST_KAKAO_ID + member_index),
        "birth_year": 1962,
        "language": "en",
    }
    user = User.objects.create(**defaults | user_fields)

    if stage_index > STAGES.index("consent"):
        record_consents(user=user, kinds=[ConsentKind.TERMS, ConsentKind.PRIVACY])
    if stage_index > STAGES.index("basic_info"):
        user.nickname = nickname or choose_nickname(member_index)
        user.gender = gender
        set_neighborhood(user, neighborhood)
        add_portrait(user, member_index)
    if stage_index > STAGES.index("voice_record"):
        record_consents(user=user, kinds=[ConsentKind.VOICE])
        user.status = UserStatus.ACTIVE if stage == "active" else UserStatus.ANALYZING
    user.save()

    if stage == "active":
        save_voice_profile(
            user=user,
            audio=create_voice_media(user, CLIP_NAME),
            transcript=INTRODUCTION,
            self_keywords=list(self_keywords),
            ideal_keywords=list(ideal_keywords),
        )
    elif stage == "keyword_review":
        create_recording(user, INTRODUCTION, clip_name=CLIP_NAME)
    elif stage in ("analyzing", "failed"):
        create_unanalyzed_recording(user, has_failed=stage == "failed")

    tokens = start_session(user=user)
    return {
        "id": str(user.id),
        "kakaoId": str(user.kakao_id),
        "nickname": user.nickname,
        "neighborhoodCode": user.neighborhood_code,
        "accessToken": tokens.access_token,
        "refreshToken": tokens.refresh_token,
    }


def outdate_consents(*, user_id: str) -> None:
    """Gives the member's consents a version that precedes CONSENT_VERSION."""
    User.objects.get(id=user_id).consents.update(version="2000-01-01")


def choose_nickname(member_index: int) -> str:
    round_index, name_index = divmod(member_index, len(NICKNAMES))
    return f"{NICKNAMES[name_index]}{round_index or ''}"


def set_neighborhood(user: User, name_or_code: str) -> None:
    for row in load_neighborhoods().values():
        if name_or_code in (row.name, row.code):
            user.set_neighborhood(row)
            return
    raise ValueError(f"neighborhood {name_or_code!r} is not in data/neighborhoods.json")


def add_portrait(user: User, member_index: int) -> None:
    prefix = "woman" if user.gender == Gender.FEMALE else "man"
    user.photo = create_portrait_media(user, f"{prefix}-{member_index % PORTRAIT_COUNT + 1:02}")


def create_unanalyzed_recording(user: User, *, has_failed: bool) -> None:
    """No task is queued, so the recording keeps its state."""
    VoiceRecording.objects.create(
        user=user,
        audio=create_voice_media(user, CLIP_NAME),
        language=user.language,
        state=RecordingState.FAILED if has_failed else RecordingState.ANALYZING,
        failure_reason=FailureReason.NOT_UNDERSTOOD if has_failed else "",
    )
