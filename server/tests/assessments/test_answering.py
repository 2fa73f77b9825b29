from datetime import timedelta
from decimal import Decimal

from sunslate.assessments.models import QuestionType
from sunslate.submissions import tasks
from sunslate.submissions.schemas import MAX_ANSWER_LENGTH
from tests.support.assessment_factories import build_question
from tests.support.client import record_statements


def read_first_value(attempt):
    return attempt.read_attempt()["answers"][attempt.question_ids[0]]


def test_older_revision_does_not_overwrite_a_newer_one(attempt):
    attempt.save_answers("b", revision=2)
    attempt.save_answers("a", revision=1)

    assert read_first_value(attempt) == ["b"]


def test_newest_of_two_revisions_in_one_request_is_stored(attempt, student_client):
    older, newer = (attempt.build_save([value])["answers"] for value in "ab")

    student_client.put(f"{attempt.path}/answers", json={"answers": older + newer + older})

    assert read_first_value(attempt) == ["b"]


def test_unstorable_characters_do_not_lose_the_answer(assign_assessment):
    attempt = assign_assessment([build_question(QuestionType.SHORT)]).start_attempt()

    attempt.save_answers("hypo\x00tenuse\ud83d")

    assert read_first_value(attempt) == ["hypotenuse"]


def test_flags_are_stored_for_another_device(attempt, student_client):
    student_client.put(f"{attempt.path}/answers", json={"flaggedQuestionIds": attempt.question_ids})
    attempt.save_answers("b")

    assert attempt.read_attempt()["flaggedQuestionIds"] == attempt.question_ids


def test_flags_beside_a_single_answer_are_stored(attempt, student_client):
    save = {**attempt.build_save(["b"]), "flaggedQuestionIds": attempt.question_ids}

    student_client.put(f"{attempt.path}/answers", json=save)

    assert attempt.read_attempt()["flaggedQuestionIds"] == attempt.question_ids


def test_save_runs_one_statement(attempt):
    with record_statements() as statements:
        attempt.save_answers("b")

    assert len(statements) == 1


def test_backlog_that_repeats_an_answer_runs_one_statement(mixed_assessment):
    attempt = mixed_assessment.start_attempt()
    attempt.save_answers("b", revision=1)

    with record_statements() as statements:
        attempt.save_answers("b", "Because", revision=1)

    assert len(statements) == 1
    assert list(attempt.read_attempt()["answers"].values()) == [["b"], ["Because"]]


def test_backlog_of_long_answers_may_exceed_the_default_body_limit(assign_assessment):
    questions = [build_question(QuestionType.LONG) for _ in range(40)]
    attempt = assign_assessment(questions).start_attempt()
    longest_answer = "क" * MAX_ANSWER_LENGTH

    attempt.save_answers(*[longest_answer] * len(questions))

    assert read_first_value(attempt) == [longest_answer]


def test_submit_carries_unsaved_answers(attempt):
    attempt.submit_answers("b")

    assert attempt.read_review()["totalScore"] == 2


def test_resending_a_submit_changes_nothing(attempt, clock):
    attempt.submit_answers("b", revision=1)
    review = attempt.read_review()
    clock.shift(timedelta(hours=1))

    attempt.submit_answers("b", revision=1)

    assert attempt.read_review() == review


def test_three_questions_of_a_tenth_total_three_tenths(assign_assessment):
    assessment = assign_assessment([build_question(points=Decimal("0.1")) for _ in range(3)])

    assert assessment.submit_attempt("b", "b", "b").read_review()["totalScore"] == 0.3


def test_percentage_is_rounded_half_up(assign_assessment):
    assessment = assign_assessment([build_question(points=1), build_question(points=15)])

    assert assessment.release_attempt("b", "a").read_result()["percent"] == 6.3


def test_typed_answers_are_graded_by_their_rules(assign_assessment):
    numeric = build_question(QuestionType.NUMERIC, tolerance=Decimal("0.2"))
    assessment = assign_assessment([numeric, build_question(QuestionType.SHORT)])

    assert assessment.submit_attempt("46", " Hypotenuse").read_review()["percent"] == 100


def test_submitting_completes_the_activity(assessment, student_client):
    assessment.submit_attempt()

    progress = student_client.get(f"/assignments/{assessment.assignment.id}").json["progress"]

    assert [item["percent"] for item in progress] == [100]


def test_progress_report_cannot_complete_an_assessment(assessment, student_client):
    path = f"/assignments/{assessment.assignment.id}/activities/{assessment.id}/progress"

    assert student_client.put(path, json={}).status_code == 422


def test_scheduler_leaves_an_attempt_before_its_deadline(assessment, attempt, clock):
    clock.shift(timedelta(minutes=9, seconds=50))

    tasks.submit_expired_attempts()

    assert assessment.read_cell()["state"] == "inProgress"


def test_scheduler_grades_an_attempt_whose_device_is_off(assessment, attempt, clock):
    attempt.save_answers("b")
    clock.shift(timedelta(minutes=10))

    tasks.submit_expired_attempts()

    assert assessment.read_cell()["percent"] == 100


def test_scheduler_continues_past_one_batch(assign_assessment, clock, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 2)
    for _ in range(3):
        assessment = assign_assessment(time_limit_min=10)
        assessment.start_attempt()
    clock.shift(timedelta(minutes=10))

    tasks.submit_expired_attempts()

    assert [cell["state"] for cell in assessment.read_gradebook()["rows"][0]["cells"]] == [
        "graded"
    ] * 3


def test_expired_attempt_is_submitted_as_of_its_deadline(attempt, clock):
    clock.shift(timedelta(hours=3))

    body = attempt.read_attempt()

    assert body["submittedAt"] == body["deadlineAt"]
