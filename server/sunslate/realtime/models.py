from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunslate.orm import Base


class SocketConnection(Base):
    """An open socket, recorded so that any process can disconnect it on revocation."""

    __tablename__ = "socket_connections"

    sid: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
