from datetime import timedelta

from sqlalchemy import update

from sunslate.classes.models import Enrolment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.schools.models import Role
from sunslate.whiteboard.tasks import enqueue_live_session_tasks
from tests.support.factories import create_enrolment, create_membership


def get_presence_names(writer):
    presence = writer.client.get(f"{writer.path}/presence").json
    return {group: [item["displayName"] for item in items] for group, items in presence.items()}


def wait_for_connected_count(writer):
    return writer.socket.wait_for_event("presence:count")["connectedCount"]


def test_count_follows_a_join_and_a_disconnection(writer, absent_device):
    counts = [wait_for_connected_count(writer)]
    absent_device.connect()
    counts.append(wait_for_connected_count(writer))
    absent_device.socket.disconnect()
    counts.append(wait_for_connected_count(writer))

    assert counts == [0, 1, 0]


def test_list_names_connected_and_absent_students(writer, student_device, school, school_class):
    create_enrolment(school_class, create_membership(school, Role.STUDENT, display_name="Dev"))

    assert get_presence_names(writer) == {"connected": ["Anaya Rao"], "absent": ["Dev"]}


def test_student_stays_connected_when_one_of_two_devices_leaves(writer, student_device):
    student_device.connect()

    student_device.socket.request("session:leave", {})

    assert get_presence_names(writer)["connected"] == ["Anaya Rao"]


def test_student_without_heartbeats_becomes_absent(writer, student_device, clock):
    clock.shift(timedelta(seconds=76))

    assert get_presence_names(writer)["absent"] == ["Anaya Rao"]


def test_unenrolled_student_is_disconnected(student_device):
    db.session.execute(update(Enrolment).values(unenrolled_at=get_current_time()))
    db.session.commit()

    enqueue_live_session_tasks()

    assert student_device.socket.wait_for_event("disconnect") == "server disconnect"
