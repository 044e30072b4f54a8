from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dawr_server.auth.models import User
from dawr_server.database import Base


class RecordingFile(Base):
    __tablename__ = "recording_files"

    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    size_bytes: Mapped[int]
    content_type: Mapped[str]

    @property
    def remote_key(self) -> str:
        return f"{self.user_id}/{self.id}"
