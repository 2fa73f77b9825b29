import pytest

from sunslate.plans.models import PlanStatus
from sunslate.schools.models import Role
from tests.support.factories import create_membership, create_plan


def test_list_omits_plans_of_colleagues(teacher_client, school):
    create_plan(create_membership(school, Role.TEACHER))

    assert teacher_client.get("/plans").json["items"] == []


def test_list_is_paginated_newest_first(teacher_client, teacher):
    for title in ["Oldest", "Middle", "Newest"]:
        create_plan(teacher, title=title)

    first_page = teacher_client.get("/plans?limit=2").json
    last_page = teacher_client.get(f"/plans?limit=2&offset={first_page['nextOffset']}").json

    plans = first_page["items"] + last_page["items"]
    assert [plan["title"] for plan in plans] == ["Newest", "Middle", "Oldest"]
    assert last_page["nextOffset"] is None


def list_titles(client, **query):
    return [plan["title"] for plan in client.get("/plans", query_string=query).json["items"]]


@pytest.mark.parametrize(("scope", "expected"), [("mine", ["Current"]), ("archived", ["Old"])])
def test_archived_plans_have_their_own_list(teacher_client, teacher, scope, expected):
    create_plan(teacher, title="Current")
    create_plan(teacher, title="Old", status=PlanStatus.ARCHIVED)

    assert list_titles(teacher_client, scope=scope) == expected


@pytest.mark.parametrize(
    ("search", "expected"),
    [("FRACT", ["Fractions"]), ("9 science", ["Cells"]), ("maths cells", []), ("%", [])],
)
def test_search_matches_every_word(teacher_client, teacher, search, expected):
    create_plan(teacher, title="Fractions", subject="Maths", grade="8")
    create_plan(teacher, title="Cells", subject="Science", grade="9")

    assert list_titles(teacher_client, search=search) == expected
