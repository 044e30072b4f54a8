from celery import shared_task

from dawr_server.recordings import storage


@shared_task
def delete_abandoned_uploads() -> None:
    storage.delete_abandoned_uploads()
