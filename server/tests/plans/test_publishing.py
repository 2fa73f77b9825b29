from sunslate.media.models import MediaKind
from sunslate.plans.models import ActivityType
from tests.support.factories import create_activity, create_media_file, create_plan


def publish_plan(client, plan, version=1):
    return client.post(f"/plans/{plan.id}/publish", json={"version": version})


def list_error_fields(response):
    return [error["field"] for error in response.json["fieldErrors"]]


def test_complete_plan_is_published(teacher_client, teacher):
    plan = create_plan(teacher)
    create_activity(plan)

    assert publish_plan(teacher_client, plan).json["status"] == "published"


def test_publishing_requires_a_title_and_an_activity(teacher_client, teacher):
    response = publish_plan(teacher_client, create_plan(teacher, title=""))

    assert list_error_fields(response) == ["title", "activities"]


def test_publishing_names_every_incomplete_activity(teacher_client, teacher):
    plan = create_plan(teacher)
    untitled = create_activity(plan, title="")
    blank = create_activity(plan, body="<p>&nbsp;</p>")
    video = create_activity(plan, type=ActivityType.VIDEO)

    assert list_error_fields(publish_plan(teacher_client, plan)) == [
        f"activities.{untitled.id}.title",
        f"activities.{blank.id}.content",
        f"activities.{video.id}.content",
    ]


def test_stale_version_is_not_published(teacher_client, teacher):
    plan = create_plan(teacher, version=2)
    create_activity(plan)

    assert publish_plan(teacher_client, plan, version=1).json["code"] == "stale_version"


def test_preread_is_complete_with_a_pdf_instead_of_text(teacher_client, teacher):
    plan = create_plan(teacher)
    create_activity(plan, body=None, media=create_media_file(teacher, kind=MediaKind.PDF))

    assert publish_plan(teacher_client, plan).status_code == 200


def test_validation_names_what_publishing_would_refuse(teacher_client, teacher):
    response = teacher_client.post(f"/plans/{create_plan(teacher).id}/validate")

    assert list_error_fields(response) == ["activities"]
