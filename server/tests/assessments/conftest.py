import pytest

from sunslate.assessments.models import QuestionType
from sunslate.plans.models import PlanStatus
from tests.support.assessment_factories import build_question, create_assessment
from tests.support.assessment_requests import AssessmentDriver
from tests.support.factories import create_assignment, create_plan


@pytest.fixture
def assign_assessment(teacher, school_class, student_client, teacher_client):
    """Assign a plan with one assessment. Takes the arguments of `create_assessment`."""

    def assign_new_assessment(questions=None, **settings):
        plan = create_plan(teacher, status=PlanStatus.PUBLISHED)
        assessment = create_assessment(plan, questions, **settings)
        assignment = create_assignment(plan, school_class)
        return AssessmentDriver(assignment, assessment, student_client, teacher_client)

    return assign_new_assessment


@pytest.fixture
def assessment(assign_assessment):
    """Ten minutes for one choice question of 2 points, whose correct option is `b`."""
    return assign_assessment(time_limit_min=10)


@pytest.fixture
def mixed_assessment(assign_assessment):
    """`assessment` with a second question: a long answer of 3 points."""
    return assign_assessment(
        [build_question(), build_question(QuestionType.LONG)], time_limit_min=10
    )


@pytest.fixture
def attempt(assessment):
    return assessment.start_attempt()


@pytest.fixture
def list_notification_kinds(student_client):
    return lambda: [item["kind"] for item in student_client.get("/notifications").json["items"]]
