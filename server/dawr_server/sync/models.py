from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dawr_server.auth.models import User
from dawr_server.database import Base


class StoredChange(Base):
    """The winning change of one row of any synced table.

    The server never queries a row's fields, so all tables share this one, and a pull is a single
    range scan of the (user_id, version) index.
    """

    __tablename__ = "stored_changes"
    __table_args__ = (UniqueConstraint("user_id", "version"),)

    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # "<table>/<key>", such as "memorizedPages/582".
    row_path: Mapped[str] = mapped_column(primary_key=True)
    updated_at: Mapped[int]
    # A value of the user's sync_counter.
    version: Mapped[int]
    change_json: Mapped[str]
