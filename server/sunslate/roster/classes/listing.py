from sqlalchemy import and_, func, select
from sqlalchemy.orm import selectinload

from sunslate.classes.models import Class, Enrolment
from sunslate.classes.queries import CLASS_ORDER
from sunslate.extensions import db
from sunslate.roster.class_members import select_class_members
from sunslate.roster.classes.schemas import (
    RosterClass,
    RosterClassDetail,
    RosterClassListItem,
    RosterClassPage,
    RosterClassQuery,
)
from sunslate.roster.members.listing import MEMBER_ORDER
from sunslate.schools.models import School


def list_classes(school: School, query: RosterClassQuery) -> RosterClassPage:
    is_listed = and_(
        Class.school_id == school.id, Class.archived_at.is_not(None) == query.is_archived
    )
    student_count = (
        select(func.count())
        .where(Enrolment.class_id == Class.id, Enrolment.unenrolled_at.is_(None))
        .scalar_subquery()
    )
    statement = (
        select(Class, student_count)
        .where(is_listed)
        .options(selectinload(Class.teachers))
        .order_by(Class.archived_at.desc(), *CLASS_ORDER)
    )
    rows, next_offset = query.split_rows(db.session.execute(query.limit_statement(statement)).all())
    return RosterClassPage(
        items=[
            RosterClassListItem(
                **dict(RosterClass.model_validate(school_class)),
                teachers=school_class.teachers,
                student_count=count,
            )
            for school_class, count in rows
        ],
        next_offset=next_offset,
        total_count=db.session.scalar(select(func.count()).where(is_listed)),
    )


def build_class_detail(school_class: Class) -> RosterClassDetail:
    members = db.session.scalars(select_class_members(school_class).order_by(*MEMBER_ORDER))
    return RosterClassDetail(
        school_class=school_class, timetable=school_class.timetable, members=members.all()
    )
