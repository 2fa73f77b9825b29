from sunslate.plans.models import PlanStatus
from tests.support.factories import create_assignment, create_plan, create_published_plan
from tests.support.plan_factories import create_plan_share
from tests.support.requests import build_plan_save


def test_plan_without_assignments_is_deleted(teacher_client, teacher):
    path = f"/plans/{create_published_plan(teacher).id}"

    teacher_client.delete(path)

    assert teacher_client.get(path).status_code == 404


def test_plan_with_assignments_is_archived(teacher_client, teacher, school_class):
    plan = create_published_plan(teacher)
    create_assignment(plan, school_class)

    teacher_client.delete(f"/plans/{plan.id}")

    assert teacher_client.get(f"/plans/{plan.id}").json["status"] == "archived"


def test_last_archived_plan_is_listed_first(teacher_client, teacher, school_class):
    older_plan, newer_plan = create_published_plan(teacher), create_published_plan(teacher)
    for plan in (newer_plan, older_plan):
        create_assignment(plan, school_class)
        teacher_client.delete(f"/plans/{plan.id}")

    archived_plans = teacher_client.get("/plans?scope=archived").json["items"]

    assert archived_plans[0]["id"] == str(older_plan.id)


def test_archived_plan_stays_readable_by_students(
    teacher_client, student_client, teacher, school_class
):
    assignment = create_assignment(create_published_plan(teacher), school_class)

    teacher_client.delete(f"/plans/{assignment.plan_id}")

    assert len(student_client.get(f"/assignments/{assignment.id}").json["activities"]) == 1


def test_shared_plan_without_assignments_is_deleted(teacher_client, plan, colleague):
    create_plan_share(plan, colleague)

    assert teacher_client.delete(f"/plans/{plan.id}").json == {"isArchived": False}


def test_archived_plan_cannot_be_edited(teacher_client, teacher):
    plan = create_plan(teacher, status=PlanStatus.ARCHIVED)

    response = teacher_client.put(f"/plans/{plan.id}", json=build_plan_save(plan))

    assert response.json["code"] == "plan_archived"


def test_restored_plan_is_published(teacher_client, teacher):
    plan = create_plan(teacher, status=PlanStatus.ARCHIVED)

    assert teacher_client.post(f"/plans/{plan.id}/restore").json["status"] == "published"


def test_restoring_does_not_publish_a_draft(teacher_client, teacher):
    plan = create_plan(teacher)

    assert teacher_client.post(f"/plans/{plan.id}/restore").json["status"] == "draft"
