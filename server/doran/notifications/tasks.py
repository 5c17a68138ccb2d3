from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from doran.notifications.models import Notice

NOTICE_RETENTION = timedelta(days=30)


@shared_task
def delete_expired_notices() -> None:
    Notice.objects.filter(created_at__lt=timezone.now() - NOTICE_RETENTION).delete()
