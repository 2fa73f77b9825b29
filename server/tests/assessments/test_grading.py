import pytest
from sqlalchemy import func, select

from sunslate.extensions import db
from sunslate.usage.models import UsageEvent, UsageEventKind


@pytest.fixture
def attempt(mixed_assessment):
    return mixed_assessment.submit_attempt("b", "Because 36 + 64 is not 121.")


def test_submission_with_a_long_answer_stays_submitted(attempt):
    review = attempt.read_review()

    assert (review["status"], review["autoScore"], review["manualScore"]) == ("submitted", 2, None)


def test_submission_without_a_long_answer_is_graded(assessment):
    assert assessment.submit_attempt("b").read_review()["status"] == "graded"


def test_released_result_totals_automatic_and_manual_points(attempt):
    attempt.save_grades(None, 1)
    attempt.release_result()

    result = attempt.read_result()

    assert (result["totalScore"], result["maxScore"], result["percent"]) == (3, 5, 60)


def test_released_result_has_the_feedback_and_comments(attempt):
    attempt.save_grades(None, 1, comment="Which side?", feedback="Good start.")
    attempt.release_result()

    result = attempt.read_result()

    assert (result["feedback"], result["items"][1]["comment"]) == ("Good start.", "Which side?")


def test_teacher_can_override_automatic_points(attempt):
    assert attempt.save_grades(0.5, 3).json["totalScore"] == 3.5


def test_removing_an_override_restores_automatic_points(attempt):
    attempt.save_grades(0.5, 3)

    assert attempt.save_grades(None, 3).json["totalScore"] == 5


def test_points_cannot_exceed_the_question(attempt):
    assert attempt.save_grades(None, 3.5).status_code == 422


def test_ungraded_submission_cannot_be_released(attempt):
    assert attempt.release_result().json["code"] == "submission_not_graded"


def test_released_answer_cannot_become_ungraded(attempt):
    attempt.save_grades(None, 1)
    attempt.release_result()

    assert attempt.save_grades(None, None).json["code"] == "submission_not_graded"


def test_attempt_in_progress_cannot_be_graded(assessment):
    assert assessment.start_attempt().save_grades(2).json["code"] == "attempt_in_progress"


@pytest.mark.usefixtures("attempt")
def test_release_all_leaves_ungraded_submissions(mixed_assessment):
    assert mixed_assessment.release_all()["releasedCount"] == 0


def test_release_all_leaves_other_assessments(assessment, mixed_assessment):
    assessment.submit_attempt("b")

    assert mixed_assessment.release_all()["releasedCount"] == 0


def test_repeated_release_notifies_once(assessment, list_notification_kinds):
    assessment.release_attempt("b").release_result()

    assert list_notification_kinds() == ["resultReleased"]


def test_recent_feedback_is_distinct_and_newest_first(assign_assessment):
    assessment = assign_assessment(attempts_allowed=3)
    for feedback in ["Check the units", "Check the units", "Show your working"]:
        review = assessment.submit_attempt().save_grades(feedback=feedback).json

    assert review["recentFeedback"] == ["Show your working", "Check the units"]


def test_submission_counts_as_graded_once(attempt):
    attempt.save_grades(None, 1)
    attempt.save_grades(None, 2)
    attempt.release_result()

    is_grading = UsageEvent.kind == UsageEventKind.ASSESSMENT_GRADED
    assert db.session.scalar(select(func.count()).where(is_grading)) == 1


def test_released_result_is_in_revise(assessment, student_client):
    attempt = assessment.release_attempt("b")

    content = student_client.get("/revise").json["items"][0]["content"]

    assert content["result"]["id"] == attempt.id


def test_recent_feedback_omits_long_feedback(assessment):
    feedback = "Anaya, your second step mixes up the hypotenuse and the base."

    review = assessment.submit_attempt().save_grades(feedback=feedback).json

    assert review["recentFeedback"] == []
