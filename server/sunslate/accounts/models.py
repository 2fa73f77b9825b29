from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunslate.auth.models import Language, User
from sunslate.clock import get_current_time
from sunslate.orm import Record
from sunslate.schools.models import Membership


class EmailTokenPurpose(StrEnum):
    SIGN_UP = "signUp"
    INVITATION = "invitation"
    PASSWORD_RESET = "passwordReset"


class EmailToken(Record):
    """A single-use link that proves ownership of `email`.

    `token_hash` is NULL until the worker generates the token and mails it.
    """

    __tablename__ = "email_tokens"
    __table_args__ = (
        CheckConstraint(
            "(purpose = 'invitation') = (membership_id IS NOT NULL)",
            name="only_invitation_has_membership",
        ),
    )

    purpose: Mapped[EmailTokenPurpose]
    email: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language]
    membership_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"), unique=True)
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]

    membership: Mapped[Membership | None] = relationship()
    user: Mapped[User | None] = relationship(
        primaryjoin="foreign(EmailToken.email) == User.email", viewonly=True
    )

    @property
    def has_account(self) -> bool:
        return self.user is not None

    @property
    def school_name(self) -> str | None:
        """The school of an invitation or, for a group manager's, the group."""
        if self.membership is None:
            return None
        return (self.membership.school or self.membership.organisation).name
