from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, false, select

from sunslate.classes.models import Class, ClassTeacher, Enrolment
from sunslate.errors import ConflictError
from sunslate.schools.access import is_school_in_scope, load_authorised_record
from sunslate.schools.models import Membership, Role


def is_class_teacher(
    membership: Membership, class_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    class_ids = select(ClassTeacher.class_id).where(ClassTeacher.teacher_id == membership.id)
    return class_id.in_(class_ids.correlate(None))


def is_class_student(
    membership: Membership, class_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    class_ids = select(Enrolment.class_id).where(
        Enrolment.student_id == membership.id, Enrolment.unenrolled_at.is_(None)
    )
    return class_id.in_(class_ids.correlate(None))


def is_class_member(
    membership: Membership, class_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    if membership.role is Role.TEACHER:
        return is_class_teacher(membership, class_id)
    if membership.role is Role.STUDENT:
        return is_class_student(membership, class_id)
    return false()


def get_class(membership: Membership, class_id: UUID, is_allowed: ColumnElement[bool]) -> Class:
    return load_authorised_record(
        select(Class).where(Class.id == class_id),
        is_in_scope=is_school_in_scope(membership, Class.school_id),
        is_allowed=is_allowed,
    )


def get_taught_class(membership: Membership, class_id: UUID) -> Class:
    return get_class(membership, class_id, is_class_teacher(membership, Class.id))


def require_active_class(school_class: Class) -> None:
    if school_class.archived_at is not None:
        raise ConflictError("class_archived", f"Class {school_class.id} is archived")
