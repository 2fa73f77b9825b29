import pytest

from sunslate.submissions.models import SubmissionStatus
from tests.analytics.reports import read_report
from tests.support.analytics_factories import create_result, enrol_new_student, unenrol_student


@pytest.fixture
def read_class_report(teacher_client, school_class):
    return lambda: read_report(teacher_client, f"classes/{school_class.id}")


def test_highest_released_attempt_is_the_result(read_class_report, assignment, student):
    create_result(assignment, student, 70, attempt=1)
    create_result(assignment, student, 40, attempt=2)
    create_result(assignment, student, 90, attempt=3, status=SubmissionStatus.GRADED)

    [assessment] = read_class_report()["assessments"]

    assert (assessment["resultCount"], assessment["averagePercent"]) == (1, 70)


def test_average_is_the_mean_of_results_rounded_half_up(
    read_class_report, assignment, student, classmate
):
    create_result(assignment, student, 6.25)
    create_result(assignment, classmate, 6.2)

    assert read_class_report()["assessments"][0]["averagePercent"] == 6.3


def test_distribution_bins_include_their_lower_bound_and_100(
    read_class_report, school_class, assignment
):
    for percent in (0, 9.9, 10, 90, 100):
        create_result(assignment, enrol_new_student(school_class), percent)

    assert read_class_report()["distribution"] == [2, 1, 0, 0, 0, 0, 0, 0, 0, 2]


def test_results_of_an_unenrolled_student_stay(
    read_class_report, school_class, assignment, student
):
    create_result(assignment, student, 70)
    unenrol_student(school_class, student)

    [standing] = read_class_report()["students"]

    assert standing["isEnrolled"] is False
    assert standing["performance"] == {"averagePercent": 70, "completionPercent": None}
