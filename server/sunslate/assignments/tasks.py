from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager, selectinload

from sunslate.assignments.models import Assignment
from sunslate.classes.models import Class
from sunslate.classes.queries import select_student_ids
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.jobs import register_periodic_job
from sunslate.notifications.models import NotificationKind
from sunslate.notifications.service import notify_memberships
from sunslate.schools.models import School

BATCH_SIZE = 200


@register_periodic_job(timedelta(seconds=5))
def announce_started_assignments() -> None:
    """Notify the students of each assignment once, when its start date arrives at the school.

    Nobody is notified of work that is already past its due time or whose class is archived.
    """
    now = get_current_time()
    assignments = db.session.scalars(
        select(Assignment)
        .join(Assignment.school_class)
        .join(Class.school)
        .where(
            Assignment.announced_at.is_(None),
            Assignment.start_date <= func.timezone(School.timezone, now),
        )
        .options(contains_eager(Assignment.school_class), selectinload(Assignment.plan))
        .order_by(Assignment.start_date.desc())
        .limit(BATCH_SIZE)
        .with_for_update(of=Assignment, key_share=True, skip_locked=True)
    ).all()
    for assignment in assignments:
        assignment.announced_at = now
        if assignment.due_at > now and assignment.school_class.archived_at is None:
            notify_students(assignment)


def notify_students(assignment: Assignment) -> None:
    student_ids = db.session.scalars(select_student_ids(assignment.class_id))
    notify_memberships(
        NotificationKind.WORK_ASSIGNED,
        dict.fromkeys(student_ids, assignment.id),
        subject_title=assignment.title,
        source_name=assignment.school_class.name,
    )
