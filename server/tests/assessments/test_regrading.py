import pytest


@pytest.fixture
def scoring_path(assessment):
    return f"/assessments/{assessment.id}/questions/{assessment.record.questions[0].id}/scoring"


@pytest.fixture
def correct_question(scoring_path, teacher_client):
    def save_correction(correct, points=2):
        return teacher_client.put(scoring_path, json={"correct": [correct], "points": points})

    return save_correction


@pytest.fixture
def preview_correction(scoring_path, teacher_client):
    body = {"correct": ["a"], "points": 2}
    return lambda: teacher_client.post(f"{scoring_path}/preview", json=body).json


def test_preview_counts_the_scores_that_would_change(assessment, preview_correction):
    assessment.release_attempt("a")

    assert preview_correction() == {"changedCount": 1, "releasedCount": 1}


def test_preview_changes_nothing(assessment, preview_correction):
    attempt = assessment.release_attempt("a")
    review = attempt.read_review()

    preview_correction()

    assert attempt.read_review() == review


def test_correction_regrades_a_released_result(assessment, correct_question):
    attempt = assessment.release_attempt("a")

    correct_question("a", points=4)

    result = attempt.read_result()
    assert (result["totalScore"], result["maxScore"]) == (4, 4)


@pytest.mark.parametrize(("answer", "is_notified"), [("a", True), ("b", True), ("c", False)])
def test_student_is_notified_if_their_released_score_changed(
    assessment, correct_question, list_notification_kinds, answer, is_notified
):
    assessment.release_attempt(answer)

    correct_question("a")

    assert ("resultChanged" in list_notification_kinds()) is is_notified


def test_student_is_not_notified_before_the_release(
    assessment, correct_question, list_notification_kinds
):
    assessment.submit_attempt("a")

    correct_question("a")

    assert list_notification_kinds() == []


def test_regrade_keeps_an_override(assessment, correct_question):
    attempt = assessment.submit_attempt("c")
    attempt.save_grades(1.5)

    correct_question("a")

    assert attempt.read_review()["totalScore"] == 1.5


def test_regrade_caps_an_override_at_the_new_points(assessment, correct_question):
    attempt = assessment.submit_attempt("c")
    attempt.save_grades(1.5)

    correct_question("b", points=1)

    assert attempt.read_review()["percent"] == 100


def test_correction_must_name_an_option(correct_question):
    assert correct_question("z").json["code"] == "assessment_incomplete"


def test_regrade_keeps_the_points_of_other_questions(mixed_assessment, teacher_client):
    attempt = mixed_assessment.submit_attempt("a", "Because the sides are equal.")
    attempt.save_grades(None, 2.5)
    path = f"/assessments/{mixed_assessment.id}/questions/{attempt.question_ids[0]}/scoring"

    teacher_client.put(path, json={"correct": ["a"], "points": 2})

    review = attempt.read_review()
    assert (review["autoScore"], review["manualScore"], review["totalScore"]) == (2, 2.5, 4.5)
