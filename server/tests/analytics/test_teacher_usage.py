from datetime import UTC, datetime
from uuid import uuid4

import pytest

from sunslate.schools.models import MembershipStatus, Role
from sunslate.usage.models import UsageEventKind
from tests.analytics.reports import read_report
from tests.support.analytics_factories import create_usage_event
from tests.support.factories import create_membership
from tests.support.requests import build_plan_save

NEW_YEAR = {"startDate": "2026-01-01", "endDate": "2026-01-02"}


@pytest.fixture
def events_around_local_midnight(teacher):
    for hour in (18, 19):
        create_usage_event(
            teacher, UsageEventKind.SIGN_IN, at=datetime(2026, 1, 1, hour, tzinfo=UTC)
        )


def read_active_days(client, **query):
    items = read_report(client, "teachers", **query)["items"]
    return {item["name"]: item["activeDays"] for item in items}


def test_teacher_without_events_in_the_range_has_0_active_days(manager_client, teacher):
    create_usage_event(teacher, UsageEventKind.SIGN_IN, days_ago=7)

    assert read_active_days(manager_client, dayCount=7) == {"Meera Iyer": 0}


def test_events_of_one_day_are_one_active_day(manager_client, teacher):
    create_usage_event(teacher, UsageEventKind.SIGN_IN)
    create_usage_event(teacher, UsageEventKind.SESSION_RUN, grade="8", subject="Maths")
    create_usage_event(teacher, UsageEventKind.SESSION_RUN, grade="9", subject="Maths")

    assert read_report(manager_client, "usage")["totals"] == {
        "plansCreated": 0,
        "sessionsRun": 2,
        "assessmentsGraded": 0,
        "activeDays": 1,
    }


def test_later_event_is_added_to_its_day(manager_client, teacher):
    create_usage_event(teacher, UsageEventKind.PLAN_CREATED)
    read_report(manager_client, "usage")

    create_usage_event(teacher, UsageEventKind.PLAN_CREATED)

    assert read_report(manager_client, "usage")["totals"]["plansCreated"] == 2


def test_days_are_those_of_the_schools_time_zone(manager_client, events_around_local_midnight):
    assert read_active_days(manager_client, **NEW_YEAR) == {"Meera Iyer": 2}


def test_days_follow_a_changed_time_zone(
    manager_client, database, school, events_around_local_midnight
):
    read_active_days(manager_client)

    school.timezone = "UTC"
    database.session.commit()

    assert read_active_days(manager_client, **NEW_YEAR) == {"Meera Iyer": 1}


@pytest.mark.parametrize(
    ("query", "expected_day_count"),
    [
        ({}, 4),
        ({"grade": "8"}, 2),
        ({"subject": "maths"}, 2),
        ({"grade": "8", "subject": "Maths"}, 1),
    ],
)
def test_filters_select_events(manager_client, teacher, query, expected_day_count):
    labels = [(None, None), ("8", "Maths"), ("8", None), ("9", "Maths")]
    for days_ago, (grade, subject) in enumerate(labels):
        create_usage_event(
            teacher, UsageEventKind.PLAN_CREATED, days_ago, grade=grade, subject=subject
        )

    assert read_active_days(manager_client, **query) == {"Meera Iyer": expected_day_count}


def test_subject_filter_lists_only_that_subjects_teachers(manager_client, school, school_class):
    create_membership(school, Role.TEACHER)

    assert read_active_days(manager_client, subject="Maths") == {"Meera Iyer": 0}


def test_removed_teacher_is_listed_only_with_events(manager_client, school):
    create_membership(school, Role.TEACHER, status=MembershipStatus.REMOVED)
    teacher = create_membership(
        school, Role.TEACHER, status=MembershipStatus.REMOVED, display_name="Asha"
    )
    create_usage_event(teacher, UsageEventKind.SIGN_IN)

    assert read_active_days(manager_client) == {"Asha": 1}


def test_students_events_are_not_counted(manager_client, student):
    create_usage_event(student, UsageEventKind.SIGN_IN)

    assert read_report(manager_client, "usage")["totals"]["activeDays"] == 0


def test_sort_applies_before_pagination(group_client, teacher, sister_class):
    create_usage_event(sister_class.teachers[0], UsageEventKind.SIGN_IN)

    first_page = read_active_days(group_client, sortKey="activeDays", isDescending=True, limit=1)

    assert first_page == {"Vikram Sethi": 1}


def test_change_compares_with_the_previous_date_range(manager_client, teacher):
    for days_ago in (6, 7, 13, 14):
        create_usage_event(teacher, UsageEventKind.ASSESSMENT_GRADED, days_ago)

    assert read_report(manager_client, "usage", dayCount=7)["changes"]["assessmentsGraded"] == -1


def test_plan_counts_under_a_subject_entered_after_its_first_save(manager_client, teacher_client):
    path = f"/plans/{uuid4()}"
    teacher_client.put(path, json=build_plan_save(subject=""))
    read_report(manager_client, "usage")

    teacher_client.put(path, json=build_plan_save(version=1, subject="Maths"))

    assert read_report(manager_client, "usage", subject="Maths")["totals"]["plansCreated"] == 1
