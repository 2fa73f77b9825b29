"""Creates organisations, and manages the schools of a group."""

from sqlalchemy import ScalarSelect, func, select

from sunslate.auth.models import User
from sunslate.classes.models import Class
from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.organisations.schemas import (
    OrganisationCreation,
    OrganisationUpdate,
    SchoolContent,
    SchoolOverview,
)
from sunslate.schools.models import (
    Membership,
    MembershipStatus,
    Organisation,
    OrganisationType,
    Role,
    School,
)

MAX_SCHOOL_COUNT = 500


def create_organisation(user: User, creation: OrganisationCreation) -> None:
    """Create the organisation and its first school, with `user` as their manager."""
    is_group = creation.group_name is not None
    organisation = Organisation(
        name=creation.group_name or creation.school.name,
        type=OrganisationType.GROUP if is_group else OrganisationType.SINGLE,
    )
    school = School(organisation=organisation, **creation.school.model_dump())
    manager = Membership(
        user=user,
        organisation=organisation,
        school=None if is_group else school,
        role=Role.GROUP_MANAGER if is_group else Role.SCHOOL_MANAGER,
        display_name=user.name,
        email=user.email,
        status=MembershipStatus.ACTIVE,
    )
    db.session.add_all([school, manager])


def update_organisation(organisation: Organisation, changes: OrganisationUpdate) -> None:
    organisation.name = changes.name or organisation.name
    if changes.group_sharing is not None:
        organisation.group_sharing = changes.group_sharing


def create_school(organisation: Organisation, content: SchoolContent) -> School:
    other_schools = lock_schools(organisation)
    if len(other_schools) >= MAX_SCHOOL_COUNT:
        raise ConflictError("too_many_schools", f"A group has at most {MAX_SCHOOL_COUNT} schools")
    require_unused_name(content.name, other_schools)
    school = School(organisation=organisation, **content.model_dump())
    db.session.add(school)
    db.session.flush()
    return school


def update_school(school: School, content: SchoolContent) -> None:
    other_schools = [other for other in lock_schools(school.organisation) if other is not school]
    require_unused_name(content.name, other_schools)
    school.name = content.name
    school.timezone = content.timezone


def lock_schools(organisation: Organisation) -> list[School]:
    """Return the schools of `organisation`, which no other request changes until the commit."""
    db.session.refresh(organisation, with_for_update={"key_share": True})
    return organisation.schools


def require_unused_name(name: str, schools: list[School]) -> None:
    if any(school.name.casefold() == name.casefold() for school in schools):
        raise ConflictError("school_name_taken", "Another school of the group has this name")


def count_members(role: Role) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(
            Membership.school_id == School.id,
            Membership.role == role,
            Membership.status != MembershipStatus.REMOVED,
        )
        .scalar_subquery()
    )


def list_school_overviews(organisation: Organisation) -> list[SchoolOverview]:
    class_count = select(func.count()).where(
        Class.school_id == School.id, Class.archived_at.is_(None)
    )
    rows = db.session.execute(
        select(
            School.id,
            School.org_id,
            School.name,
            School.timezone,
            class_count.scalar_subquery().label("class_count"),
            count_members(Role.TEACHER).label("teacher_count"),
            count_members(Role.STUDENT).label("student_count"),
        )
        .where(School.org_id == organisation.id)
        .order_by(School.created_at, School.id)
    )
    return [SchoolOverview.model_validate(row) for row in rows]
