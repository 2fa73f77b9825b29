"""Class members: a `ClassTeacher` for a teacher, and a dated `Enrolment` for a student."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, Text, any_, cast, delete, func, select, union_all, update
from sqlalchemy.dialects.postgresql import insert

from sunslate.classes.models import Class, ClassTeacher, Enrolment
from sunslate.classes.queries import CLASS_ORDER
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.realtime.models import SocketConnection
from sunslate.realtime.service import disconnect_sockets
from sunslate.roster.access import is_active_class
from sunslate.schools.models import Membership, Role, School

CLASS_ROLES = (Role.TEACHER, Role.STUDENT)


CLASS_MEMBERS = union_all(
    select(ClassTeacher.class_id, ClassTeacher.teacher_id.label("membership_id")),
    select(Enrolment.class_id, Enrolment.student_id).where(Enrolment.unenrolled_at.is_(None)),
).subquery("class_members")


def select_class_members(school_class: Class) -> Select[Membership]:
    return (
        select(Membership)
        .join(CLASS_MEMBERS, CLASS_MEMBERS.c.membership_id == Membership.id)
        .where(CLASS_MEMBERS.c.class_id == school_class.id)
    )


def select_member_classes(member: Membership) -> Select[Class]:
    return (
        select(Class)
        .join(CLASS_MEMBERS, CLASS_MEMBERS.c.class_id == Class.id)
        .where(CLASS_MEMBERS.c.membership_id == member.id)
        .order_by(*CLASS_ORDER)
    )


def find_class_codes(school: School) -> defaultdict[str, list[str]]:
    """Return the codes of the active classes of `school`, by the id of each of their members.

    The ids stay strings, because parsing one per enrolment takes longer than the query.
    """
    # PostgreSQL applies an array to the index of each table of the union. A join scans them whole.
    class_ids = func.array(
        select(Class.id).where(is_active_class(school)).correlate(None).scalar_subquery()
    )
    rows = db.session.execute(
        select(Class.code, func.array_agg(cast(CLASS_MEMBERS.c.membership_id, Text)))
        .join(CLASS_MEMBERS, CLASS_MEMBERS.c.class_id == Class.id)
        .where(is_active_class(school), CLASS_MEMBERS.c.class_id == any_(class_ids))
        .group_by(Class.id)
        .order_by(*CLASS_ORDER)
    )
    codes_by_membership_id = defaultdict(list)
    for code, membership_ids in rows:
        for membership_id in membership_ids:
            codes_by_membership_id[membership_id].append(code)
    return codes_by_membership_id


def add_class_members(pairs: Sequence[tuple[Class, Membership]]) -> None:
    """Put the member of each of `pairs` in its class from now on, unless it is there already."""
    db.session.flush()
    teacher_rows = [
        {"class_id": school_class.id, "teacher_id": member.id}
        for school_class, member in pairs
        if member.role is Role.TEACHER
    ]
    student_rows = [
        {"class_id": school_class.id, "student_id": member.id}
        for school_class, member in pairs
        if member.role is Role.STUDENT
    ]
    if teacher_rows:
        db.session.execute(insert(ClassTeacher).on_conflict_do_nothing(), teacher_rows)
    if student_rows:
        db.session.execute(insert(Enrolment).on_conflict_do_nothing(), student_rows)


def remove_class_members(class_ids: Collection[UUID], membership_ids: Collection[UUID]) -> None:
    """Take `membership_ids` out of `class_ids`. An enrolment is ended, so its results remain."""
    teacher_ids = db.session.scalars(
        delete(ClassTeacher)
        .where(ClassTeacher.class_id.in_(class_ids), ClassTeacher.teacher_id.in_(membership_ids))
        .returning(ClassTeacher.teacher_id)
    ).all()
    student_ids = db.session.scalars(
        update(Enrolment)
        .where(Enrolment.class_id.in_(class_ids), Enrolment.student_id.in_(membership_ids))
        .where(Enrolment.unenrolled_at.is_(None))
        .values(unenrolled_at=get_current_time())
        .returning(Enrolment.student_id)
    ).all()
    # A socket is authorised when it joins a class's room, so it has to join again.
    disconnect_sockets(SocketConnection.membership_id.in_([*teacher_ids, *student_ids]))


def remove_from_all_classes(member: Membership) -> None:
    classes = db.session.scalars(select_member_classes(member))
    remove_class_members([school_class.id for school_class in classes], [member.id])
