from typing import cast

from rest_framework.views import APIView

from doran.accounts.models import Session, User


class ApiView(APIView):
    """A view for signed-in members; active ones only, unless `permission_classes` differs."""

    @property
    def session(self) -> Session:
        return cast(Session, self.request.auth)

    @property
    def viewer(self) -> User:
        return self.session.user
