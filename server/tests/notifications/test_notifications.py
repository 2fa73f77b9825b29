from uuid import uuid4

from sunslate.notifications.models import NotificationKind
from sunslate.notifications.service import notify_memberships
from sunslate.schools.models import MembershipStatus
from sunslate.transactions import commit_transaction
from tests.support.factories import create_session_token


def notify_member(member, title="Fractions", kind=NotificationKind.WORK_ASSIGNED):
    notify_memberships(kind, {member.id: uuid4()}, subject_title=title, source_name="Maths 8A")
    commit_transaction()


def disable_channel(client, channel):
    toggle = {"kind": "workAssigned", "channel": channel, "isEnabled": False}
    client.patch("/notification-toggles", json=toggle)


def get_unread_count(client):
    return client.get("/notifications").json["unreadCount"]


def test_inbox_lists_the_newest_first(student, student_client):
    notify_member(student, "Older")
    notify_member(student, "Newer")

    items = student_client.get("/notifications").json["items"]

    assert [item["subjectTitle"] for item in items] == ["Newer", "Older"]


def test_reading_one_notification_leaves_the_other_unread(student, student_client):
    notify_member(student)
    notify_member(student)
    notification_id = student_client.get("/notifications").json["items"][0]["id"]

    student_client.post("/notifications/read", json={"notificationId": notification_id})

    assert get_unread_count(student_client) == 1


def test_reading_all_affects_only_the_own_inbox(student, teacher, student_client, teacher_client):
    notify_member(student)
    notify_member(teacher)

    student_client.post("/notifications/read", json={"notificationId": None})

    assert (get_unread_count(student_client), get_unread_count(teacher_client)) == (0, 1)


def test_notification_arrives_over_the_socket(student, connect_socket):
    socket = connect_socket(create_session_token(student.user))

    notify_member(student)

    assert socket.wait_for_event("notification:new") == {"kind": "workAssigned"}


def test_mail_is_in_the_language_of_the_user(student, student_client, sent_mail):
    student_client.patch("/profile", json={"language": "hi"})

    notify_member(student)

    assert [message.subject for message in sent_mail] == ["नया पाठ: Fractions"]


def test_disabled_email_channel_keeps_the_inbox_item(student, student_client, sent_mail):
    disable_channel(student_client, "email")

    notify_member(student)

    assert (get_unread_count(student_client), len(sent_mail)) == (1, 0)


def test_disabled_inbox_channel_keeps_the_mail(student, student_client, sent_mail):
    disable_channel(student_client, "inbox")

    notify_member(student)

    assert (get_unread_count(student_client), len(sent_mail)) == (0, 1)


def test_live_session_sends_no_mail_by_default(student, sent_mail):
    notify_member(student, kind=NotificationKind.LIVE_SESSION)

    assert sent_mail == []


def test_removed_member_gets_no_mail(student, sent_mail):
    student.status = MembershipStatus.REMOVED

    notify_member(student)

    assert sent_mail == []


def test_teacher_has_toggles_for_shared_plans_only(teacher_client):
    toggles = teacher_client.get("/notification-toggles").json["items"]

    assert {toggle["kind"] for toggle in toggles} == {"planShared"}
