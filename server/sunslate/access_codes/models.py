from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunslate.orm import Base
from sunslate.schools.models import Membership


class AccessCode(Base):
    """The credential of one student membership. It is derived from `seed` and is not stored."""

    __tablename__ = "access_codes"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    seed: Mapped[str]
    code_hash: Mapped[str] = mapped_column(unique=True)

    student: Mapped[Membership] = relationship()
