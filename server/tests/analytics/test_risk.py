from datetime import timedelta

import pytest

from sunslate.assignments.assessment_models import AssessmentOverride
from sunslate.clock import get_current_date, get_current_time
from sunslate.extensions import db
from sunslate.submissions.models import SubmissionStatus
from tests.analytics.reports import read_report
from tests.support.analytics_factories import (
    create_assessed_assignment,
    create_progress,
    create_result,
    enrol_new_student,
    get_assessment,
    unenrol_student,
)
from tests.support.factories import create_class, create_enrolment, save_record


@pytest.fixture
def read_standing(teacher_client, school_class):
    return lambda: read_report(teacher_client, f"classes/{school_class.id}")["students"][0]


@pytest.mark.parametrize(("percent", "expected_reasons"), [(49.9, ["lowAverage"]), (50, [])])
def test_average_below_50_is_a_risk(read_standing, assignment, student, percent, expected_reasons):
    create_progress(assignment, student)
    create_result(assignment, student, percent)

    assert read_standing()["riskReasons"] == expected_reasons


@pytest.mark.parametrize(("completed_count", "expected_reasons"), [(2, ["lowCompletion"]), (3, [])])
def test_completion_below_60_is_a_risk(
    read_standing, school_class, student, completed_count, expected_reasons
):
    assignments = [create_assessed_assignment(school_class) for _ in range(5)]
    for assignment in assignments[:completed_count]:
        create_progress(assignment, student)

    assert read_standing()["riskReasons"] == expected_reasons


def test_work_that_is_not_due_is_no_risk(read_standing, school_class):
    create_assessed_assignment(school_class, days_ago=0)

    assert read_standing()["riskReasons"] == []


def test_work_becomes_a_risk_when_its_deadline_passes(read_standing, school_class, clock):
    create_assessed_assignment(school_class, days_ago=0)
    read_standing()

    clock.shift(timedelta(days=3))

    assert read_standing()["riskReasons"] == ["lowCompletion"]


def test_student_without_data_is_not_at_risk(read_standing):
    assert read_standing()["riskReasons"] == []


def test_only_closed_assessments_without_an_attempt_are_missed(
    read_standing, school_class, assignment, student
):
    create_result(assignment, student, 0, status=SubmissionStatus.SUBMITTED)
    create_assessed_assignment(school_class, days_ago=0)
    create_assessed_assignment(school_class, days_ago=7)

    assert read_standing()["missedAssessmentCount"] == 1


def test_extended_assessment_is_not_missed(read_standing, assignment, student):
    override = {
        "assignment_id": assignment.id,
        "assessment_id": get_assessment(assignment).id,
        "student_id": student.id,
        "closes_at": get_current_time() + timedelta(days=1),
    }
    save_record(AssessmentOverride, override)

    assert read_standing()["missedAssessmentCount"] == 0


def test_count_is_null_without_data(manager_client, school_class):
    assert read_report(manager_client, "at-risk") == {
        "count": None,
        "change": None,
        "countsById": {},
    }


def test_school_total_judges_a_student_across_classes(
    manager_client, school, teacher, student, school_class
):
    science_class = create_class(school, [teacher], [student], subject="Science")
    create_result(create_assessed_assignment(school_class, days_ago=0), student, 40)
    create_result(create_assessed_assignment(science_class, days_ago=0), student, 90)

    report = read_report(manager_client, "at-risk")

    assert report["count"] == 0
    assert report["countsById"] == {str(school_class.id): 1, str(science_class.id): 0}


def test_change_compares_with_the_previous_date_range(
    manager_client, school_class, assignment, student
):
    create_progress(create_assessed_assignment(school_class, days_ago=100), student)

    assert read_report(manager_client, "at-risk")["change"] == 1


def test_unenrolled_student_is_not_at_risk(read_standing, school_class, assignment, student):
    create_result(assignment, student, 10)

    unenrol_student(school_class, student)

    assert read_standing()["riskReasons"] == []


def test_re_enrolled_student_is_at_risk_again(read_standing, school_class, assignment, student):
    create_result(assignment, student, 10)
    unenrol_student(school_class, student)

    create_enrolment(school_class, student, enrolled_at=get_current_time())

    assert read_standing()["riskReasons"] == ["lowAverage"]


def test_count_excludes_an_unenrolled_student(
    manager_client, school_class, assignment, student, classmate
):
    create_result(assignment, student, 10)
    create_result(assignment, classmate, 10)

    unenrol_student(school_class, student)

    assert read_report(manager_client, "at-risk")["count"] == 1


def test_student_who_changed_class_counts_for_the_school_only(
    manager_client, school, teacher, school_class, assignment, student
):
    create_result(assignment, student, 10)
    create_class(school, [teacher], [student])
    unenrol_student(school_class, student)

    report = read_report(manager_client, "at-risk")

    assert report["count"] == 1
    assert report["countsById"] == {}


def test_enrolment_in_a_class_without_work_makes_a_former_student_count_again(
    manager_client, school, teacher, school_class, assignment, student
):
    create_result(assignment, student, 10)
    unenrol_student(school_class, student)
    read_report(manager_client, "at-risk")

    create_class(school, [teacher], [student])

    assert read_report(manager_client, "at-risk")["count"] == 1


def test_deleted_assignment_is_no_longer_a_risk(read_standing, assignment):
    read_standing()

    db.session.delete(assignment)
    db.session.commit()

    assert read_standing()["riskReasons"] == []


def test_count_has_the_work_that_has_started_in_each_time_zone(
    group_client, school_class, student, sister_class
):
    # These zones are 25 hours apart, so their dates always differ.
    school_class.school.timezone = "Pacific/Kiritimati"
    sister_class.school.timezone = "Pacific/Pago_Pago"
    start_date = get_current_date(school_class.school.timezone)
    sister_student = enrol_new_student(sister_class)
    create_result(create_assessed_assignment(school_class, 0, start_date=start_date), student, 10)
    create_result(
        create_assessed_assignment(sister_class, 0, start_date=start_date), sister_student, 10
    )

    assert read_report(group_client, "at-risk")["countsById"] == {str(school_class.school_id): 1}
