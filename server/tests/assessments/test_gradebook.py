from datetime import timedelta

import pytest
from sqlalchemy import update

from sunslate.classes.models import Enrolment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from tests.support.assessment_factories import build_question
from tests.support.assessment_requests import format_time_from_now


@pytest.fixture
def closed_assessment(assign_assessment):
    return assign_assessment(closes_at=get_current_time() - timedelta(hours=1))


def update_enrolments(**values):
    db.session.execute(update(Enrolment).values(**values))
    db.session.commit()


def test_cell_follows_the_attempt_to_its_release(mixed_assessment):
    states = [mixed_assessment.read_cell()["state"]]
    attempt = mixed_assessment.start_attempt()
    for advance in [
        attempt.submit_answers,
        lambda: attempt.save_grades(None, 1),
        attempt.release_result,
    ]:
        states.append(mixed_assessment.read_cell()["state"])
        advance()
    states.append(mixed_assessment.read_cell()["state"])

    assert states == ["notStarted", "inProgress", "submitted", "graded", "released"]


def test_cell_omits_its_unset_flags(assessment):
    attempt = assessment.release_attempt("a")

    assert assessment.read_cell() == {"state": "released", "submissionId": attempt.id, "percent": 0}


def test_closed_assessment_without_an_attempt_is_missing(closed_assessment):
    assert closed_assessment.read_cell()["state"] == "missing"


def test_assessment_is_not_missing_during_an_extension(closed_assessment, student):
    closed_assessment.save_override(student, closesAt=format_time_from_now(hours=1))

    assert closed_assessment.read_cell()["state"] == "notStarted"


def test_assessment_that_closed_before_the_enrolment_is_not_required(closed_assessment):
    update_enrolments(enrolled_at=get_current_time())

    assert closed_assessment.read_cell()["state"] == "notRequired"


def test_highest_released_attempt_counts(assign_assessment):
    assessment = assign_assessment(attempts_allowed=2)
    assessment.release_attempt("b")
    assessment.release_attempt("a")

    assert assessment.read_cell()["percent"] == 100


def test_cell_shows_an_unreleased_attempt_before_a_higher_released_one(assign_assessment):
    assessment = assign_assessment(attempts_allowed=2)
    assessment.release_attempt("b")

    unreleased = assessment.submit_attempt("a")

    assert assessment.read_cell()["submissionId"] == unreleased.id


def test_cell_shows_an_ungraded_attempt_before_a_graded_one(mixed_assessment, student):
    mixed_assessment.save_override(student, extraAttempts=1)
    mixed_assessment.submit_attempt().save_grades(None, 1)

    ungraded = mixed_assessment.submit_attempt()

    assert mixed_assessment.read_cell()["submissionId"] == ungraded.id


def test_cell_rounds_its_percentage_half_up(assign_assessment):
    assessment = assign_assessment(questions=[build_question(points=16)])

    assessment.submit_attempt().save_grades(1)

    assert assessment.read_cell()["percent"] == 6.3


def test_released_result_counts_while_a_later_attempt_is_shown(assign_assessment):
    assessment = assign_assessment(attempts_allowed=2)
    assessment.release_attempt("b")

    assessment.submit_attempt("a")

    assert assessment.read_gradebook()["rows"][0]["averagePercent"] == 100


def test_average_is_the_mean_of_released_results(assign_assessment, assessment):
    assign_assessment().release_attempt("a")
    assign_assessment().release_attempt("b")
    assessment.submit_attempt("b")

    assert assessment.read_gradebook()["rows"][0]["averagePercent"] == 50


def test_result_stays_after_the_student_leaves(assessment):
    assessment.release_attempt("b")
    update_enrolments(unenrolled_at=get_current_time())

    assert assessment.read_cell()["percent"] == 100


def test_result_stays_after_the_activity_is_removed(assessment):
    assessment.release_attempt("b")
    assessment.assignment.plan.activities[0].removed_at = get_current_time()
    db.session.commit()

    assert assessment.read_cell()["percent"] == 100


def test_export_has_a_row_per_student(closed_assessment, assign_assessment, teacher_client):
    assign_assessment(title="=Ratios").release_attempt("b")

    response = teacher_client.get(f"{closed_assessment.gradebook_path}/export")

    assert response.data.decode("utf-8-sig").splitlines() == [
        "Student,'=Ratios (%),Right triangles (%),Average (%)",
        "Anaya Rao,100.0,Missing,100.0",
    ]


def test_export_is_in_the_language_of_the_teacher(assessment, teacher_client):
    teacher_client.patch("/profile", json={"language": "hi"})

    response = teacher_client.get(f"{assessment.gradebook_path}/export")

    assert response.data.decode("utf-8-sig").startswith("विद्यार्थी,")


def test_grading_queue_counts_what_waits(
    mixed_assessment, assessment, assign_assessment, teacher_client
):
    mixed_assessment.submit_attempt()
    assessment.submit_attempt()
    assign_assessment().release_attempt()

    items = teacher_client.get("/grading-queue").json["items"]

    assert [(item["toGradeCount"], item["toReleaseCount"]) for item in items] == [(1, 0), (0, 1)]
