import logging

from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import delete

from dawr_server.account.tasks import delete_user_files
from dawr_server.auth.models import DeletedUser, User
from dawr_server.auth.sessions import Identity, list_other_session_ids
from dawr_server.auth.users import lock_user
from dawr_server.database import db
from dawr_server.sync.events import emit_sync_required

logger = logging.getLogger(__name__)


def delete_account(identity: Identity) -> None:
    lock_user(identity.user_id)
    other_session_ids = list_other_session_ids(identity)
    # The deletion cascades to sessions, synced rows and recording rows.
    db.session.execute(delete(User).where(User.id == identity.user_id))
    db.session.add(DeletedUser(id=identity.user_id, has_pending_files=True))
    db.session.commit()

    emit_sync_required(other_session_ids)
    try:
        delete_user_files.delay(identity.user_id)
    except BrokerError:
        logger.warning("The broker is unavailable; retry_pending_deletions will delete the files.")
