from dataclasses import dataclass

from doran.accounts.models import User
from doran.voice.models import VoiceProfile, VoiceRecording


@dataclass(frozen=True)
class VoiceState:
    profile: VoiceProfile | None
    recording: VoiceRecording | None


def get_voice_state(user: User) -> VoiceState:
    """Returns `user`'s live profile and unconfirmed recording. Either may be absent."""
    return VoiceState(
        profile=VoiceProfile.objects.select_related("audio").filter(user=user).first(),
        recording=VoiceRecording.objects.select_related("audio").filter(user=user).first(),
    )
