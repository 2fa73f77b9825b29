import pytest

from tests.support.accounts import create_student_with_code
from tests.support.assessment_requests import build_question_content, build_window
from tests.support.factories import create_session_token


@pytest.fixture
def student_socket(student, connect_socket):
    return connect_socket(create_session_token(student.user))


def test_new_window_is_announced_to_the_class(assessment, teacher_client, student_socket):
    teacher_client.put(f"{assessment.path}/window", json=build_window())

    assert student_socket.wait_for_event("assessment:change") == {"assessmentId": assessment.id}


def test_new_time_limit_is_announced_but_a_new_prompt_is_not(assign_assessment, student_socket):
    reworded, shortened = assign_assessment(), assign_assessment()
    question = build_question_content(reworded.record.questions[0], prompt="How high?")

    reworded.save_content(questions=[question])
    shortened.save_content(timeLimitMin=5)

    assert student_socket.wait_for_event("assessment:change") == {"assessmentId": shortened.id}


def test_override_is_not_announced_to_classmates(assign_assessment, school_class, student_socket):
    overridden, shortened = assign_assessment(), assign_assessment()

    overridden.save_override(create_student_with_code(school_class), extraAttempts=1)
    shortened.save_content(timeLimitMin=5)

    assert student_socket.wait_for_event("assessment:change") == {"assessmentId": shortened.id}


def test_override_is_announced_to_its_student(assessment, student, student_socket):
    assessment.save_override(student, extraAttempts=1)

    assert student_socket.wait_for_event("assessment:change") == {"assessmentId": assessment.id}
