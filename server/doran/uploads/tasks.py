from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from doran.uploads.selectors import select_unattached_media
from doran.uploads.services import delete_media_if_unattached

UNATTACHED_MEDIA_LIFETIME = timedelta(days=1)


@shared_task
def delete_unattached_media() -> None:
    cutoff = timezone.now() - UNATTACHED_MEDIA_LIFETIME
    expired_media = select_unattached_media().filter(created_at__lt=cutoff)
    delete_media_if_unattached(expired_media.values_list("id", flat=True))
