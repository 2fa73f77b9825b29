from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunslate.auth.models import Language, User
from sunslate.clock import get_current_time
from sunslate.orm import Record


class OrganisationType(StrEnum):
    SINGLE = "single"
    GROUP = "group"


class Role(StrEnum):
    STUDENT = "student"
    TEACHER = "teacher"
    SCHOOL_MANAGER = "schoolManager"
    GROUP_MANAGER = "groupManager"
    VIEWER = "viewer"


MANAGER_ROLES = (Role.SCHOOL_MANAGER, Role.GROUP_MANAGER)


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Organisation(Record):
    __tablename__ = "organisations"

    name: Mapped[str]
    type: Mapped[OrganisationType]
    group_sharing: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    schools: Mapped[list["School"]] = relationship(
        order_by="[School.created_at, School.id]", viewonly=True
    )


class School(Record):
    __tablename__ = "schools"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    timezone: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    organisation: Mapped[Organisation] = relationship()


class Membership(Record):
    """A role in one school or, for a group manager, in a whole organisation.

    Other records refer to people by membership. `user_id` is NULL until an invitation is accepted,
    and for a student who signs in with an access code.
    """

    __tablename__ = "memberships"
    __table_args__ = (
        CheckConstraint(
            "(role = 'groupManager') = (school_id IS NULL)", name="only_group_manager_lacks_school"
        ),
        CheckConstraint("email IS NOT NULL OR role = 'student'", name="only_student_lacks_email"),
        CheckConstraint("email = lower(email)", name="email_is_lowercase"),
        Index(None, "role", "school_id"),
        Index(
            "uq_memberships_email_role",
            "email",
            "org_id",
            "school_id",
            "role",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("email IS NOT NULL AND status <> 'removed'"),
        ),
        Index(
            "uq_memberships_external_id",
            "school_id",
            "external_id",
            unique=True,
            postgresql_where=text("external_id IS NOT NULL AND status <> 'removed'"),
        ),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    school_id: Mapped[UUID | None] = mapped_column(ForeignKey("schools.id"), index=True)
    role: Mapped[Role]
    display_name: Mapped[str]
    email: Mapped[str | None]
    external_id: Mapped[str | None]
    status: Mapped[MembershipStatus]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User | None] = relationship()
    organisation: Mapped[Organisation] = relationship()
    school: Mapped[School | None] = relationship()

    @classmethod
    def is_offered_to(cls, email: str) -> ColumnElement[bool]:
        """Match the memberships that the owner of `email` has yet to accept."""
        return and_(
            cls.email == email, cls.user_id.is_(None), cls.status != MembershipStatus.REMOVED
        )

    @property
    def schools(self) -> list[School]:
        """The schools in scope: `school` or, for a group manager, all of the organisation's."""
        return [self.school] if self.school else self.organisation.schools

    @property
    def language(self) -> Language:
        return self.user.language if self.user else Language.ENGLISH

    def require_school(self) -> School:
        """Return `school`, for callers that have already ruled out the group manager role."""
        if self.school is None:
            raise ValueError(f"Membership {self.id} with role {self.role} has no school")
        return self.school
