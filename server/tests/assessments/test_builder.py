from uuid import uuid4

import pytest

from sunslate.assessments.models import Assessment, QuestionType
from sunslate.extensions import db
from sunslate.media.models import MediaKind
from sunslate.plans.models import PlanStatus
from sunslate.schools.models import Role
from tests.support.assessment_factories import OPTIONS, build_question, create_assessment
from tests.support.assessment_requests import (
    build_assessment_save,
    build_question_content,
    build_window,
)
from tests.support.client import create_client
from tests.support.factories import create_media_file, create_membership, create_plan
from tests.support.requests import build_activity_content, build_plan_save


@pytest.fixture
def plan(teacher):
    return create_plan(teacher)


def edit_first_question(assessment, **changes):
    question = build_question_content(assessment.record.questions[0], **changes)
    return assessment.save_content(questions=[question])


def test_saving_a_plan_creates_its_assessment(teacher_client):
    activity = build_activity_content(type="assessment", title="Check-up", body=None)
    teacher_client.put(f"/plans/{uuid4()}", json=build_plan_save(activities=[activity]))

    assert teacher_client.get(f"/assessments/{activity['id']}").json["title"] == "Check-up"


def test_questions_of_every_type_are_saved_in_order(assessment):
    questions = [build_question_content(build_question(item)) for item in reversed(QuestionType)]

    saved = assessment.save_content(questions=questions).json["questions"]

    assert [question["type"] for question in saved] == list(reversed(QuestionType))


def test_stale_version_is_refused(assessment):
    assessment.save_content()

    assert assessment.save_content(version=1).json["code"] == "stale_version"


def test_window_must_close_after_it_opens(assessment):
    assert assessment.save_content(**build_window(2, 1)).json["code"] == "closes_before_opening"


def test_draft_may_be_incomplete(plan, teacher_client):
    assessment = create_assessment(plan)
    save = build_assessment_save(assessment, questions=[])

    assert teacher_client.put(f"/assessments/{assessment.id}", json=save).status_code == 200


def test_published_assessment_must_stay_complete(assessment):
    response = edit_first_question(assessment, prompt=" ")

    assert [error["field"] for error in response.json["fieldErrors"]] == ["questions.0.prompt"]


def test_publishing_names_every_incomplete_question(plan, teacher_client):
    questions = [
        build_question(),
        build_question(options=OPTIONS[1:2]),
        build_question(QuestionType.NUMERIC, answer_key=["twelve"]),
    ]
    assessment = create_assessment(plan, questions)

    response = teacher_client.post(f"/plans/{plan.id}/publish", json={"version": 1})

    assert [error["field"] for error in response.json["fieldErrors"]] == [
        f"activities.{assessment.id}.questions.1.options",
        f"activities.{assessment.id}.questions.2.answerKey",
    ]


@pytest.mark.usefixtures("attempt")
@pytest.mark.parametrize(
    "changes",
    [
        {"id": "00000000-0000-4000-8000-000000000000"},
        {"type": "multi"},
        {"options": OPTIONS[:2]},
        {"options": OPTIONS[::-1]},
        {"correct": ["a"]},
        {"points": 5},
    ],
)
def test_structure_and_scoring_are_locked_once_an_attempt_exists(assessment, changes):
    assert edit_first_question(assessment, **changes).json["code"] == "assessment_locked"


@pytest.mark.usefixtures("attempt")
def test_wording_can_change_after_an_attempt(assessment):
    assert edit_first_question(assessment, prompt="How high is it?").status_code == 200


def test_student_gets_the_image_without_its_file_name(assessment, teacher):
    image = create_media_file(teacher, kind=MediaKind.IMAGE, file_name="answer-is-12.png")
    edit_first_question(assessment, imageId=str(image.id))

    assert assessment.request_start().json["questions"][0]["image"] == {"url": image.url}


def test_image_of_a_colleague_cannot_be_attached(assessment, school):
    image = create_media_file(create_membership(school, Role.TEACHER), kind=MediaKind.IMAGE)

    assert edit_first_question(assessment, imageId=str(image.id)).status_code == 403


def test_deleting_a_plan_deletes_its_assessment(plan, teacher_client):
    assessment_id = create_assessment(plan).id

    teacher_client.delete(f"/plans/{plan.id}")

    assert db.session.get(Assessment, assessment_id) is None


def test_library_reader_cannot_read_an_unpublished_addition(school, teacher):
    plan = create_plan(teacher, status=PlanStatus.PUBLISHED, is_in_library=True)
    assessment = create_assessment(plan)
    plan.activities[0].published_at = None
    db.session.commit()
    colleague_client = create_client(create_membership(school, Role.TEACHER))

    assert colleague_client.get(f"/assessments/{assessment.id}").status_code == 404


def test_assessment_of_an_archived_plan_cannot_be_edited(assessment, teacher_client):
    teacher_client.delete(f"/plans/{assessment.assignment.plan_id}")

    assert assessment.save_content().json["code"] == "plan_archived"
