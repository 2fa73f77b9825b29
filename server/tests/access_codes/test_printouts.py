import re
from datetime import timedelta

import pytest

from sunslate.access_codes import page_routes
from sunslate.clock import get_current_time
from tests.support.accounts import create_student_with_code, get_code
from tests.support.client import create_client, record_statements
from tests.support.factories import create_class, create_school


def request_printout(client, scope, target):
    return client.post("/access-codes/printouts", json={"scope": scope, "targetId": str(target.id)})


def list_printed_codes(url):
    return re.findall("<code>(.+)</code>", create_client().get(url).text)


@pytest.fixture
def printout_url(teacher_client, holder):
    return request_printout(teacher_client, "student", holder).json["url"]


def test_class_printout_has_its_own_codes_in_name_order(teacher_client, school_class, holder):
    classmate = create_student_with_code(school_class, "Aarav Jain")
    create_student_with_code(create_class(school_class.school))

    url = request_printout(teacher_client, "class", school_class).json["url"]

    assert list_printed_codes(url) == [get_code(classmate), get_code(holder)]


def test_student_printout_has_one_code(printout_url, school_class, holder):
    create_student_with_code(school_class)

    assert list_printed_codes(printout_url) == [get_code(holder)]


def test_unenrolled_printout_omits_students_of_active_classes(manager_client, school, holder):
    student = create_student_with_code(create_class(school, archived_at=get_current_time()))

    url = request_printout(manager_client, "unenrolled", holder.school).json["url"]

    assert list_printed_codes(url) == [get_code(student)]


def test_unenrolled_printout_omits_students_of_a_sister_school(manager_client, school):
    sister_school = create_school(school.organisation)
    create_student_with_code(create_class(sister_school, archived_at=get_current_time()))

    assert request_printout(manager_client, "unenrolled", school).json["code"] == "no_access_codes"


def test_teacher_cannot_print_the_codes_of_unenrolled_students(teacher_client, school):
    assert request_printout(teacher_client, "unenrolled", school).status_code == 403


def test_manager_cannot_print_the_codes_of_a_sister_school(manager_client, school):
    sister_school = create_school(school.organisation)

    assert request_printout(manager_client, "unenrolled", sister_school).status_code == 404


def test_printout_links_to_each_batch(teacher_client, school_class, holder, monkeypatch):
    monkeypatch.setattr(page_routes, "BATCH_SIZE", 1)
    classmate = create_student_with_code(school_class, "Aarav Jain")
    url = request_printout(teacher_client, "class", school_class).json["url"]

    links = re.findall(r'href="(\?offset=\d+)"', create_client().get(url).text)

    batches = [list_printed_codes(url + link) for link in links]
    assert batches == [[get_code(classmate)], [get_code(holder)]]


def test_printing_again_changes_no_code(teacher_client, printout_url, holder):
    expected = list_printed_codes(printout_url)

    second_url = request_printout(teacher_client, "student", holder).json["url"]

    assert list_printed_codes(second_url) == expected


def test_classmate_cannot_print_a_code(student_client, holder):
    assert request_printout(student_client, "student", holder).status_code == 403


def test_class_without_codes_has_no_printout(teacher_client, school_class):
    assert request_printout(teacher_client, "class", school_class).json["code"] == "no_access_codes"


def test_link_expires_after_ten_minutes(anonymous_client, printout_url, clock):
    clock.shift(timedelta(minutes=11))

    assert anonymous_client.get(printout_url).status_code == 404


def test_link_ends_with_its_session(anonymous_client, teacher_client, printout_url):
    teacher_client.post("/auth/sign-out")

    assert anonymous_client.get(printout_url).status_code == 404


def test_student_name_is_escaped(anonymous_client, teacher_client, school_class):
    create_student_with_code(school_class, "<i>Zoya</i>")

    url = request_printout(teacher_client, "class", school_class).json["url"]

    assert "&lt;i&gt;Zoya&lt;/i&gt;" in anonymous_client.get(url).text


def test_class_printout_runs_a_fixed_number_of_statements(teacher_client, school_class):
    for _ in range(8):
        create_student_with_code(school_class)
    url = request_printout(teacher_client, "class", school_class).json["url"]

    with record_statements() as statements:
        list_printed_codes(url)

    assert len(statements) <= 5
