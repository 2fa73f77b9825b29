from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from sunslate.analytics.models import AssignmentReminder
from sunslate.analytics.readiness import group_students_by_progress
from sunslate.analytics.schemas import ReminderReceipt
from sunslate.assignments.models import Assignment
from sunslate.classes.access import require_active_class
from sunslate.clock import get_current_time
from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.notifications.models import NotificationKind
from sunslate.notifications.service import notify_memberships

MIN_REMINDER_INTERVAL = timedelta(hours=1)


def send_reminder(assignment: Assignment) -> ReminderReceipt:
    """Notify the students who have not finished the assignment's home activities."""
    require_active_class(assignment.school_class)
    if not assignment.has_started:
        raise ConflictError(
            "reminder_before_start", f"The assignment starts on {assignment.start_date}"
        )
    record_reminder(assignment)
    students = group_students_by_progress(assignment).unfinished
    notify_memberships(
        NotificationKind.ASSIGNMENT_REMINDER,
        {student.id: assignment.id for student in students},
        subject_title=assignment.title,
        source_name=assignment.school_class.name,
    )
    return ReminderReceipt(recipient_count=len(students))


def record_reminder(assignment: Assignment) -> None:
    """Store the time in one conditional upsert, so that only one of two concurrent sends passes."""
    now = get_current_time()
    sent_at = db.session.scalar(
        insert(AssignmentReminder)
        .values(assignment_id=assignment.id, sent_at=now)
        .on_conflict_do_update(
            index_elements=[AssignmentReminder.assignment_id],
            set_={"sent_at": now},
            where=AssignmentReminder.sent_at <= now - MIN_REMINDER_INTERVAL,
        )
        .returning(AssignmentReminder.sent_at)
    )
    if sent_at is None:
        raise ConflictError(
            "reminder_too_soon", f"A reminder was sent less than {MIN_REMINDER_INTERVAL} ago"
        )
