from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from doran.accounts.models import Session, UserStatus
from doran.accounts.sessions import AccountSuspendedError
from doran.core.errors import ForbiddenError

if TYPE_CHECKING:
    # rest_framework.views imports this module while it loads.
    from rest_framework.views import APIView


class IsUnsuspendedMember(BasePermission):
    """Admits a signed-in member who is not suspended, during onboarding too."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not isinstance(request.auth, Session):
            return False
        if request.auth.user.status == UserStatus.SUSPENDED:
            raise AccountSuspendedError(request.auth.user.suspension_reason)
        return True


class IsActiveMember(IsUnsuspendedMember):
    """The default: admits a member who has confirmed a voice profile."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not super().has_permission(request, view):
            return False
        if request.auth.user.status != UserStatus.ACTIVE:
            raise ForbiddenError("profile_not_active", "The voice profile is not confirmed")
        return True
