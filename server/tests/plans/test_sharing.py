import pytest
from sqlalchemy import select

from sunslate.extensions import db
from sunslate.notifications.models import Notification
from sunslate.plans.models import SharePermission
from sunslate.schools.models import MembershipStatus, Role
from sunslate.usage.models import UsageEvent
from tests.support.accounts import create_invited_membership
from tests.support.client import create_client
from tests.support.factories import (
    create_activity,
    create_assignment,
    create_class,
    create_membership,
    create_plan,
    create_school,
)
from tests.support.plan_factories import create_plan_share
from tests.support.requests import build_assignment_creation, build_plan_save
from tests.support.roster import RosterClient


def share_plan(client, plan, recipient, permission="view"):
    changes = [{"toId": str(recipient.id), "permission": permission}]
    return client.patch(f"/plans/{plan.id}/shares", json={"changes": changes})


def list_shared_permissions(client):
    return [plan["permission"] for plan in client.get("/plans?scope=shared").json["items"]]


def list_colleague_names(client, search=""):
    response = client.get("/colleagues", query_string={"search": search})
    return [colleague["displayName"] for colleague in response.json["items"]]


@pytest.mark.parametrize("permission", ["view", "copy"])
def test_recipient_lists_the_plan_with_its_permission(
    teacher_client, colleague_client, plan, colleague, permission
):
    share_plan(teacher_client, plan, colleague, permission)

    assert list_shared_permissions(colleague_client) == [permission]


def test_permission_can_be_changed(teacher_client, colleague_client, plan, colleague):
    create_plan_share(plan, colleague, SharePermission.COPY)

    share_plan(teacher_client, plan, colleague, "view")

    assert list_shared_permissions(colleague_client) == ["view"]


def test_revoked_share_ends_access(teacher_client, colleague_client, plan, colleague):
    create_plan_share(plan, colleague)

    share_plan(teacher_client, plan, colleague, None)

    assert colleague_client.get(f"/plans/{plan.id}").status_code == 403


def test_recipient_is_notified_once(teacher_client, plan, colleague):
    share_plan(teacher_client, plan, colleague, "view")
    share_plan(teacher_client, plan, colleague, "copy")

    notification = db.session.scalars(select(Notification)).one()
    assert (notification.membership_id, notification.subject_id) == (colleague.id, plan.id)


def test_sharing_records_a_usage_event(teacher_client, plan, colleague):
    share_plan(teacher_client, plan, colleague)

    event = db.session.scalars(select(UsageEvent)).one()
    assert (event.kind, event.subject, event.grade) == ("planShared", "Maths", "8")


@pytest.mark.parametrize("permission", SharePermission)
def test_recipient_has_none_of_the_owners_actions(
    colleague_client, plan, colleague, school, permission
):
    create_plan_share(plan, colleague, permission)
    path = f"/plans/{plan.id}"
    creation = build_assignment_creation(plan, create_class(school, [colleague]))

    responses = [
        colleague_client.put(path, json=build_plan_save(plan)),
        colleague_client.delete(path),
        colleague_client.post("/assignments", json=creation),
        colleague_client.get(f"{path}/shares"),
        colleague_client.put(f"{path}/library", json={"isInLibrary": True}),
        share_plan(colleague_client, plan, create_membership(school, Role.TEACHER)),
    ]

    assert {response.status_code for response in responses} == {403}


def test_recipient_does_not_see_unpublished_additions(colleague_client, plan, colleague):
    create_plan_share(plan, colleague)
    create_activity(plan, published_at=None)

    assert len(colleague_client.get(f"/plans/{plan.id}").json["activities"]) == 1


def test_recipient_sees_the_activities_of_a_draft(colleague_client, teacher, colleague):
    draft = create_plan(teacher)
    create_activity(draft)
    create_plan_share(draft, colleague)

    assert len(colleague_client.get(f"/plans/{draft.id}").json["activities"]) == 1


def test_archived_plan_is_no_longer_shared(
    teacher_client, colleague_client, plan, colleague, school_class
):
    create_plan_share(plan, colleague)
    create_assignment(plan, school_class)

    teacher_client.delete(f"/plans/{plan.id}")

    assert list_shared_permissions(colleague_client) == []


def test_untitled_plan_cannot_be_shared(teacher_client, teacher, colleague):
    response = share_plan(teacher_client, create_plan(teacher, title=""), colleague)

    assert response.json["code"] == "plan_untitled"


def test_only_another_teacher_of_the_group_can_be_a_recipient(
    teacher_client, plan, school, teacher, student, manager, set_group_sharing
):
    set_group_sharing(True)
    removed = create_membership(school, Role.TEACHER, status=MembershipStatus.REMOVED)
    unrelated = create_membership(create_school(), Role.TEACHER)

    codes = {
        share_plan(teacher_client, plan, recipient).json["code"]
        for recipient in [teacher, student, manager, removed, unrelated]
    }

    assert codes == {"not_a_colleague"}


@pytest.mark.parametrize(("is_enabled", "expected_status"), [(True, 200), (False, 422)])
def test_sharing_with_another_school_requires_group_sharing(
    teacher_client, plan, group_colleague, set_group_sharing, is_enabled, expected_status
):
    set_group_sharing(is_enabled)

    assert share_plan(teacher_client, plan, group_colleague).status_code == expected_status


@pytest.mark.parametrize(("is_enabled", "expected_status"), [(True, 200), (False, 404)])
def test_existing_share_with_another_school_follows_group_sharing(
    plan, group_colleague, set_group_sharing, is_enabled, expected_status
):
    create_plan_share(plan, group_colleague)

    set_group_sharing(is_enabled)

    assert create_client(group_colleague).get(f"/plans/{plan.id}").status_code == expected_status


def test_share_can_be_revoked_while_group_sharing_is_off(teacher_client, plan, group_colleague):
    create_plan_share(plan, group_colleague)

    assert share_plan(teacher_client, plan, group_colleague, None).json["items"] == []


@pytest.mark.parametrize(
    ("is_enabled", "expected"), [(False, ["Vikram Sethi"]), (True, ["Vikram Sethi", "Asha Nair"])]
)
@pytest.mark.usefixtures("colleague", "group_colleague", "student", "manager")
def test_colleague_list_follows_group_sharing(
    teacher_client, set_group_sharing, is_enabled, expected
):
    set_group_sharing(is_enabled)

    assert list_colleague_names(teacher_client) == expected


@pytest.mark.parametrize(("search", "expected"), [("SETH", ["Vikram Sethi"]), ("%", [])])
@pytest.mark.usefixtures("colleague")
def test_colleagues_are_searched_by_name(teacher_client, search, expected):
    assert list_colleague_names(teacher_client, search) == expected


def test_share_list_omits_an_invited_teacher_who_became_a_student(
    teacher_client, plan, manager, school
):
    recipient = create_invited_membership(school)
    share_plan(teacher_client, plan, recipient)

    RosterClient(manager, school).edit_member(recipient, role="student")

    assert teacher_client.get(f"/plans/{plan.id}/shares").json["items"] == []
