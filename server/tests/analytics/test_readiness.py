from datetime import timedelta

import pytest
from sqlalchemy import select

from sunslate.notifications.models import Notification
from sunslate.plans.models import ActivityPhase, PlanStatus
from sunslate.submissions.models import SubmissionStatus
from tests.support.analytics_factories import (
    create_assessed_assignment,
    create_progress,
    create_result,
    enrol_new_student,
)
from tests.support.assessment_factories import build_question, create_assessment, create_submission
from tests.support.factories import create_activity, create_assignment, create_plan


@pytest.fixture
def read_readiness(teacher_client, school_class):
    return lambda: teacher_client.get(f"/classes/{school_class.id}/readiness").json["current"]


def list_names(students):
    return [student["displayName"] for student in students]


def send_reminder(client, assignment):
    return client.post(f"/assignments/{assignment.id}/reminders")


def test_students_are_grouped_by_progress(
    read_readiness, school_class, assignment, student, classmate
):
    create_progress(assignment, student)
    create_progress(assignment, classmate, percent=40)
    enrol_new_student(school_class, "Zoya Ali")

    readiness = read_readiness()

    assert (readiness["finishedCount"], readiness["studentCount"]) == (1, 3)
    assert list_names(readiness["inProgress"]) == ["Dev Kapoor"]
    assert list_names(readiness["notStarted"]) == ["Zoya Ali"]


def test_attempt_in_progress_counts_as_started(read_readiness, assignment, student, classmate):
    assessment = create_assessment(assignment.plan)
    create_submission(assignment, assessment, student, status=SubmissionStatus.IN_PROGRESS)

    assert list_names(read_readiness()["inProgress"]) == ["Anaya Rao"]


def test_latest_started_assignment_with_home_activities_is_summarised(
    read_readiness, teacher, school_class, assignment
):
    create_assessed_assignment(school_class, days_ago=14)
    create_assessed_assignment(school_class, days_ago=-1)
    plan = create_plan(teacher, status=PlanStatus.PUBLISHED)
    create_activity(plan, phase=ActivityPhase.CLASS)
    create_assignment(plan, school_class)

    assert read_readiness()["assignment"]["id"] == str(assignment.id)


def test_class_without_assignments_has_no_summary(read_readiness):
    assert read_readiness() is None


def test_most_missed_question_includes_unreleased_attempts(read_readiness, assignment, student):
    questions = [build_question(prompt=prompt) for prompt in ("Easy", "Hard", "Medium")]
    assessment = create_assessment(assignment.plan, questions)
    create_submission(assignment, assessment, student, [2, 0, 1], status=SubmissionStatus.GRADED)

    assert read_readiness()["mostMissedQuestion"]["prompt"] == "Hard"


def test_most_missed_question_ignores_class_assessments(read_readiness, assignment, student):
    create_submission(assignment, create_assessment(assignment.plan), student)
    create_result(assignment, student, 10)

    assert read_readiness()["mostMissedQuestion"] is None


def test_reminder_notifies_only_unfinished_students(
    teacher_client, database, assignment, student, classmate
):
    create_progress(assignment, student)

    response = send_reminder(teacher_client, assignment)

    assert response.json == {"recipientCount": 1}
    assert database.session.scalars(select(Notification.membership_id)).all() == [classmate.id]


@pytest.mark.parametrize(("delay_minutes", "expected_status"), [(59, 409), (61, 201)])
def test_reminders_are_an_hour_apart(
    teacher_client, assignment, clock, delay_minutes, expected_status
):
    send_reminder(teacher_client, assignment)

    clock.shift(timedelta(minutes=delay_minutes))

    assert send_reminder(teacher_client, assignment).status_code == expected_status


def test_reminder_is_refused_before_the_start_date(teacher_client, school_class):
    assignment = create_assessed_assignment(school_class, days_ago=-1)

    assert send_reminder(teacher_client, assignment).json["code"] == "reminder_before_start"


def test_reminder_is_refused_for_an_archived_class(
    teacher_client, manager_client, school, assignment
):
    manager_client.post(f"/schools/{school.id}/classes/{assignment.class_id}/archive")

    assert send_reminder(teacher_client, assignment).json["code"] == "class_archived"
