"""Kakao's unlink call, and the credential of its unlink webhook."""

import logging
from uuid import UUID

import requests
from django.conf import settings

from doran.accounts.kakao import get_adapter_class
from doran.accounts.models import User
from doran.safety.models import AccountDeletion

REQUEST_TIMEOUT_SECONDS = 5
NOT_LINKED_ERROR_CODE = -101

logger = logging.getLogger(__name__)


def build_admin_authorization() -> str:
    return f"KakaoAK {settings.KAKAO_ADMIN_KEY}"


def complete_unlink(*, user_id: UUID | str) -> None:
    """Makes one attempt. After a failure the id stays stored, for the periodic retry."""
    deletions = AccountDeletion.objects.filter(user_id=user_id).exclude(linked_kakao_id="")
    for kakao_id in deletions.values_list("linked_kakao_id", flat=True):
        try:
            # A member who has joined again needs the link.
            if not User.objects.filter(kakao_id=kakao_id).exists():
                request_unlink(kakao_id)
        except requests.RequestException as error:
            logger.warning("Kakao unlink failed for user_id=%s: %s", user_id, error)
        else:
            deletions.update(linked_kakao_id="")


def request_unlink(kakao_id: str) -> None:
    response = requests.post(
        get_adapter_class().unlink_url,
        headers={"Authorization": build_admin_authorization()},
        data={"target_id_type": "user_id", "target_id": kakao_id},
        timeout=REQUEST_TIMEOUT_SECONDS,
    )
    if response.status_code != 400 or response.json().get("code") != NOT_LINKED_ERROR_CODE:
        response.raise_for_status()
