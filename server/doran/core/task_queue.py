from celery import signature
from django.db import transaction


def queue_on_commit(task_name: str, *arguments: str) -> None:
    """Queues a task by name, since task modules import the services that queue them.

    A failure of the broker is logged, and does not fail a request whose write is committed.
    """
    transaction.on_commit(lambda: signature(task_name).delay(*arguments), robust=True)
