"""In each race, the second request starts while the first still holds its locks."""

from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from threading import Event

from sqlalchemy import event, func, select, text

from sunslate.extensions import db
from sunslate.submissions.models import Submission
from sunslate.submissions.tasks import submit_expired_attempts
from sunslate.usage.models import UsageEvent, UsageEventKind
from tests.support.assessment_factories import build_question
from tests.support.assessment_requests import (
    build_assessment_save,
    build_question_content,
    build_window,
)

TIMEOUT_SECONDS = 20
HAS_BLOCKED_BACKEND = text(
    "SELECT count(*) > 0 FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def run_overlapping(first, second):
    """Hold back the commit of `first` until `second` waits for a lock or has finished."""
    is_committing, may_commit = Event(), Event()

    @event.listens_for(db.engine, "commit", once=True)
    def delay_commit(_connection):
        is_committing.set()
        may_commit.wait(TIMEOUT_SECONDS)

    monitor = db.engine.connect().execution_options(isolation_level="AUTOCOMMIT")
    with ThreadPoolExecutor() as executor, monitor:
        first_future = executor.submit(first)
        assert is_committing.wait(TIMEOUT_SECONDS)
        second_future = executor.submit(second)
        while not (second_future.done() or monitor.scalar(HAS_BLOCKED_BACKEND)):
            pass
        may_commit.set()
        return first_future.result(), second_future.result()


def test_two_simultaneous_starts_get_the_same_attempt(assign_assessment):
    assessment = assign_assessment(attempts_allowed=2)

    first, second = run_overlapping(assessment.request_start, assessment.request_start)

    assert first.json["id"] == second.json["id"]


def test_double_submit_submits_once(attempt):
    def submit_answer():
        return attempt.submit_answers("b", revision=1)

    first, second = run_overlapping(submit_answer, submit_answer)

    is_completion = UsageEvent.kind == UsageEventKind.ACTIVITY_COMPLETED
    assert first.json["submittedAt"] == second.json["submittedAt"]
    assert db.session.scalar(select(func.count()).where(is_completion)) == 1


def test_save_just_before_the_deadline_survives_the_auto_submit(attempt, clock):
    def expire_attempt():
        clock.shift(timedelta(minutes=10))
        submit_expired_attempts()

    run_overlapping(lambda: attempt.save_answers("b"), expire_attempt)

    assert attempt.read_review()["totalScore"] == 2


def test_save_during_the_auto_submit_is_graded(attempt, clock):
    clock.shift(timedelta(minutes=10))

    run_overlapping(submit_expired_attempts, lambda: attempt.save_answers("b"))

    assert attempt.read_review()["totalScore"] == 2


def test_save_during_the_submit_waits_for_the_teacher(attempt):
    run_overlapping(lambda: attempt.submit_answers("a"), lambda: attempt.save_answers("b"))

    review = attempt.read_review()
    assert (review["totalScore"], review["items"][0]["lateAnswers"][0]["status"]) == (0, "pending")


def test_older_revision_does_not_overwrite_a_simultaneous_newer_one(attempt):
    run_overlapping(
        lambda: attempt.save_answers("b", revision=2), lambda: attempt.save_answers("a", revision=1)
    )

    assert attempt.read_attempt()["answers"][attempt.question_ids[0]] == ["b"]


def test_release_during_a_late_answer_skips_the_submission(assessment, attempt, clock):
    clock.shift(timedelta(minutes=15))
    submit_expired_attempts()

    _, outcome = run_overlapping(lambda: attempt.save_answers("b"), assessment.release_all)

    assert outcome == {"releasedCount": 0, "skippedCount": 1}


def test_late_answer_during_the_release_waits_for_the_teacher(assessment, attempt, clock):
    clock.shift(timedelta(minutes=15))
    submit_expired_attempts()

    run_overlapping(assessment.release_all, lambda: attempt.save_answers("b"))

    review = attempt.read_review()
    assert (review["totalScore"], review["items"][0]["lateAnswers"][0]["status"]) == (0, "pending")


def test_start_locks_the_questions_against_a_simultaneous_edit(assessment, teacher_client):
    new_question = build_question_content(build_question())
    save = build_assessment_save(assessment.record, questions=[new_question])

    _, response = run_overlapping(
        assessment.request_start,
        lambda: teacher_client.put(f"/assessments/{assessment.id}", json=save),
    )

    assert response.json["code"] == "assessment_locked"


def test_submit_during_a_correction_is_graded_by_the_new_key(assessment, attempt, teacher_client):
    path = f"/assessments/{assessment.id}/questions/{attempt.question_ids[0]}/scoring"

    run_overlapping(
        lambda: teacher_client.put(path, json={"correct": ["a"], "points": 2}),
        lambda: attempt.submit_answers("a"),
    )

    assert attempt.read_review()["totalScore"] == 2


def test_extra_time_during_a_start_extends_the_attempt(assessment, student, teacher_client):
    path = f"{assessment.path}/overrides/{student.id}"

    run_overlapping(
        assessment.request_start, lambda: teacher_client.put(path, json={"extraTimeMin": 5})
    )

    submission = db.session.scalars(select(Submission)).one()
    assert submission.deadline_at - submission.started_at == timedelta(minutes=15)


def test_start_during_a_window_change_gets_the_new_closing_time(assign_assessment, teacher_client):
    assessment = assign_assessment()
    window = build_window(closes_in_hours=1000)

    _, response = run_overlapping(
        lambda: teacher_client.put(f"{assessment.path}/window", json=window),
        assessment.request_start,
    )

    deadline = datetime.fromisoformat(response.json["deadlineAt"])
    assert deadline == datetime.fromisoformat(window["closesAt"])
