from tests.support.factories import create_assignment, create_published_plan


def test_plan_without_assignments_is_deleted(teacher_client, teacher):
    path = f"/plans/{create_published_plan(teacher).id}"

    teacher_client.delete(path)

    assert teacher_client.get(path).status_code == 404


def test_plan_with_assignments_is_archived(teacher_client, teacher, school_class):
    plan = create_published_plan(teacher)
    create_assignment(plan, school_class)

    teacher_client.delete(f"/plans/{plan.id}")

    assert teacher_client.get(f"/plans/{plan.id}").json["status"] == "archived"


def test_archived_plan_stays_readable_by_students(
    teacher_client, student_client, teacher, school_class
):
    assignment = create_assignment(create_published_plan(teacher), school_class)

    teacher_client.delete(f"/plans/{assignment.plan_id}")

    assert len(student_client.get(f"/assignments/{assignment.id}").json["activities"]) == 1
