from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dawr_server.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[int]
    # Changes when the server may have lost rows, so that each device uploads all of its own.
    sync_epoch: Mapped[str]
    # The highest version assigned to the user's synced rows.
    sync_counter: Mapped[int]


class UserSession(Base):
    """One signed-in device. Its token is valid for as long as this row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[int]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[int]
    attempt_count: Mapped[int]


class DeletedUser(Base):
    """Distinguishes a deleted account from one that a restored backup lacks."""

    __tablename__ = "deleted_users"

    id: Mapped[str] = mapped_column(primary_key=True)
    has_pending_files: Mapped[bool]
