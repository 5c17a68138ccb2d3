from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from doran.accounts.models import Session


@shared_task
def delete_expired_sessions() -> None:
    Session.objects.filter(refreshed_at__lt=timezone.now() - RefreshToken.lifetime).delete()
