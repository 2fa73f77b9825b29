from datetime import timedelta

import pytest


@pytest.fixture
def expired_attempt(attempt, clock):
    """An attempt with a wrong answer, five minutes after its deadline."""
    attempt.save_answers("a")
    clock.shift(timedelta(minutes=15))
    return attempt


def summarise_review(attempt):
    review = attempt.read_review()
    statuses = [late["status"] for late in review["items"][0]["lateAnswers"]]
    return {"score": review["totalScore"], "is_late": review["isLate"], "late": statuses}


def test_answer_within_the_grace_period_is_on_time(attempt, clock):
    clock.shift(timedelta(minutes=10, seconds=20))

    attempt.save_answers("b")

    assert summarise_review(attempt) == {"score": 2, "is_late": False, "late": []}


def test_answer_after_the_grace_period_is_graded_and_late(attempt, clock):
    clock.shift(timedelta(minutes=10, seconds=31))

    attempt.save_answers("b")

    assert summarise_review(attempt) == {"score": 2, "is_late": True, "late": ["counted"]}


def test_late_submit_counts_the_answers_that_it_carries(expired_attempt):
    expired_attempt.submit_answers("b")

    assert summarise_review(expired_attempt) == {"score": 2, "is_late": True, "late": ["counted"]}


def test_late_submit_without_a_new_value_is_not_late(expired_attempt):
    expired_attempt.submit_answers("a")

    assert summarise_review(expired_attempt) == {"score": 0, "is_late": False, "late": []}


def test_older_late_revision_does_not_overwrite_a_newer_one(expired_attempt):
    expired_attempt.save_answers("b", revision=9)
    expired_attempt.save_answers("c", revision=8)

    assert expired_attempt.read_review()["items"][0]["value"] == ["b"]


def test_teacher_sees_both_values_with_their_times(expired_attempt):
    expired_attempt.save_answers("b")

    item = expired_attempt.read_review()["items"][0]

    assert (item["onTimeValue"], item["lateAnswers"][0]["value"]) == (["a"], ["b"])
    assert item["onTimeReceivedAt"] < item["lateAnswers"][0]["receivedAt"]


def test_discarding_a_late_answer_restores_the_on_time_score(expired_attempt):
    expired_attempt.save_answers("b")

    assert expired_attempt.decide_late_answer(is_counted=False)["totalScore"] == 0


def test_resending_a_discarded_answer_does_not_restore_it(expired_attempt):
    expired_attempt.save_answers("b", revision=9)
    expired_attempt.decide_late_answer(is_counted=False)

    expired_attempt.submit_answers("b", revision=9)

    assert summarise_review(expired_attempt)["late"] == ["discarded"]


def test_answer_after_submit_waits_for_the_teacher(attempt):
    attempt.submit_answers("a")

    attempt.save_answers("b")

    assert summarise_review(attempt) == {"score": 0, "is_late": False, "late": ["pending"]}


def test_answer_after_the_release_waits_for_the_teacher(expired_attempt):
    expired_attempt.release_result()

    expired_attempt.save_answers("b")

    assert summarise_review(expired_attempt) == {"score": 0, "is_late": True, "late": ["pending"]}


def test_accepting_an_answer_changes_the_released_result(expired_attempt, list_notification_kinds):
    expired_attempt.release_result()
    expired_attempt.save_answers("b")

    expired_attempt.decide_late_answer(is_counted=True)

    assert expired_attempt.read_result()["totalScore"] == 2
    assert "resultChanged" in list_notification_kinds()


def test_late_long_answer_has_to_be_graded_again(mixed_assessment, clock):
    attempt = mixed_assessment.start_attempt()
    clock.shift(timedelta(minutes=15))
    attempt.save_grades(None, 0)

    attempt.save_answers("b", "Because 36 + 64 is not 121.")

    assert attempt.read_review()["status"] == "submitted"


def test_release_all_skips_a_late_submission_that_was_not_opened(assessment, expired_attempt):
    expired_attempt.save_answers("b")

    assert assessment.release_all() == {"releasedCount": 0, "skippedCount": 1}


def test_release_all_includes_a_late_submission_that_was_opened(assessment, expired_attempt):
    expired_attempt.save_answers("b")
    expired_attempt.mark_seen()

    assert assessment.release_all() == {"releasedCount": 1, "skippedCount": 0}


def test_answer_that_arrives_while_the_submission_is_opened_stays_unseen(
    assessment, expired_attempt
):
    opened_version = expired_attempt.read_review()["version"]
    expired_attempt.save_answers("b")

    expired_attempt.mark_seen(opened_version)

    assert assessment.read_cell()["hasUnseenAnswers"]


def test_grades_for_a_changed_submission_are_refused(expired_attempt):
    opened_version = expired_attempt.read_review()["version"]
    expired_attempt.save_answers("b")

    response = expired_attempt.save_grades(0, version=opened_version)

    assert response.json["code"] == "submission_changed"
