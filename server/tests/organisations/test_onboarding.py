import pytest

from sunslate.config import get_settings
from tests.support.client import create_client
from tests.support.factories import create_session_token, create_user

SCHOOL = {"name": "Maple School", "timezone": "Europe/London"}


@pytest.fixture
def client(database, monkeypatch):
    monkeypatch.setattr(get_settings(), "onboarding_emails", "*")
    return create_client(token=create_session_token(create_user(email="nikhil@school.example")))


def create_organisation(client, **overrides):
    return client.post("/organisation", json={"school": SCHOOL, **overrides})


def test_single_school_makes_the_user_its_manager(client):
    [membership] = create_organisation(client).json["memberships"]

    assert (membership["role"], membership["organisation"]["type"]) == ("schoolManager", "single")
    assert membership["school"].items() >= SCHOOL.items()


def test_group_makes_the_user_its_group_manager(client):
    [membership] = create_organisation(client, groupName="Maple Trust").json["memberships"]

    assert (membership["role"], membership["organisation"]["name"]) == (
        "groupManager",
        "Maple Trust",
    )
    assert [school["name"] for school in membership["schools"]] == ["Maple School"]


@pytest.mark.parametrize(
    ("onboarding_emails", "expected_status"),
    [
        ("", 403),
        ("anikhil@school.example", 403),
        ("head@school.example, Nikhil@School.example", 201),
    ],
)
def test_only_listed_addresses_onboard(client, monkeypatch, onboarding_emails, expected_status):
    monkeypatch.setattr(get_settings(), "onboarding_emails", onboarding_emails)

    assert create_organisation(client).status_code == expected_status


def test_account_tells_whether_onboarding_is_allowed(client, teacher_client):
    assert client.post("/auth/renew").json["canCreateOrganisation"] is True
    assert teacher_client.post("/auth/renew").json["canCreateOrganisation"] is False


def test_repeated_request_creates_no_second_organisation(client):
    create_organisation(client)

    assert create_organisation(client).json["code"] == "onboarding_not_allowed"


@pytest.mark.parametrize("timezone", ["Mars/Olympus", "localtime", ""])
def test_unknown_time_zone_is_refused(client, timezone):
    assert create_organisation(client, school={**SCHOOL, "timezone": timezone}).status_code == 422
