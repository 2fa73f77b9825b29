"""A student's code is readable and replaceable by the school's managers and their own teachers."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import contains_eager

from sunslate.access_codes.models import AccessCode
from sunslate.classes.access import get_class, is_class_teacher
from sunslate.classes.models import Class, Enrolment
from sunslate.extensions import db
from sunslate.schools.access import get_school, has_role, is_school_in_scope, load_authorised_record
from sunslate.schools.models import MANAGER_ROLES, Membership, MembershipStatus


def select_access_codes() -> Select[AccessCode]:
    return (
        select(AccessCode)
        .join(AccessCode.student)
        .options(contains_eager(AccessCode.student))
        .where(Membership.status == MembershipStatus.ACTIVE)
    )


def is_holder_enrolled(*class_conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return AccessCode.membership_id.in_(
        select(Enrolment.student_id)
        .join(Class)
        .where(Enrolment.unenrolled_at.is_(None), *class_conditions)
    )


def can_manage_code(membership: Membership) -> ColumnElement[bool]:
    return has_role(membership, *MANAGER_ROLES) | is_holder_enrolled(
        is_class_teacher(membership, Class.id), Class.archived_at.is_(None)
    )


def get_access_code(membership: Membership, student_id: UUID) -> AccessCode:
    return load_authorised_record(
        select_access_codes().where(AccessCode.membership_id == student_id),
        is_in_scope=is_school_in_scope(membership, Membership.school_id),
        is_allowed=can_manage_code(membership),
    )


def list_access_codes(*conditions: ColumnElement[bool]) -> list[AccessCode]:
    statement = select_access_codes().where(*conditions)
    return list(db.session.scalars(statement.order_by(Membership.display_name, Membership.id)))


def list_class_access_codes(membership: Membership, class_id: UUID) -> list[AccessCode]:
    is_allowed = has_role(membership, *MANAGER_ROLES) | is_class_teacher(membership, Class.id)
    school_class = get_class(membership, class_id, is_allowed)
    return list_access_codes(
        is_holder_enrolled(Class.id == school_class.id), can_manage_code(membership)
    )


def list_unenrolled_access_codes(membership: Membership, school_id: UUID) -> list[AccessCode]:
    """List the codes of the school's students that have no `email` and no active class."""
    school = get_school(membership, school_id, *MANAGER_ROLES)
    return list_access_codes(
        Membership.school_id == school.id,
        Membership.email.is_(None),
        ~is_holder_enrolled(Class.school_id == school.id, Class.archived_at.is_(None)),
    )
