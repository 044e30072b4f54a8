from celery import shared_task
from sqlalchemy import select, update

from dawr_server.auth.models import DeletedUser
from dawr_server.database import db
from dawr_server.recordings.storage import delete_user_directory


@shared_task
def delete_user_files(user_id: str) -> None:
    delete_user_directory(user_id)
    db.session.execute(
        update(DeletedUser).where(DeletedUser.id == user_id).values(has_pending_files=False)
    )
    db.session.commit()


@shared_task
def retry_pending_deletions() -> None:
    user_ids = db.session.scalars(select(DeletedUser.id).where(DeletedUser.has_pending_files)).all()
    for user_id in user_ids:
        delete_user_files.delay(user_id)
