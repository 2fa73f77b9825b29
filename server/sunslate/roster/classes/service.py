from uuid import UUID

from sqlalchemy import exists, func, select

from sunslate.classes.labels import get_school_labels, match_label
from sunslate.classes.models import Class, TimetableSlot
from sunslate.clock import get_current_time
from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.roster.access import is_active_class, is_roster_member
from sunslate.roster.class_members import (
    CLASS_ROLES,
    add_class_members,
    remove_class_members,
    select_class_members,
)
from sunslate.roster.classes.schemas import ClassCopy, ClassSave, TimetableSlotSave
from sunslate.roster.schemas import IdChanges
from sunslate.schools.models import Membership, School


def create_class(school: School, save: ClassSave) -> Class:
    require_unused_code(school, save.code, None)
    school_class = build_class(school, save.code)
    db.session.add(school_class)
    apply_save(school_class, save)
    return school_class


def build_class(school: School, code: str) -> Class:
    return Class(school=school, code=code, grade="", subject="", term="")


def update_class(school_class: Class, save: ClassSave) -> None:
    if school_class.archived_at:
        raise ConflictError("class_unavailable", f"Class {school_class.id} is archived")
    require_unused_code(school_class.school, save.code, school_class.id)
    apply_save(school_class, save)


def apply_save(school_class: Class, save: ClassSave) -> None:
    # Only other classes count as existing spellings, so that a label used once can be corrected.
    labels = get_school_labels(school_class.school.id, excluded_class_id=school_class.id)
    school_class.code = save.code
    school_class.grade = match_label(save.grade, labels.grades)
    school_class.subject = match_label(save.subject, labels.subjects)
    school_class.term = match_label(save.term, labels.terms)
    school_class.timetable = [TimetableSlot(**dict(slot)) for slot in save.timetable]
    change_members(school_class, save.members)


def change_members(school_class: Class, changes: IdChanges) -> None:
    added_members = db.session.scalars(
        select(Membership).where(
            Membership.id.in_(changes.added),
            Membership.role.in_(CLASS_ROLES),
            is_roster_member(school_class.school),
        )
    ).all()
    if len(added_members) < len(set(changes.added)):
        message = "members.added has an id of no teacher or student of the school"
        raise ConflictError("member_unavailable", message)
    remove_class_members([school_class.id], changes.removed)
    add_class_members([(school_class, member) for member in added_members])


def archive_class(school_class: Class) -> None:
    school_class.archived_at = school_class.archived_at or get_current_time()


def restore_class(school_class: Class) -> None:
    require_unused_code(school_class.school, school_class.code, school_class.id)
    school_class.archived_at = None


def copy_class(original: Class, copy: ClassCopy) -> Class:
    """Create a class with the timetable and the current members of `original`, but no work."""
    if copy.archive_original:
        archive_class(original)
    members = db.session.scalars(select_class_members(original))
    save = ClassSave(
        code=copy.code,
        grade=copy.grade,
        subject=original.subject,
        term=copy.term,
        timetable=[
            TimetableSlotSave.model_validate(slot, from_attributes=True)
            for slot in original.timetable
        ],
        members=IdChanges(added=[member.id for member in members]),
    )
    return create_class(original.school, save)


def require_unused_code(school: School, code: str, class_id: UUID | None) -> None:
    is_taken = exists().where(
        is_active_class(school), func.lower(Class.code) == func.lower(code), Class.id != class_id
    )
    if db.session.scalar(select(is_taken)):
        raise ConflictError("class_code_taken", "Another active class has this code")
