import pytest

from sunslate.clock import get_current_time
from sunslate.schools.models import MembershipStatus, Role
from tests.support.client import create_client
from tests.support.factories import create_class, create_membership


@pytest.fixture
def client(school):
    return create_client(create_membership(school, Role.GROUP_MANAGER))


def get_membership(client):
    return client.post("/auth/renew").json["memberships"][0]


def test_added_school_is_in_the_group_managers_scope(client):
    client.post("/schools", json={"name": "Hillview", "timezone": "Asia/Dubai"})

    assert [school["name"] for school in get_membership(client)["schools"]] == [
        "Riverside",
        "Hillview",
    ]


def test_school_name_is_unique_in_the_group_regardless_of_case(client):
    response = client.post("/schools", json={"name": " RIVERSIDE", "timezone": "Asia/Dubai"})

    assert response.json["code"] == "school_name_taken"


def test_time_zone_change_reaches_the_schools_members(client, school, teacher_client):
    client.put(f"/schools/{school.id}", json={"name": "Riverside", "timezone": "Asia/Dubai"})

    assert get_membership(teacher_client)["school"]["timezone"] == "Asia/Dubai"


@pytest.mark.parametrize("expected", [True, False])
def test_group_sharing_is_switched(client, teacher_client, expected):
    client.patch("/organisation", json={"groupSharing": not expected})

    client.patch("/organisation", json={"groupSharing": expected})

    assert get_membership(teacher_client)["organisation"]["groupSharing"] is expected


def test_renaming_the_group_keeps_group_sharing(client):
    client.patch("/organisation", json={"groupSharing": True})

    organisation = client.patch("/organisation", json={"name": "Maple Trust"}).json

    assert (organisation["name"], organisation["groupSharing"]) == ("Maple Trust", True)


@pytest.mark.usefixtures("school_class")
def test_counts_exclude_removed_members_and_archived_classes(client, school):
    create_membership(school, Role.STUDENT, status=MembershipStatus.REMOVED)
    create_class(school, archived_at=get_current_time())

    [overview] = client.get("/schools").json["items"]

    assert (overview["classCount"], overview["teacherCount"], overview["studentCount"]) == (1, 1, 1)
