"""What a student's responses contain, and when."""

from datetime import timedelta
from decimal import Decimal

import pytest

from sunslate.assessments.models import QuestionType
from sunslate.clock import get_current_time
from sunslate.schools.models import Role
from tests.support.assessment_factories import build_question, create_submission
from tests.support.assessment_requests import build_window, format_time_from_now
from tests.support.factories import create_assignment, create_class, create_membership

AFTER_DUE_DATE = timedelta(days=3)


@pytest.fixture
def assessment(assign_assessment):
    question = build_question(
        QuestionType.SHORT, prompt="PROMPT_MARKER", answer_key=["KEY_MARKER"], points=Decimal(900)
    )
    return assign_assessment([question], show_answers=True)


def read_student_responses(assessment, attempt=None):
    """Return the text of every response that the student can get about `assessment`."""
    paths = [
        "/classes",
        f"/classes/{assessment.assignment.class_id}/assignments",
        "/due-activities",
        "/notifications",
        "/results",
        "/revise",
        f"/assignments/{assessment.assignment.id}",
        assessment.path,
    ]
    responses = [assessment.student_client.get(path) for path in paths]
    assert [response.status_code for response in responses] == [200] * len(paths)
    if attempt:
        responses += [
            assessment.student_client.get(attempt.path),
            assessment.student_client.get(f"{attempt.path}/result"),
            assessment.request_start(),
            attempt.save_answers(),
            attempt.submit_answers(),
        ]
    return "".join(response.text for response in responses)


def test_no_question_is_sent_before_the_attempt_starts(assessment):
    assert "PROMPT_MARKER" not in read_student_responses(assessment)


def test_no_answer_key_is_sent_during_the_attempt(assessment, attempt):
    assert "KEY_MARKER" not in read_student_responses(assessment, attempt)


@pytest.mark.parametrize("secret", ["777.25", "totalScore", "autoScore", "FEEDBACK_MARKER"])
def test_no_grade_is_sent_before_the_release(assessment, secret):
    attempt = assessment.submit_attempt("guess")
    attempt.save_grades(777.25, comment="FEEDBACK_MARKER", feedback="FEEDBACK_MARKER")

    assert secret not in read_student_responses(assessment, attempt)


def test_answer_key_is_revealed_after_the_release_and_the_due_date(assessment, clock):
    attempt = assessment.release_attempt("guess")
    clock.shift(AFTER_DUE_DATE)

    assert attempt.read_result()["items"][0]["answerKey"]["correct"] == ["KEY_MARKER"]


def test_answer_key_is_hidden_before_the_due_date(assessment, teacher_client):
    attempt = assessment.release_attempt("guess")
    teacher_client.put(f"{assessment.path}/window", json=build_window(-2, -1))

    assert "KEY_MARKER" not in read_student_responses(assessment, attempt)


def test_answer_key_is_hidden_before_the_release(assessment, clock):
    attempt = assessment.submit_attempt("guess")
    clock.shift(AFTER_DUE_DATE)

    assert "KEY_MARKER" not in read_student_responses(assessment, attempt)


def test_answer_key_is_hidden_while_the_setting_is_off(assessment, clock):
    attempt = assessment.release_attempt("guess")
    assessment.save_content(showAnswers=False)
    clock.shift(AFTER_DUE_DATE)

    assert "KEY_MARKER" not in read_student_responses(assessment, attempt)


def test_answer_key_is_hidden_while_the_window_is_open(assessment, teacher_client, clock):
    attempt = assessment.release_attempt("guess")
    clock.shift(AFTER_DUE_DATE)
    teacher_client.put(f"{assessment.path}/window", json=build_window())

    assert "KEY_MARKER" not in read_student_responses(assessment, attempt)


def test_answer_key_is_hidden_during_an_extension(assessment, student, clock):
    attempt = assessment.release_attempt("guess")
    assessment.save_override(student, closesAt=format_time_from_now(days=4))
    clock.shift(AFTER_DUE_DATE)

    assert "KEY_MARKER" not in read_student_responses(assessment, attempt)


def test_answer_key_is_hidden_until_every_class_is_done(assessment, school, clock):
    attempt = assessment.release_attempt("guess")
    due_at = get_current_time() + timedelta(days=4)
    create_assignment(assessment.assignment.plan, create_class(school), due_at=due_at)
    clock.shift(AFTER_DUE_DATE)

    assert "KEY_MARKER" not in read_student_responses(assessment, attempt)


def test_answer_after_a_reveal_to_a_classmate_waits_for_the_teacher(
    assessment, attempt, school, clock
):
    create_submission(
        assessment.assignment, assessment.record, create_membership(school, Role.STUDENT)
    )
    clock.shift(AFTER_DUE_DATE)

    attempt.save_answers("KEY_MARKER")

    assert attempt.read_review()["items"][0]["lateAnswers"][0]["status"] == "pending"


def test_reveal_is_remembered_after_another_assignment(assessment, school, teacher_client, clock):
    attempt = assessment.release_attempt("guess")
    clock.shift(AFTER_DUE_DATE)
    attempt.read_result()
    create_assignment(assessment.assignment.plan, create_class(school))

    items = teacher_client.get(f"/plans/{assessment.assignment.plan_id}/assessments").json["items"]

    assert items[0]["hasRevealedAnswers"]
