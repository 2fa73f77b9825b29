from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunslate.clock import get_current_time
from sunslate.orm import Record

if TYPE_CHECKING:
    from sunslate.schools.models import Membership


class Language(StrEnum):
    ENGLISH = "en"
    HINDI = "hi"


class User(Record):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_is_lowercase"),)

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class AuthSession(Record):
    """A signed-in device, and Flask-Login's `current_user`.

    A password authenticates a whole user. An access code authenticates one membership.
    """

    __tablename__ = "auth_sessions"
    __table_args__ = (
        CheckConstraint("num_nonnulls(user_id, membership_id) = 1", name="has_one_principal"),
    )

    token_hash: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    membership_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User | None] = relationship()
    active_memberships: Mapped[list["Membership"]] = relationship(
        primaryjoin="""and_(
            or_(
                foreign(Membership.user_id) == AuthSession.user_id,
                foreign(Membership.id) == AuthSession.membership_id,
            ),
            Membership.status == "active",
        )""",
        order_by="[Membership.created_at, Membership.id]",
        viewonly=True,
    )

    @property
    def is_authenticated(self) -> bool:
        return self.expires_at > get_current_time()
