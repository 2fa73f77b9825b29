from tests.support.factories import create_class, create_plan
from tests.support.requests import build_assignment_creation


def assign_plan(client, plan, *classes, **overrides):
    return client.post("/assignments", json=build_assignment_creation(plan, *classes, **overrides))


def test_one_request_assigns_several_classes(teacher_client, teacher, plan, school):
    classes = [create_class(school, [teacher]) for _ in range(2)]

    response = assign_plan(teacher_client, plan, *classes)

    assert [item["classId"] for item in response.json["items"]] == [str(c.id) for c in classes]


def test_draft_cannot_be_assigned(teacher_client, teacher, school_class):
    response = assign_plan(teacher_client, create_plan(teacher), school_class)

    assert response.json["code"] == "plan_not_published"


def test_class_of_another_teacher_cannot_be_assigned(teacher_client, plan, school):
    assert assign_plan(teacher_client, plan, create_class(school)).status_code == 403


def test_plan_cannot_be_assigned_twice_to_a_class(teacher_client, assignment):
    response = assign_plan(teacher_client, assignment.plan, assignment.school_class)

    assert response.json["code"] == "already_assigned"


def test_due_date_before_start_date_is_refused(teacher_client, plan, school_class):
    dates = {"startDate": "2027-03-02", "dueAt": "2027-03-01T23:59:00+05:30"}

    response = assign_plan(teacher_client, plan, school_class, **dates)

    assert response.json["code"] == "due_before_start"


def test_dates_are_compared_in_the_school_time_zone(teacher_client, plan, school_class):
    dates = {"startDate": "2027-03-02", "dueAt": "2027-03-01T20:00:00Z"}

    assert assign_plan(teacher_client, plan, school_class, **dates).status_code == 201
