import pytest

from sunslate.schools.models import Role
from tests.support.accounts import create_invited_membership
from tests.support.client import create_client
from tests.support.factories import (
    create_membership,
    create_plan,
    create_school,
    create_session_token,
)
from tests.support.roster import RosterClient


def test_removed_member_loses_access_at_once(roster, teacher, teacher_client):
    roster.remove_member(teacher)

    assert teacher_client.get("/plans").json["code"] == "membership_required"


def test_removal_disconnects_the_socket(roster, teacher, connect_socket):
    socket = connect_socket(create_session_token(teacher.user))

    roster.remove_member(teacher)

    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_removed_members_leave_their_classes(roster, school_class, teacher, student):
    roster.remove_member(teacher)
    roster.remove_member(student)

    assert roster.get_class(school_class.id)["members"] == []


def test_address_of_a_removed_member_can_be_invited_again(roster, teacher):
    roster.remove_member(teacher)

    assert roster.add_member(email=teacher.email).status_code == 201


def test_member_of_a_sister_school_is_not_found(roster, school):
    outsider = create_membership(create_school(school.organisation), Role.TEACHER)

    assert roster.remove_member(outsider).status_code == 404


def test_plans_go_to_the_recipient(roster, school, teacher):
    create_plan(teacher, title="Fractions")
    recipient = create_membership(school, Role.TEACHER)

    roster.remove_member(teacher, planRecipientId=recipient.id)

    plans = create_client(recipient).get("/plans").json["items"]
    assert [plan["title"] for plan in plans] == ["Fractions"]


@pytest.mark.parametrize("recipient_fixture", ["student", "teacher"])
def test_plan_recipient_must_be_another_teacher(roster, teacher, request, recipient_fixture):
    recipient = request.getfixturevalue(recipient_fixture)

    response = roster.remove_member(teacher, planRecipientId=recipient.id)

    assert response.json["code"] == "invalid_plan_recipient"


def test_last_active_manager_cannot_be_removed(roster, school, manager):
    create_invited_membership(school, role=Role.SCHOOL_MANAGER)

    assert roster.remove_member(manager).json["code"] == "last_manager"


def test_school_manager_can_leave_a_school_that_has_a_group_manager(roster, school, manager):
    create_membership(school, Role.GROUP_MANAGER)

    assert roster.remove_member(manager).status_code == 204


@pytest.mark.usefixtures("manager")
def test_last_group_manager_cannot_be_removed(school):
    group_manager = create_membership(school, Role.GROUP_MANAGER)

    response = RosterClient(group_manager, school).remove_member(group_manager)

    assert response.json["code"] == "last_manager"


def test_school_manager_cannot_remove_a_group_manager(roster, school):
    assert roster.remove_member(create_membership(school, Role.GROUP_MANAGER)).status_code == 403
