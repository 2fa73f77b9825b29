import pytest
from sqlalchemy import select

from sunslate.classes.models import Enrolment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.schools.models import Role
from tests.support.factories import create_class, create_membership, create_school


def build_slot(start_time, end_time):
    return {"weekday": 1, "startTime": start_time, "endTime": end_time}


def list_member_names(roster, class_id):
    return [member["displayName"] for member in roster.get_class(class_id)["members"]]


def list_enrolments(student):
    statement = select(Enrolment).where(Enrolment.student_id == student.id)
    return db.session.scalars(statement.order_by(Enrolment.enrolled_at)).all()


def test_new_class_has_its_teachers_and_students(roster, teacher, student):
    response = roster.add_class(members={"added": [teacher.id, student.id]})

    assert list_member_names(roster, response.json["id"]) == ["Anaya Rao", "Meera Iyer"]


@pytest.mark.usefixtures("school_class")
def test_labels_take_the_spelling_of_existing_classes(roster):
    created = roster.add_class(subject="MATHS", term="term 2").json

    assert (created["subject"], created["term"]) == ("Maths", "Term 2")


def test_label_that_no_other_class_uses_can_be_respelled(roster, school_class):
    assert roster.edit_class(school_class, subject="MATHS").json["subject"] == "MATHS"


@pytest.mark.usefixtures("school_class")
def test_code_is_unique_regardless_of_case(roster):
    assert roster.add_class(code="8a").json["code"] == "class_code_taken"


def test_code_of_an_archived_class_can_be_reused(roster, school):
    create_class(school, code="8A", archived_at=get_current_time())

    assert roster.add_class(code="8A").status_code == 201


def test_member_of_another_school_cannot_be_added(roster, school):
    outsider = create_membership(create_school(school.organisation), Role.STUDENT)

    assert roster.add_class(members={"added": [outsider.id]}).json["code"] == "member_unavailable"


def test_class_of_another_school_is_not_found(roster):
    assert roster.edit_class(create_class(create_school())).status_code == 404


def test_edit_keeps_members_that_it_does_not_name(roster, school_class, teacher):
    roster.edit_class(school_class, members={"removed": [teacher.id]})

    assert list_member_names(roster, school_class.id) == ["Anaya Rao"]


def test_returning_student_has_two_enrolment_periods(roster, school_class, student):
    roster.edit_class(school_class, members={"removed": [student.id]})
    roster.edit_class(school_class, members={"added": [student.id]})

    earlier, current = list_enrolments(student)
    assert earlier.unenrolled_at <= current.enrolled_at
    assert current.unenrolled_at is None


def test_adding_an_enrolled_student_keeps_the_enrolment(roster, school_class, student):
    enrolments = list_enrolments(student)

    roster.edit_class(school_class, members={"added": [student.id]})

    assert list_enrolments(student) == enrolments


@pytest.mark.parametrize(
    ("timetable", "expected_status"),
    [
        ([build_slot("09:00", "10:00"), build_slot("10:00", "11:00")], 201),
        ([build_slot("09:00", "10:00"), build_slot("09:30", "11:00")], 422),
        ([build_slot("10:00", "09:00")], 422),
        ([build_slot("09:00Z", "10:00")], 422),
    ],
    ids=["adjacent", "overlapping", "reversed", "with offset"],
)
def test_timetable_is_validated(roster, timetable, expected_status):
    assert roster.add_class(timetable=timetable).status_code == expected_status


def test_archived_class_moves_to_the_archived_list(roster, school_class):
    roster.send_request("POST", f"/classes/{school_class.id}/archive")

    assert (roster.list_class_codes(), roster.list_class_codes(isArchived=True)) == ([], ["8A"])


def test_archived_class_cannot_be_edited(roster, school):
    archived_class = create_class(school, archived_at=get_current_time())

    assert roster.edit_class(archived_class).json["code"] == "class_unavailable"


@pytest.mark.usefixtures("school_class")
def test_restore_fails_while_the_code_is_in_use(roster, school):
    archived_class = create_class(school, code="8A", archived_at=get_current_time())

    response = roster.send_request("POST", f"/classes/{archived_class.id}/restore")

    assert response.json["code"] == "class_code_taken"


def test_copy_has_the_members_and_timetable_of_the_original(roster, school_class):
    roster.edit_class(school_class, timetable=[build_slot("09:00", "10:00")])

    copy = roster.get_class(roster.copy_class(school_class).json["id"])

    original = roster.get_class(school_class.id)
    assert (copy["members"], copy["timetable"]) == (original["members"], original["timetable"])


@pytest.mark.parametrize(("archive_original", "expected_status"), [(True, 201), (False, 409)])
def test_copy_keeps_the_code_only_if_the_original_is_archived(
    roster, school_class, archive_original, expected_status
):
    response = roster.copy_class(school_class, code="8A", archiveOriginal=archive_original)

    assert response.status_code == expected_status


@pytest.mark.usefixtures("school_class")
def test_list_is_paginated_by_grade(roster):
    roster.add_class(code="10A", grade="10")

    page = roster.send_request("GET", "/classes?limit=1").json

    assert [item["code"] for item in page["items"]] == ["8A"]
    assert (page["nextOffset"], page["totalCount"]) == (1, 2)
