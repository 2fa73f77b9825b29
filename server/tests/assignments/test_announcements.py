from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import select

from sunslate.assignments.tasks import announce_started_assignments
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.notifications.models import Notification
from tests.support.factories import create_assignment


def list_notified_subject_ids(student):
    return db.session.scalars(
        select(Notification.subject_id).where(Notification.membership_id == student.id)
    ).all()


@pytest.mark.parametrize(
    ("school_time", "expected_count"), [("2099-03-01T23:59", 0), ("2099-03-02T00:00", 1)]
)
def test_students_are_notified_at_school_midnight(
    student, plan, school_class, clock, school_time, expected_count
):
    due_at = datetime.fromisoformat("2099-03-04T00:00Z")
    create_assignment(plan, school_class, start_date=date(2099, 3, 2), due_at=due_at)
    clock.move_to(f"{school_time}+05:30")

    announce_started_assignments()

    assert len(list_notified_subject_ids(student)) == expected_count


def test_assignment_is_announced_once(student, assignment):
    announce_started_assignments()
    announce_started_assignments()

    assert list_notified_subject_ids(student) == [assignment.id]


def test_overdue_assignment_is_not_announced(student, plan, school_class):
    create_assignment(plan, school_class, due_at=get_current_time() - timedelta(minutes=1))

    announce_started_assignments()

    assert list_notified_subject_ids(student) == []


def test_postponed_assignment_is_announced_on_its_new_start_date(
    student, assignment, teacher_client, clock
):
    announce_started_assignments()
    dates = {"startDate": "2099-03-02", "dueAt": "2099-03-04T00:00:00Z"}
    teacher_client.put(f"/assignments/{assignment.id}/dates", json=dates)
    clock.move_to("2099-03-02T00:00+05:30")

    announce_started_assignments()

    assert list_notified_subject_ids(student) == [assignment.id, assignment.id]
