"""The order of classes, and their current students."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select

from sunslate.classes.models import Class, Enrolment
from sunslate.extensions import db
from sunslate.schools.models import Membership

# Shorter grades first, so that grade 9 precedes grade 10.
CLASS_ORDER = (func.length(Class.grade), Class.grade, Class.subject, Class.code, Class.id)


def select_student_ids(class_id: UUID) -> Select[UUID]:
    return select(Enrolment.student_id).filter_by(class_id=class_id, unenrolled_at=None)


def list_students(class_id: UUID) -> Sequence[Membership]:
    return db.session.scalars(
        select(Membership)
        .where(Membership.id.in_(select_student_ids(class_id)))
        .order_by(Membership.display_name, Membership.id)
    ).all()


def count_students(class_ids: Sequence[UUID]) -> dict[UUID, int]:
    rows = db.session.execute(
        select(Enrolment.class_id, func.count())
        .where(Enrolment.class_id.in_(class_ids), Enrolment.unenrolled_at.is_(None))
        .group_by(Enrolment.class_id)
    )
    return dict(rows.all())
