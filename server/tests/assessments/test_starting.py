from datetime import datetime, timedelta

import pytest
from sqlalchemy import update

from sunslate.classes.models import Enrolment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from tests.support.assessment_requests import build_window, format_time_from_now
from tests.support.client import record_statements


def get_duration(attempt):
    body = attempt.read_attempt()
    return datetime.fromisoformat(body["deadlineAt"]) - datetime.fromisoformat(body["startedAt"])


def test_attempt_ends_at_its_time_limit(attempt):
    assert get_duration(attempt) == timedelta(minutes=10)


def test_attempt_ends_at_closing_time_if_that_is_earlier(assign_assessment):
    closes_at = get_current_time() + timedelta(minutes=4)
    attempt = assign_assessment(time_limit_min=10, closes_at=closes_at).start_attempt()

    assert datetime.fromisoformat(attempt.read_attempt()["deadlineAt"]) == closes_at


def test_assessment_without_a_window_closes_at_the_due_date(assessment):
    assert (
        datetime.fromisoformat(assessment.read_overview()["closesAt"])
        == assessment.assignment.due_at
    )


@pytest.mark.parametrize(
    ("hours", "expected_code"), [((1, 2), "assessment_not_open"), ((-2, -1), "assessment_closed")]
)
def test_attempt_cannot_start_outside_the_window(assessment, teacher_client, hours, expected_code):
    teacher_client.put(f"{assessment.path}/window", json=build_window(*hours))

    assert assessment.request_start().json["code"] == expected_code


def test_removed_assessment_cannot_start(assessment):
    assessment.assignment.plan.activities[0].removed_at = get_current_time()
    db.session.commit()

    assert assessment.request_start().json["code"] == "assessment_closed"


def test_attempt_cannot_start_before_the_assignment(assessment):
    assessment.assignment.start_date += timedelta(days=30)
    db.session.commit()

    assert assessment.request_start().status_code == 403


def test_unenrolled_student_cannot_start(assessment):
    db.session.execute(update(Enrolment).values(unenrolled_at=get_current_time()))
    db.session.commit()

    assert assessment.request_start().status_code == 403


def test_new_attempt_has_a_blank_answer_for_each_question(assessment):
    question_id = str(assessment.record.questions[0].id)

    attempt = assessment.request_start().json

    assert (attempt["answers"], attempt["revisions"]) == ({question_id: []}, {question_id: 0})


def test_start_runs_six_statements_after_authentication(assessment):
    with record_statements() as statements:
        assessment.request_start()

    assert len(statements) == 7


def test_starting_again_resumes_with_the_saved_answers(assessment, attempt):
    attempt.save_answers("c")

    resumed = assessment.request_start().json

    assert (resumed["id"], resumed["answers"]) == (attempt.id, {attempt.question_ids[0]: ["c"]})


def test_attempts_are_limited(assign_assessment):
    assessment = assign_assessment(attempts_allowed=2)
    assessment.submit_attempt()
    assessment.submit_attempt()

    assert assessment.request_start().json["code"] == "no_attempts_left"


def test_start_after_an_expired_attempt_begins_the_next_one(assign_assessment, clock):
    assessment = assign_assessment(time_limit_min=10, attempts_allowed=2)
    assessment.start_attempt()

    clock.shift(timedelta(minutes=10))

    assert assessment.request_start().json["attempt"] == 2


def test_override_grants_another_attempt(assessment, student):
    assessment.submit_attempt()
    assessment.save_override(student, extraAttempts=1)

    assert assessment.request_start().json["attempt"] == 2


def test_override_reopens_a_closed_assessment(assign_assessment, student):
    assessment = assign_assessment(closes_at=get_current_time())
    assessment.save_override(student, closesAt=format_time_from_now(hours=1))

    assert assessment.request_start().status_code == 201


def test_extra_time_extends_the_running_attempt(assessment, attempt, student):
    assessment.save_override(student, extraTimeMin=5)

    assert get_duration(attempt) == timedelta(minutes=15)


def test_later_due_date_extends_the_running_attempt(assign_assessment, teacher_client):
    assessment = assign_assessment()
    attempt = assessment.start_attempt()
    dates = {
        "startDate": str(assessment.assignment.start_date),
        "dueAt": format_time_from_now(days=5),
    }

    teacher_client.put(f"/assignments/{assessment.assignment.id}/dates", json=dates)

    assert get_duration(attempt).days == 5


def test_shorter_time_limit_does_not_shorten_the_running_attempt(assessment, attempt):
    assessment.save_content(timeLimitMin=1)

    assert get_duration(attempt) == timedelta(minutes=10)
