from datetime import timedelta

import pytest
from sqlalchemy import select

from sunslate.extensions import db
from sunslate.notifications.models import Notification
from sunslate.schools.models import Role
from sunslate.usage.models import UsageEvent
from sunslate.whiteboard.tasks import enqueue_live_session_tasks
from tests.support.client import create_client
from tests.support.factories import (
    create_assignment,
    create_membership,
    create_published_plan,
    create_session_token,
)
from tests.support.whiteboard import create_ended_session


def start_session(client, school_class):
    return client.post(f"/classes/{school_class.id}/whiteboard-sessions")


def end_session(writer, title=""):
    body = {"sequence": len(writer.operations), "title": title}
    return writer.client.post(f"{writer.path}/end", json=body)


@pytest.fixture
def timed_out_writer(writer, student_device, clock):
    writer.draw_stroke()
    writer.socket.disconnect()
    clock.shift(timedelta(minutes=2, seconds=1))
    enqueue_live_session_tasks()
    return writer


def test_start_records_a_usage_event(teacher_client, school_class):
    start_session(teacher_client, school_class)

    event = db.session.scalars(select(UsageEvent).filter_by(kind="sessionRun")).one()
    assert (event.grade, event.subject) == ("8", "Maths")


def test_start_notifies_the_students(teacher_client, school_class, student):
    start_session(teacher_client, school_class)

    notification = db.session.scalars(select(Notification)).one()
    assert (notification.membership_id, notification.subject_id) == (student.id, school_class.id)


def test_start_reaches_a_student_who_has_not_joined(
    connect_socket, teacher_client, school_class, student
):
    socket = connect_socket(create_session_token(student.user))

    session = start_session(teacher_client, school_class).json["whiteboard"]["session"]

    assert socket.wait_for_event("session:status") == {"sessionId": session["id"]}


def test_session_takes_the_title_of_the_current_plan(teacher, teacher_client, school_class):
    create_assignment(create_published_plan(teacher, title="Fractions"), school_class)

    response = start_session(teacher_client, school_class)

    assert response.json["whiteboard"]["session"]["title"] == "Fractions"


def test_co_teacher_cannot_start_a_second_session(school, school_class, session):
    co_teacher = create_membership(school, Role.TEACHER)
    school_class.teachers.append(co_teacher)

    response = start_session(create_client(co_teacher), school_class)

    assert (response.status_code, response.json["code"]) == (409, "session_already_live")


def test_end_saves_the_last_strokes_and_tells_the_students(writer, student_device):
    writer.draw_stroke()

    end_session(writer)

    assert student_device.socket.wait_for_event("session:end") == {"sessionId": writer.session_id}
    assert student_device.load_whiteboard()["pages"][0]["strokes"] == writer.strokes


def test_end_is_refused_while_operations_are_unsent(writer):
    writer.draw_unsent_stroke()

    assert end_session(writer).json["code"] == "operations_pending"


def test_ended_session_accepts_no_operation(writer):
    end_session(writer)

    assert writer.draw_stroke()["error"]["code"] == "join_required"
    assert writer.request_join()["error"]["code"] == "session_ended"


def test_session_that_the_teacher_ended_cannot_be_resumed(writer):
    end_session(writer)

    assert writer.client.post(f"{writer.path}/resume", json={}).json["code"] == "session_ended"


def test_session_survives_a_disconnection_under_two_minutes(writer, clock):
    writer.socket.disconnect()
    clock.shift(timedelta(seconds=100))

    enqueue_live_session_tasks()

    assert writer.load_whiteboard()["session"]["status"] == "live"


def test_heartbeat_postpones_the_timeout(writer, session):
    session.teacher_seen_at -= timedelta(minutes=10)
    db.session.commit()

    writer.socket.request("session:heartbeat", {})
    enqueue_live_session_tasks()

    assert writer.load_whiteboard()["session"]["status"] == "live"


def test_timeout_saves_the_pages_and_ends_the_session(timed_out_writer, student_device):
    student_device.socket.wait_for_event("session:end")
    whiteboard = student_device.load_whiteboard()

    assert whiteboard["session"]["status"] == "ended"
    assert whiteboard["pages"][0]["strokes"] == timed_out_writer.strokes


def test_timed_out_session_is_offered_to_its_teacher(timed_out_writer, school_class):
    response = timed_out_writer.client.get(f"/classes/{school_class.id}/whiteboard")

    assert response.json["interruptedSession"]["id"] == timed_out_writer.session_id


def test_continued_session_has_its_pages_and_the_unsent_strokes(timed_out_writer, student_device):
    writer = timed_out_writer
    writer.draw_unsent_stroke()

    writer.client.post(f"{writer.path}/resume", json={"writerId": writer.writer_id})
    writer.connect()
    student_device.join()

    assert student_device.strokes == writer.strokes


def test_second_device_gets_the_unsaved_strokes(writer):
    writer.draw_stroke()

    response = writer.client.post(f"{writer.path}/resume", json={})

    assert response.json["whiteboard"]["pages"][0]["strokes"] == writer.strokes


def test_replaced_writer_cannot_draw(writer):
    writer.client.post(f"{writer.path}/resume", json={})

    assert writer.draw_stroke()["error"]["code"] == "join_required"
    assert writer.request_join()["error"]["code"] == "writer_replaced"


def test_past_sessions_exclude_live_and_empty_ones(student_client, school_class, teacher, session):
    expected = create_ended_session(school_class, teacher)
    create_ended_session(school_class, teacher, strokes=[])

    items = student_client.get("/whiteboard-sessions").json["items"]

    assert [item["id"] for item in items] == [str(expected.id)]
