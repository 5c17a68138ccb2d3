from django.utils import timezone

from dev.moderator import LOGIN, compute_current_code
from doran.accounts.kakao import KakaoIdentity
from doran.accounts.models import User
from doran.accounts.services import sign_in
from doran.safety.models import AuditRecord
from doran.uploads.services import create_audio, create_photo
from test.factories.albums import AlbumPhotoFactory
from test.factories.boards import CommentFactory, PostFactory
from test.factories.chat import MessageFactory
from test.factories.safety import get_context
from test.factories.uploads import create_image_file, create_wav_file

CONTEXTS = ["profile", "chat", "post", "comment", "photo", "club"]


def create_target(context, club, text="광고입니다"):
    """Returns content of `context` by the host of `club` that shows `text`."""
    if context == "profile":
        club.host.nickname = text
        club.host.save()
        return club.host
    if context == "club":
        club.description = text
        club.save()
        return club
    return {
        "chat": lambda: MessageFactory(channel=club.chat_channel, sender=club.host, body=text),
        "post": lambda: PostFactory(club=club, body=text),
        "comment": lambda: CommentFactory(post__club=club, body=text),
        "photo": lambda: AlbumPhotoFactory(club=club, caption=text),
    }[context]()


def post_report(client, target, **fields):
    body = {"context": get_context(target), "targetRef": target.id, "reason": "spam"}
    return client.post("/reports", body | fields)


def upload_photo(owner):
    return create_photo(owner=owner, file=create_image_file())


def upload_audio(owner):
    return create_audio(owner=owner, file=create_wav_file(duration_seconds=1))


def reload_row(row):
    return type(row).objects.get(pk=row.pk)


def sign_in_again(user):
    """Signs in with the Kakao id that `user` had when it was loaded, and returns the account."""
    sign_in(identity=KakaoIdentity(kakao_id=user.kakao_id, birth_year=1962))
    return User.objects.get(kakao_id=user.kakao_id)


def log_in(browser, moderator, **overrides):
    fields = {**LOGIN, "code": compute_current_code(moderator), **overrides}
    return browser.post("/console/login/", fields)


def submit_action(console, path, **fields):
    """Posts an action's form and returns the page that it leads to."""
    form = {"until": timezone.now().isoformat(), **fields}
    return console.post(f"/console/{path}/", form, follow=True)


def suspend_member(console, user, **fields):
    return submit_action(console, f"members/{user.id}/suspend", reason="money_request", **fields)


def is_logged_in(browser):
    return browser.get("/console/").status_code == 200


def list_audit_actions():
    return list(AuditRecord.objects.order_by("id").values_list("action", flat=True))
