from doran.accounts.models import Session, User
from doran.notifications.events import close_sockets


def end_sessions(user: User) -> None:
    Session.objects.filter(user=user).delete()
    close_sockets(user_id=user.id)
