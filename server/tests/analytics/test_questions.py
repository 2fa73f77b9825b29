import pytest

from sunslate.assessments.grading import grade_answer
from sunslate.assessments.models import QuestionType
from sunslate.clock import get_current_time
from sunslate.submissions.models import Answer, LateAnswer, LateAnswerStatus
from tests.analytics.reports import read_report
from tests.support.analytics_factories import create_result, enrol_new_student, get_assessment
from tests.support.assessment_factories import build_question, create_assessment, create_submission
from tests.support.factories import create_published_plan


@pytest.fixture
def read_questions(teacher_client, assignment):
    return lambda assessment: read_report(
        teacher_client, f"assignments/{assignment.id}/assessments/{assessment.id}/questions"
    )["items"]


@pytest.fixture
def analyse_answers(read_questions, school_class, assignment):
    def submit_and_read(question_type, values, **answer_overrides):
        question = build_question(question_type)
        assessment = create_assessment(assignment.plan, [question])
        for value in values:
            points = grade_answer(question, value)
            answer = Answer(question_id=question.id, value=value, points=points, **answer_overrides)
            student = enrol_new_student(school_class)
            create_submission(assignment, assessment, student, [points], answers=[answer])
        return read_questions(assessment)[0]

    return submit_and_read


def test_accuracy_is_the_share_of_correct_answers(analyse_answers):
    assert analyse_answers(QuestionType.MCQ, [["b"], ["a"], []])["accuracyPercent"] == 33.3


def test_accuracy_of_a_long_answer_is_the_share_of_points(read_questions, assignment, student):
    create_result(assignment, student, 25)

    assert read_questions(get_assessment(assignment))[0]["accuracyPercent"] == 25


@pytest.mark.parametrize(
    ("question_type", "values", "expected_texts"),
    [
        (QuestionType.MCQ, [["c"], ["a"], ["c"]], ["14 m"]),
        (QuestionType.MULTI, [["b", "a"], ["a", "b"], ["a"]], ["8 m, 12 m"]),
        (QuestionType.SHORT, [["Leg"], [" leg"], ["base"]], ["Leg", "leg"]),
        (QuestionType.NUMERIC, [["0.5"], [".50"], ["0"]], ["0.5", ".50"]),
    ],
)
def test_equal_wrong_answers_are_counted_together(
    analyse_answers, question_type, values, expected_texts
):
    wrong_answer = analyse_answers(question_type, values)["commonestWrongAnswer"]

    assert wrong_answer["text"] in expected_texts
    assert wrong_answer["studentCount"] == 2


def test_blank_is_not_a_wrong_answer(analyse_answers):
    assert analyse_answers(QuestionType.SHORT, [[], [" "]])["commonestWrongAnswer"] is None


def test_counted_late_answer_replaces_the_on_time_one(analyse_answers):
    late_answer = LateAnswer(
        value=["c"], revision=2, received_at=get_current_time(), status=LateAnswerStatus.COUNTED
    )

    question = analyse_answers(QuestionType.MCQ, [["a"]], late_answers=[late_answer])

    assert question["commonestWrongAnswer"]["text"] == "14 m"


def test_assessment_of_another_plan_reveals_no_question(read_questions, sister_class):
    assessment = create_assessment(create_published_plan(sister_class.teachers[0]))

    assert read_questions(assessment) == []
