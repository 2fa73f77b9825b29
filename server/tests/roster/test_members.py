import pytest
from sqlalchemy import select

from sunslate.accounts.invitations import invite_memberships
from sunslate.accounts.models import EmailToken
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.schools.models import MembershipStatus, Role
from tests.support.accounts import create_invited_membership, create_student_with_code
from tests.support.factories import create_class, create_enrolment, create_membership, create_school
from tests.support.roster import RosterClient


@pytest.fixture
def invited_student(school):
    student = create_invited_membership(school, role=Role.STUDENT)
    invite_memberships([student])
    db.session.commit()
    return student


def list_invited_addresses():
    return db.session.scalars(select(EmailToken.email)).all()


def test_member_with_an_address_is_invited(roster):
    response = roster.add_member(email="Nisha@x.example")

    assert response.json["status"] == "invited"
    assert list_invited_addresses() == ["nisha@x.example"]


def test_student_without_an_address_gets_an_access_code(roster):
    response = roster.add_member(role="student", email=None)

    assert roster.get_member(response.json["id"])["hasAccessCode"]


def test_teacher_requires_an_address(roster):
    assert roster.add_member(role="teacher", email=None).status_code == 422


def test_blank_name_is_rejected(roster):
    assert roster.add_member(displayName="  ").status_code == 422


def test_new_member_joins_the_given_classes(roster, school_class):
    response = roster.add_member(classes={"added": [school_class.id]})

    assert [item["code"] for item in roster.get_member(response.json["id"])["classes"]] == ["8A"]


def test_class_of_another_school_cannot_be_joined(roster):
    response = roster.add_member(classes={"added": [create_class(create_school()).id]})

    assert response.json["code"] == "class_unavailable"


def test_address_is_unique_within_a_role(roster, teacher):
    assert roster.add_member(email=teacher.email).json["code"] == "member_email_taken"


def test_address_can_hold_a_second_role(roster, teacher):
    assert roster.add_member(email=teacher.email, role="schoolManager").status_code == 201


def test_external_id_is_unique(roster, school):
    create_membership(school, Role.STUDENT, external_id="7")

    assert roster.add_member(role="student", externalId="7").json["code"] == "external_id_taken"


def test_new_address_replaces_the_invitation(roster, invited_student):
    roster.edit_member(invited_student, email="new@x.example")

    assert list_invited_addresses() == ["new@x.example"]


def test_new_name_keeps_the_invitation(roster, invited_student):
    invitation = roster.get_member(invited_student.id)["invitation"]

    roster.edit_member(invited_student, displayName="Nisha Rao")

    assert roster.get_member(invited_student.id)["invitation"] == invitation


def test_clearing_the_address_replaces_the_invitation_with_an_access_code(roster, invited_student):
    roster.edit_member(invited_student, email=None)

    detail = roster.get_member(invited_student.id)
    assert (detail["invitation"], detail["hasAccessCode"]) == (None, True)
    assert invited_student.status is MembershipStatus.ACTIVE


def test_student_who_is_given_an_address_keeps_the_access_code(roster, school_class):
    student = create_student_with_code(school_class)

    roster.edit_member(student, email="kabir@x.example")

    assert roster.get_member(student.id)["hasAccessCode"]


def test_address_of_a_user_cannot_be_changed(roster, teacher):
    assert roster.edit_member(teacher, email="new@x.example").json["code"] == "email_locked"


def test_role_of_an_invited_member_can_be_changed(roster, invited_student):
    assert roster.edit_member(invited_student, role="teacher").json["role"] == "teacher"


def test_role_of_an_active_student_cannot_be_changed(roster, student):
    assert roster.edit_member(student, role="teacher").json["code"] == "role_locked"


def test_school_manager_cannot_add_a_group_manager(roster):
    assert roster.add_member(role="groupManager").status_code == 403


def test_school_manager_cannot_become_a_group_manager(roster, manager):
    assert roster.edit_member(manager, role="groupManager").status_code == 403


def test_school_manager_cannot_edit_a_group_manager(roster, school):
    group_manager = create_membership(school, Role.GROUP_MANAGER)

    assert roster.edit_member(group_manager, role="viewer").status_code == 403


def test_group_manager_can_promote_a_school_manager(school, manager):
    roster = RosterClient(create_membership(school, Role.GROUP_MANAGER), school)

    roster.edit_member(manager, role="groupManager")

    assert (manager.role, manager.school_id) == (Role.GROUP_MANAGER, None)


def test_last_manager_cannot_be_demoted(roster, manager):
    assert roster.edit_member(manager, role="viewer").json["code"] == "last_manager"


def test_resend_skips_users_and_members_of_other_schools(roster, invited_student, teacher):
    outsider = create_invited_membership(create_school())
    body = {"membershipIds": [invited_student.id, teacher.id, outsider.id]}

    response = roster.send_request("POST", "/invitations", json=body)

    assert response.json["invitationCount"] == 1


@pytest.mark.usefixtures("school_class")
def test_list_is_paginated_by_name(roster):
    page = roster.send_request("GET", "/members?limit=2").json

    assert [member["displayName"] for member in page["items"]] == ["Anaya Rao", "Meera Iyer"]
    assert (page["nextOffset"], page["totalCount"]) == (2, 3)


def test_list_names_only_the_active_classes_of_a_member(roster, school, school_class, student):
    create_enrolment(create_class(school, code="7A", archived_at=get_current_time()), student)

    assert roster.list_members("student")[0]["classCodes"] == [school_class.code]
