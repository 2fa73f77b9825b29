from sqlalchemy import func, select
from sqlalchemy.orm import subqueryload

from sunslate.classes.models import Class, Enrolment
from sunslate.classes.queries import CLASS_ORDER
from sunslate.extensions import db
from sunslate.roster.class_members import select_class_members
from sunslate.roster.classes.schemas import RosterClass, RosterClassDetail, RosterClassListItem
from sunslate.roster.members.listing import MEMBER_ORDER
from sunslate.schools.models import School


def list_classes(school: School, *, is_archived: bool) -> list[RosterClassListItem]:
    student_count = (
        select(func.count())
        .where(Enrolment.class_id == Class.id, Enrolment.unenrolled_at.is_(None))
        .scalar_subquery()
    )
    rows = db.session.execute(
        select(Class, student_count)
        .where(Class.school_id == school.id, Class.archived_at.is_not(None) == is_archived)
        .options(subqueryload(Class.teachers))
        .order_by(Class.archived_at.desc(), *CLASS_ORDER)
    )
    return [
        RosterClassListItem(
            **dict(RosterClass.model_validate(school_class)),
            teachers=school_class.teachers,
            student_count=count,
        )
        for school_class, count in rows
    ]


def build_class_detail(school_class: Class) -> RosterClassDetail:
    members = db.session.scalars(select_class_members(school_class).order_by(*MEMBER_ORDER))
    return RosterClassDetail(
        school_class=school_class, timetable=school_class.timetable, members=members.all()
    )
