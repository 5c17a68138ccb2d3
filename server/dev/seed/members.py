"""24 active members around 은평구, and one who waits at Keyword review."""

from typing import Any

from dev.seed.files import create_portrait_media, create_voice_media, load_seed_data
from doran.accounts.consents import record_consents
from doran.accounts.models import ConsentKind, Gender, Language, User, UserStatus
from doran.core.neighborhoods import load_neighborhoods
from doran.voice.analysis import extract_from_transcript
from doran.voice.models import AnalysisStage, RecordingState, VoiceRecording
from doran.voice.services import confirm_recording

DISTRICT = "은평구"


def seed_members() -> None:
    rows = load_seed_data("members")
    for index, row in enumerate(rows):
        user = create_member(row)
        if row.get("is_in_review"):
            create_recording(user, row["introduction"], clip_name="introduction-ko")
            continue
        voice_name = "woman" if user.gender == Gender.FEMALE else "man"
        clip_name = f"{voice_name}-{index // 2 % 2 + 1}"
        recording = create_recording(user, row["introduction"], clip_name=clip_name)
        confirm_recording(
            user=user,
            audio_id=recording.audio_id,
            self_keywords=list_keyword_ids(recording, "self"),
            ideal_keywords=list_keyword_ids(recording, "ideal"),
        )


def get_member(nickname: str) -> User:
    """Returns a seeded member, for the seed modules that follow this one."""
    return User.objects.get(nickname=nickname)


def create_member(row: dict[str, Any]) -> User:
    user = User.objects.create(
        kakao_id=row["kakao_id"],
        birth_year=row["birth_year"],
        nickname=row["nickname"],
        gender=row["gender"],
        status=UserStatus.ANALYZING,
    )
    record_consents(user=user, kinds=ConsentKind.values)
    user.set_neighborhood(
        next(
            neighborhood
            for neighborhood in load_neighborhoods().values()
            if (neighborhood.district, neighborhood.name) == (DISTRICT, row["neighborhood"])
        )
    )
    user.photo = create_portrait_media(user, row["portrait"])
    user.save()
    return user


def create_recording(user: User, introduction: str, *, clip_name: str) -> VoiceRecording:
    """Creates an analyzed recording. `introduction` replaces the recognizer's output."""
    transcript, keywords = extract_from_transcript(introduction, Language.KOREAN)
    return VoiceRecording.objects.create(
        user=user,
        audio=create_voice_media(user, clip_name),
        language=Language.KOREAN,
        state=RecordingState.READY,
        stage=AnalysisStage.EXTRACTING_KEYWORDS,
        has_speech=True,
        transcript=transcript,
        keywords=keywords,
    )


def list_keyword_ids(recording: VoiceRecording, side: str) -> list[str]:
    return [keyword["id"] for keyword in recording.keywords if keyword["side"] == side]
