from datetime import UTC, date, datetime

import pytest

from sunslate.clock import get_current_time
from sunslate.schools.models import Role
from tests.analytics.reports import read_report, request_report
from tests.support.analytics_factories import (
    create_assessed_assignment,
    create_progress,
    create_result,
    enrol_new_student,
    unenrol_student,
)
from tests.support.client import create_client
from tests.support.factories import create_class, create_membership, create_school


@pytest.fixture
def two_schools(assignment, student, sister_class):
    create_result(assignment, student, 80)
    sister_assignment = create_assessed_assignment(sister_class)
    for percent in (30, 40):
        create_result(sister_assignment, enrol_new_student(sister_class), percent)


def read_summary(client, **query):
    return read_report(client, "performance", **query)["summary"]


def read_row_averages(client, **query):
    rows = read_report(client, "performance", **query)["comparison"]["rows"]
    return {row["name"]: row["performance"]["averagePercent"] for row in rows}


def test_group_average_is_the_mean_of_results_and_not_of_schools(group_client, two_schools):
    assert read_summary(group_client)["performance"]["averagePercent"] == 50


def test_group_manager_compares_schools(group_client, two_schools):
    assert read_row_averages(group_client) == {"Hillview": 35, "Riverside": 80}


def test_school_filter_compares_that_schools_classes(group_client, school, two_schools):
    assert read_row_averages(group_client, schoolId=school.id) == {"Maths 8A": 80}


@pytest.mark.parametrize("role", [Role.SCHOOL_MANAGER, Role.VIEWER])
def test_school_role_gets_only_its_school(role, school, two_schools):
    assert read_row_averages(create_client(create_membership(school, role))) == {"Maths 8A": 80}


def test_another_organisation_gets_no_figures(two_schools):
    client = create_client(create_membership(create_school(), Role.GROUP_MANAGER))

    assert read_summary(client)["performance"] == {
        "averagePercent": None,
        "completionPercent": None,
    }


@pytest.mark.parametrize("role", [Role.TEACHER, Role.STUDENT])
def test_dashboard_without_a_school_filter_refuses_other_roles(role, school):
    client = create_client(create_membership(school, role))

    assert request_report(client, "performance").status_code == 403


def test_grade_filter_leaves_other_grades_out(group_client, two_schools):
    assert read_row_averages(group_client, grade="10") == {"Hillview": 35, "Riverside": None}


@pytest.mark.parametrize(("grade", "expected_count"), [("", 3), ("10", 2)])
def test_student_count_follows_the_filter(group_client, two_schools, grade, expected_count):
    comparison = read_report(group_client, "performance", grade=grade)["comparison"]

    assert comparison["studentCount"] == expected_count


def test_filtered_student_count_has_each_enrolled_student_once(
    manager_client, school, teacher, school_class, student, classmate
):
    create_class(school, [teacher], [student], subject="Science")
    unenrol_student(school_class, classmate)

    comparison = read_report(manager_client, "performance", grade="8")["comparison"]

    assert comparison["studentCount"] == 1


def test_subjects_that_differ_in_case_are_one_subject(group_client, two_schools):
    [subject] = read_report(group_client, "performance", subject="MATHS")["subjects"]

    assert (subject["subject"], subject["performance"]["averagePercent"]) == ("Maths", 50)


def test_filter_options_list_each_value_once_in_order(group_client, two_schools):
    assert read_report(group_client, "filters") == {"grades": ["8", "10"], "subjects": ["Maths"]}


def test_change_compares_with_the_previous_date_range(manager_client, school_class, student):
    create_result(create_assessed_assignment(school_class, days_ago=29), student, 71.4)
    create_result(create_assessed_assignment(school_class, days_ago=30), student, 68.2)
    create_result(create_assessed_assignment(school_class, days_ago=60), student, 0)

    assert read_summary(manager_client, dayCount=30)["averageChange"] == 3.2


def test_change_is_null_without_previous_data(manager_client, assignment, student):
    create_progress(assignment, student)

    assert read_summary(manager_client)["completionChange"] is None


def test_trend_places_a_result_on_its_assignments_start_date(manager_client, school_class, student):
    create_result(create_assessed_assignment(school_class, days_ago=1), student, 80)

    trend = read_summary(manager_client, dayCount=3)["trend"]

    assert [point["performance"]["averagePercent"] for point in trend] == [None, 80, None]


def test_preset_ends_on_the_schools_date(clock, manager):
    clock.move_to(datetime(2030, 1, 1, 20, tzinfo=UTC))

    assert read_summary(create_client(manager))["dateRange"]["endDate"] == "2030-01-02"


def test_assignment_that_has_not_started_is_not_counted(manager_client, school_class):
    start_date = create_assessed_assignment(school_class, days_ago=-2).start_date

    summary = read_summary(manager_client, startDate=start_date, endDate=start_date)

    assert summary["performance"]["completionPercent"] is None


def test_archived_class_is_listed_only_with_data(manager_client, school, teacher, student):
    create_class(school, code="Empty", archived_at=get_current_time())
    create_assessed_assignment(
        create_class(school, [teacher], [student], code="7A", archived_at=get_current_time())
    )

    assert list(read_row_averages(manager_client)) == ["Maths 7A"]


@pytest.mark.parametrize(
    "query",
    [
        {"startDate": date(2027, 1, 2), "endDate": date(2027, 1, 1)},
        {"startDate": date(2020, 1, 1), "endDate": date(2027, 1, 1)},
        {"startDate": date.min, "endDate": date.min},
        {"startDate": date(2027, 1, 1)},
        {"dayCount": 0},
        {"subject": "\x00"},
    ],
)
def test_invalid_filter_returns_422(manager_client, query):
    assert request_report(manager_client, "performance", **query).status_code == 422
