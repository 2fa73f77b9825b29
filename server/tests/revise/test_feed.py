from datetime import timedelta

import pytest

from sunslate.clock import get_current_date, get_current_time
from sunslate.plans.models import PlanStatus
from tests.support.factories import (
    create_activity,
    create_assignment,
    create_class,
    create_plan,
    create_published_plan,
)


@pytest.fixture
def assign_plan(teacher, school_class):
    def assign(title, day_offset=0, target_class=school_class):
        start_date = get_current_date(target_class.school.timezone) + timedelta(days=day_offset)
        plan = create_published_plan(teacher, title=title)
        return create_assignment(plan, target_class, start_date=start_date)

    return assign


@pytest.fixture
def archived_class(school, student):
    return create_class(school, students=[student], code="7A", archived_at=get_current_time())


def list_titles(client, **query):
    items = client.get("/revise", query_string=query).json["items"]
    return [item["content"]["assignment"]["title"] for item in items]


def test_feed_is_newest_first(student_client, assign_plan):
    assign_plan("Last week", day_offset=-7)
    assign_plan("Today")

    assert list_titles(student_client) == ["Today", "Last week"]


def test_second_page_continues_the_feed(student_client, assign_plan):
    assign_plan("Last week", day_offset=-7)
    assign_plan("Today")

    assert list_titles(student_client, limit=1, offset=1) == ["Last week"]


def test_assignment_is_absent_before_its_start_date(student_client, assign_plan):
    assign_plan("Tomorrow", day_offset=1)

    assert list_titles(student_client) == []


def test_assignment_of_another_class_is_absent(student_client, assign_plan, school):
    other_class = create_class(school)
    assign_plan("Not mine", target_class=other_class)

    assert list_titles(student_client, classId=other_class.id) == []


def test_archived_class_can_be_selected(student_client, assign_plan, archived_class):
    assign_plan("This term")
    assign_plan("Last term", target_class=archived_class)

    assert list_titles(student_client, classId=archived_class.id) == ["Last term"]


def test_archived_classes_are_listed_last(student_client, archived_class, school_class):
    classes = student_client.get("/revise/classes").json["items"]

    assert [item["code"] for item in classes] == ["8A", "7A"]


def test_archived_plan_stays(student_client, teacher, school_class):
    plan = create_plan(teacher, status=PlanStatus.ARCHIVED)
    create_activity(plan)
    create_assignment(plan, school_class)

    assert list_titles(student_client) == ["Fractions"]


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [("RATIO", ["Ratios"]), ("ladder", ["Triangles"]), ("%", [])],
)
def test_search_matches_plan_and_activity_titles(
    student_client, assign_plan, search, expected_titles
):
    assign_plan("Ratios")
    create_activity(assign_plan("Triangles").plan, title="The ladder problem")

    assert list_titles(student_client, search=search) == expected_titles


@pytest.mark.parametrize("path", ["/revise", "/assignments/{id}"])
def test_activity_removed_after_assigning_stays(student_client, assign_plan, path):
    assignment = assign_plan("Triangles")
    create_activity(assignment.plan, title="Old worksheet", removed_at=get_current_time())

    assert "Old worksheet" in student_client.get(path.format(id=assignment.id)).text


@pytest.mark.parametrize("path", ["/revise", "/assignments/{id}"])
def test_activity_removed_before_assigning_is_absent(student_client, assign_plan, path):
    removed_at = get_current_time()
    assignment = assign_plan("Triangles")
    create_activity(assignment.plan, title="Old worksheet", removed_at=removed_at)

    assert "Old worksheet" not in student_client.get(path.format(id=assignment.id)).text


def test_unpublished_activity_is_not_searched(student_client, assign_plan):
    create_activity(assign_plan("Triangles").plan, title="Surprise", published_at=None)

    assert list_titles(student_client, search="Surprise") == []
