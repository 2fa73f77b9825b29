from uuid import uuid4

import pytest

from sunslate.media.models import MediaKind
from sunslate.schools.models import Role
from tests.support.factories import (
    create_media_file,
    create_membership,
    create_plan,
    create_published_plan,
)
from tests.support.requests import build_activity_content, build_plan_save


def save_plan(client, plan=None, **overrides):
    plan_id = plan.id if plan else uuid4()
    return client.put(f"/plans/{plan_id}", json=build_plan_save(plan, **overrides))


def test_version_zero_creates_a_draft(teacher_client):
    response = save_plan(teacher_client)

    assert (response.json["status"], response.json["version"]) == ("draft", 1)


def test_student_cannot_create_a_plan(student_client):
    assert save_plan(student_client).status_code == 403


def test_activities_are_stored_in_request_order(teacher_client):
    activities = [build_activity_content(title=title) for title in ["B", "C", "A"]]
    plan_id = save_plan(teacher_client, activities=activities).json["id"]

    response = teacher_client.get(f"/plans/{plan_id}")

    assert [activity["title"] for activity in response.json["activities"]] == ["B", "C", "A"]


def test_stale_version_overwrites_nothing(teacher_client, teacher):
    plan = create_plan(teacher)
    save_plan(teacher_client, plan, version=1, title="First device")

    response = save_plan(teacher_client, plan, version=1, title="Second device")

    assert response.json["code"] == "stale_version"
    assert plan.title == "First device"


def test_subject_takes_the_spelling_of_the_school(teacher_client, school_class):
    assert save_plan(teacher_client, subject=" mATHS ").json["subject"] == school_class.subject


@pytest.mark.parametrize(
    ("objectives", "expected"),
    [
        ("<p onclick='x()'>Add<script>x()</script></p>", "<p>Add</p>"),
        ("<a href='javascript:x()'>Add</a>", "<a>Add</a>"),
        ("<a href='https://a.example'>Add</a>", '<a href="https://a.example">Add</a>'),
    ],
)
def test_rich_text_is_sanitised(teacher_client, objectives, expected):
    assert save_plan(teacher_client, objectives=objectives).json["objectives"] == expected


def test_own_upload_can_be_attached(teacher_client, teacher):
    media_file = create_media_file(teacher)
    video = build_activity_content(type="video", mediaId=str(media_file.id))

    response = save_plan(teacher_client, activities=[video])

    assert response.json["activities"][0]["media"]["id"] == str(media_file.id)


def test_upload_of_a_colleague_cannot_be_attached(teacher_client, school):
    media_file = create_media_file(create_membership(school, Role.TEACHER))
    video = build_activity_content(type="video", mediaId=str(media_file.id))

    assert save_plan(teacher_client, activities=[video]).status_code == 403


def test_pdf_cannot_be_attached_to_a_video_activity(teacher_client, teacher):
    media_file = create_media_file(teacher, kind=MediaKind.PDF)
    video = build_activity_content(type="video", mediaId=str(media_file.id))

    assert save_plan(teacher_client, activities=[video]).json["code"] == "unsupported_media_type"


def test_activity_id_of_another_plan_is_refused(teacher_client, school):
    other_plan = create_published_plan(create_membership(school, Role.TEACHER))
    activity = build_activity_content(id=str(other_plan.activities[0].id))

    assert save_plan(teacher_client, activities=[activity]).status_code == 409


def test_edit_that_leaves_a_published_activity_incomplete_is_refused(teacher_client, teacher):
    plan = create_published_plan(teacher)
    activity = build_activity_content(id=str(plan.activities[0].id), title="")

    assert save_plan(teacher_client, plan, activities=[activity]).json["code"] == "plan_incomplete"


def test_incomplete_activity_can_be_added_to_a_published_plan(teacher_client, teacher):
    plan = create_published_plan(teacher)
    activities = [*build_plan_save(plan)["activities"], build_activity_content(title="")]

    response = save_plan(teacher_client, plan, activities=activities)

    assert [activity["isPublished"] for activity in response.json["activities"]] == [True, False]


@pytest.mark.parametrize(
    ("link_url", "expected_status"),
    [("https://a.example/b", 200), ("javascript:alert(1)", 422), ("file:///notes.pdf", 422)],
)
def test_link_must_be_http_or_https(teacher_client, link_url, expected_status):
    link = build_activity_content(type="link", linkUrl=link_url)

    assert save_plan(teacher_client, activities=[link]).status_code == expected_status
