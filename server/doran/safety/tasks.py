from uuid import UUID

from celery import shared_task

from doran.accounts.models import AgeRejection, User
from doran.safety import kakao, mail
from doran.safety.models import AccountDeletion, PendingMail
from doran.safety.services import deletion, purge, reports


@shared_task
def delete_under_age_accounts() -> None:
    """Deletes the accounts whose birth year from Kakao turned out to fail the age check."""
    rejections = AgeRejection.objects.filter(is_rejected=True)
    for user in User.objects.filter(kakao_id__in=rejections.values("kakao_id")):
        deletion.delete_account(user=user)


@shared_task
def unlink_kakao_account(user_id: str) -> None:
    kakao.complete_unlink(user_id=user_id)


@shared_task
def retry_kakao_unlinks() -> None:
    """Reads the pending unlinks from the database, so they survive a lost queue."""
    pending_deletions = AccountDeletion.objects.exclude(linked_kakao_id="")
    for user_id in pending_deletions.values_list("user_id", flat=True):
        unlink_kakao_account.delay(str(user_id))


@shared_task
def purge_expired_data() -> None:
    """Queues one task an account, so that a failure holds up no other purge."""
    for user_id in purge.list_purgeable_user_ids():
        purge_account.delay(str(user_id))
    # Sign-in queues this task too, but the broker can lose it.
    delete_under_age_accounts.delay()
    purge.delete_abandoned_chats()
    reports.delete_expired_reports()


@shared_task
def purge_account(user_id: str) -> None:
    purge.purge_account(user_id=UUID(user_id))


@shared_task
def send_pending_mails() -> None:
    for mail_id in PendingMail.objects.order_by("id").values_list("id", flat=True):
        mail.send_pending_mail(mail_id=mail_id)
