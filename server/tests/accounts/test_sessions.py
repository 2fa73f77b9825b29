from datetime import timedelta

from sqlalchemy import func, select

from sunslate.schools.models import MembershipStatus, Role
from sunslate.usage.models import UsageEvent
from tests.support.client import create_client
from tests.support.factories import create_membership, create_session_token


def test_sign_out_revokes_the_token(teacher_client):
    teacher_client.post("/auth/sign-out")

    assert teacher_client.get("/plans").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(teacher_client, teacher):
    create_client(teacher).post("/auth/sign-out")

    assert teacher_client.get("/plans").status_code == 200


def test_session_expires_after_30_idle_days(teacher_client, clock):
    clock.shift(timedelta(days=31))

    assert teacher_client.get("/plans").status_code == 401


def test_renewal_postpones_the_expiry(teacher_client, clock):
    clock.shift(timedelta(days=20))
    teacher_client.post("/auth/renew")
    clock.shift(timedelta(days=20))

    assert teacher_client.get("/plans").status_code == 200


def test_renewal_records_one_sign_in_per_school_day(teacher, database, clock):
    clock.move_to("2027-01-11T00:10+05:30")
    client = create_client(teacher)

    for local_time in ["2027-01-11T00:10", "2027-01-11T23:50", "2027-01-12T00:10"]:
        clock.move_to(f"{local_time}+05:30")
        client.post("/auth/renew")

    assert database.session.scalar(select(func.count(UsageEvent.id))) == 2


def test_removed_membership_loses_access_at_once(teacher_client, teacher, database):
    teacher.status = MembershipStatus.REMOVED
    database.session.commit()

    assert teacher_client.get("/plans").json["code"] == "membership_required"


def test_membership_header_selects_the_role(teacher, school):
    viewer = create_membership(school, Role.VIEWER, user=teacher.user)

    assert create_client(viewer).get("/plans").status_code == 403


def test_membership_of_another_user_is_refused(teacher, student):
    client = create_client(teacher, token=create_session_token(student.user))

    assert client.get("/plans").json["code"] == "membership_required"


def test_sign_out_on_other_devices_keeps_only_this_session(teacher_client, teacher):
    other_client = create_client(teacher)

    teacher_client.post("/auth/sign-out-others")

    assert other_client.get("/plans").status_code == 401
    assert teacher_client.get("/plans").status_code == 200


def test_remember_cookie_is_ignored(teacher_client):
    teacher_client.set_cookie("remember_token", "1|abc")

    assert teacher_client.get("/plans").status_code == 200
