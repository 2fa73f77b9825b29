from uuid import UUID

import pytest

from sunslate.assessments.models import Assessment
from sunslate.extensions import db
from sunslate.plans.models import ActivityType, SharePermission
from tests.support.assessment_factories import create_assessment
from tests.support.client import create_client
from tests.support.factories import (
    create_activity,
    create_media_file,
    create_plan,
    create_published_plan,
)
from tests.support.plan_factories import create_plan_share
from tests.support.requests import build_activity_content, build_plan_save

IDENTITY_FIELDS = {"id", "planId", "isPublished"}


def duplicate_plan(client, plan):
    return client.post(f"/plans/{plan.id}/duplicate", json={"title": "Fractions (copy)"})


def list_activity_contents(plan_body):
    return [
        {field: value for field, value in activity.items() if field not in IDENTITY_FIELDS}
        for activity in plan_body["activities"]
    ]


@pytest.mark.parametrize(
    ("permission", "expected_status"), [(SharePermission.VIEW, 403), (SharePermission.COPY, 201)]
)
def test_recipient_needs_the_copy_permission(
    colleague_client, plan, colleague, permission, expected_status
):
    create_plan_share(plan, colleague, permission)

    assert duplicate_plan(colleague_client, plan).status_code == expected_status


def test_copy_of_a_library_plan_is_a_draft_in_the_callers_school(
    teacher, group_colleague, set_group_sharing
):
    set_group_sharing(True)
    original = create_published_plan(teacher, is_in_library=True)

    copy = duplicate_plan(create_client(group_colleague), original).json

    assert (copy["status"], copy["permission"], copy["isInLibrary"]) == ("draft", "owner", False)
    assert copy["schoolId"] == str(group_colleague.school_id)


def test_copy_has_the_same_activities_and_media(teacher_client, teacher, plan):
    create_activity(plan, type=ActivityType.VIDEO, media=create_media_file(teacher), duration_sec=9)
    create_activity(plan, type=ActivityType.LINK, link_url="https://maths.example/")
    original = teacher_client.get(f"/plans/{plan.id}").json

    copy = duplicate_plan(teacher_client, plan).json

    assert list_activity_contents(copy) == list_activity_contents(original)


def test_copied_questions_outlive_the_original(teacher_client, teacher):
    original = create_plan(teacher)
    expected_prompts = [question.prompt for question in create_assessment(original).questions]
    copy = duplicate_plan(teacher_client, original).json

    teacher_client.delete(f"/plans/{original.id}")

    assessment = db.session.get(Assessment, UUID(copy["activities"][0]["assessmentId"]))
    assert [question.prompt for question in assessment.questions] == expected_prompts


def test_media_of_a_copy_can_be_attached_again(colleague_client, teacher):
    original = create_published_plan(teacher, is_in_library=True)
    media_file = create_media_file(teacher)
    create_activity(original, type=ActivityType.VIDEO, media=media_file)
    copy_id = duplicate_plan(colleague_client, original).json["id"]
    video = build_activity_content(type="video", mediaId=str(media_file.id))

    response = colleague_client.put(
        f"/plans/{copy_id}", json=build_plan_save(version=1, activities=[video])
    )

    assert response.status_code == 200
