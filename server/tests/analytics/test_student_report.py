import pytest

from sunslate.schools.models import Role
from tests.analytics.reports import read_report
from tests.support.analytics_factories import create_assessed_assignment, create_result
from tests.support.factories import create_class, create_membership


@pytest.fixture
def science_class(school, student, assignment):
    colleague = create_membership(school, Role.TEACHER)
    school_class = create_class(school, [colleague], [student], subject="Science")
    create_result(assignment, student, 80)
    create_result(create_assessed_assignment(school_class), student, 40)
    return school_class


def read_average(client, student, **query):
    report = read_report(client, f"students/{student.id}", **query)
    return report["summary"]["performance"]["averagePercent"]


def test_result_comes_with_the_class_average(teacher_client, assignment, student, classmate):
    create_result(assignment, student, 80)
    create_result(assignment, classmate, 50)

    [result] = read_report(teacher_client, f"students/{student.id}")["assignments"][0]["results"]

    assert (result["percent"], result["classAveragePercent"]) == (80, 65)


def test_manager_gets_all_of_the_students_classes(manager_client, student, science_class):
    assert read_average(manager_client, student) == 60


def test_class_filter_leaves_other_classes_out(manager_client, student, science_class):
    assert read_average(manager_client, student, classId=science_class.id) == 40


def test_teacher_gets_nothing_of_a_colleagues_class(teacher_client, student, science_class):
    assert str(science_class.id) not in str(read_report(teacher_client, f"students/{student.id}"))


def test_teacher_cannot_select_a_colleagues_class(teacher_client, student, science_class):
    assert read_average(teacher_client, student, classId=science_class.id) is None
