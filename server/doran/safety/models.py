from uuid import UUID

from django.db import models
from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from doran.accounts.models import Moderator, User
from doran.core.models import Entity
from doran.uploads.models import Media


class ReportContext(models.TextChoices):
    PROFILE = "profile", _("Profile")
    CHAT = "chat", _("Chat message")
    POST = "post", _("Post")
    COMMENT = "comment", _("Comment")
    PHOTO = "photo", _("Album photo")
    CLUB = "club", _("Club")


class ReportReason(models.TextChoices):
    MONEY_REQUEST = "money_request", _("Asking for money or investment")
    HARASSMENT = "harassment", _("Abuse or harassment")
    SEXUAL_CONTENT = "sexual_content", _("Sexual content")
    FAKE_PROFILE = "fake_profile", _("False identity or age")
    SPAM = "spam", _("Advertising or spam")
    OTHER = "other", _("Other breach of the terms")


class ReportState(models.TextChoices):
    OPEN = "open", _("Open")
    ACTIONED = "actioned", _("Actioned")
    DISMISSED = "dismissed", _("Dismissed")


class Report(Entity):
    reporter = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    # Null for the content of a deleted member.
    target_user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="reports")
    context = models.TextField(choices=ReportContext)
    # By context: the id of a user, message, post, comment, album photo or club.
    target_ref = models.UUIDField(db_index=True)
    reason = models.TextField(choices=ReportReason)
    note = models.TextField(blank=True)
    state = models.TextField(choices=ReportState, default=ReportState.OPEN)
    decided_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["reporter", "context", "target_ref"],
                condition=Q(state=ReportState.OPEN),
                name="report_open_unique",
            )
        ]

    @property
    def target_key(self) -> tuple[str, UUID]:
        """Identifies the content. Clients generate ids, so `target_ref` alone is not unique."""
        return self.context, self.target_ref


class Evidence(models.Model):
    """A copy of the reported content, or of content around it, as it was when reported."""

    report = models.ForeignKey(Report, models.CASCADE, related_name="evidence")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    is_reported = models.BooleanField(default=False)
    # A profile's nickname or a club's name.
    title = models.TextField(blank=True)
    body = models.TextField(blank=True)
    written_at = models.DateTimeField()

    class Meta:
        ordering = ["id"]
        verbose_name_plural = "evidence"


class EvidenceMedia(models.Model):
    """Keeps a photo or recording from being released with the content that held it."""

    evidence = models.ForeignKey(Evidence, models.CASCADE, related_name="attachments")
    media = models.ForeignKey(Media, models.RESTRICT, related_name="+")

    class Meta:
        ordering = ["id"]
        verbose_name_plural = "evidence media"


class PendingMail(models.Model):
    """A mail about an auto-hide that has not reached the mail server yet."""

    report = models.ForeignKey(Report, models.CASCADE, related_name="+")
    moderator = models.ForeignKey(Moderator, models.CASCADE, related_name="+")


class AuditAction(models.TextChoices):
    DISMISS = "dismiss", _("Dismissed reports")
    REMOVE_CONTENT = "remove_content", _("Removed content")
    SUSPEND = "suspend", _("Suspended the member")
    REINSTATE = "reinstate", _("Reinstated the member")
    DELETE_ACCOUNT = "delete_account", _("Deleted the account on request")
    CLEAR_AGE_REJECTION = "clear_age_rejection", _("Cleared an age rejection")


class AuditRecord(models.Model):
    """One action of a moderator. The console can neither change nor delete it."""

    created_at = models.DateTimeField(default=timezone.now)
    moderator = models.ForeignKey(Moderator, models.PROTECT)
    action = models.TextField(choices=AuditAction)
    member = models.ForeignKey(User, models.SET_NULL, null=True, related_name="audit_records")
    report_count = models.PositiveIntegerField(default=0)
    # Erased when `member` is purged, since it may describe them.
    note = models.TextField(blank=True)

    class Meta:
        ordering = ["-id"]


class AccountDeletion(models.Model):
    """What a deleted account still needs until the purge deletes its `User` row."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="deletion")
    # Lets a moderator suspend or reinstate a member who has already left.
    kakao_id_hash = models.TextField()
    # The Kakao id, until Kakao confirms the unlink.
    linked_kakao_id = models.TextField(blank=True)
