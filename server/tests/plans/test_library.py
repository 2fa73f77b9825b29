import pytest

from sunslate.schools.models import Role
from tests.support.client import create_client
from tests.support.factories import (
    create_assignment,
    create_membership,
    create_plan,
    create_published_plan,
    create_school,
)


@pytest.fixture
def library_plan(teacher):
    return create_published_plan(teacher, is_in_library=True)


def count_library_plans(client):
    return len(client.get("/plans?scope=library").json["items"])


@pytest.mark.parametrize(("fields", "expected_count"), [({}, 0), ({"isInLibrary": True}, 1)])
def test_publishing_adds_a_plan_only_on_request(
    teacher_client, colleague_client, plan, fields, expected_count
):
    teacher_client.post(f"/plans/{plan.id}/publish", json={"version": 1, **fields})

    assert count_library_plans(colleague_client) == expected_count


def test_owner_removes_a_plan_from_the_library(teacher_client, colleague_client, library_plan):
    teacher_client.put(f"/plans/{library_plan.id}/library", json={"isInLibrary": False})

    assert count_library_plans(colleague_client) == 0


def test_draft_cannot_be_added(teacher_client, teacher):
    path = f"/plans/{create_plan(teacher).id}/library"

    assert teacher_client.put(path, json={"isInLibrary": True}).json["code"] == "plan_not_published"


def test_archiving_removes_a_plan(teacher_client, colleague_client, library_plan, school_class):
    create_assignment(library_plan, school_class)

    teacher_client.delete(f"/plans/{library_plan.id}")

    assert count_library_plans(colleague_client) == 0


@pytest.mark.parametrize(("is_enabled", "expected_count"), [(True, 1), (False, 0)])
@pytest.mark.usefixtures("library_plan")
def test_library_spans_the_group_only_with_group_sharing(
    group_colleague, set_group_sharing, is_enabled, expected_count
):
    set_group_sharing(is_enabled)

    assert count_library_plans(create_client(group_colleague)) == expected_count


def test_library_omits_other_organisations(teacher_client, set_group_sharing):
    set_group_sharing(True)
    create_published_plan(create_membership(create_school(), Role.TEACHER), is_in_library=True)

    assert count_library_plans(teacher_client) == 0


@pytest.mark.parametrize("role", sorted(set(Role) - {Role.TEACHER}))
def test_only_teachers_read_a_library_plan(library_plan, school, role):
    client = create_client(create_membership(school, role))

    assert client.get(f"/plans/{library_plan.id}").status_code == 403
