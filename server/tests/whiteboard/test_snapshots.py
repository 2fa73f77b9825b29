from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from sunslate.drawings.models import Snapshot
from sunslate.extensions import db
from sunslate.plans.models import ActivityType
from sunslate.plans.snapshot_tasks import delete_unused_snapshots
from sunslate.schools.models import Role
from sunslate.whiteboard.tasks import enqueue_live_session_tasks
from tests.support.client import create_client, record_statements
from tests.support.factories import (
    create_activity,
    create_assignment,
    create_membership,
    create_published_plan,
    save_record,
)
from tests.support.requests import build_activity_content, build_plan_save
from tests.support.whiteboard import build_stroke


@pytest.fixture
def plan(teacher):
    return create_published_plan(teacher)


def create_snapshot(creator):
    return save_record(Snapshot, {"creator_id": creator.id, "strokes": [build_stroke()]})


def add_snapshot_activity(plan):
    return create_activity(plan, type=ActivityType.SNAPSHOT, snapshot=create_snapshot(plan.owner))


def save_first_page(writer, plan):
    body = {
        "sequence": len(writer.operations),
        "planId": plan and str(plan.id),
        "pages": [{"index": 0, "title": "Page 1"}],
    }
    return writer.client.post(f"{writer.path}/save-to-plan", json=body)


def attach_snapshot(client, snapshot):
    content = build_activity_content(type="snapshot", body=None, snapshotId=str(snapshot.id))
    return client.put(f"/plans/{uuid4()}", json=build_plan_save(activities=[content]))


def get_last_snapshot(response):
    return response.json["activities"][-1]["snapshot"]


def test_save_to_plan_copies_the_page_as_it_is_now(writer, plan):
    writer.draw_stroke()
    save_first_page(writer, plan)
    writer.draw_stroke()
    enqueue_live_session_tasks()

    snapshot = get_last_snapshot(writer.client.get(f"/plans/{plan.id}"))

    assert snapshot["strokes"] == writer.strokes[:1]


def test_saved_page_is_unpublished(writer, plan):
    assert not save_first_page(writer, plan).json["activities"][-1]["isPublished"]


def test_open_editor_cannot_overwrite_a_saved_page(writer, plan):
    stale_save = build_plan_save(plan)
    save_first_page(writer, plan)

    assert writer.client.put(f"/plans/{plan.id}", json=stale_save).json["code"] == "stale_version"


def test_save_without_a_plan_creates_a_draft(writer):
    created = save_first_page(writer, None).json

    assert (created["title"], created["status"]) == ("Maths 8A", "draft")


def test_editor_attaches_its_owners_snapshot(teacher, teacher_client):
    response = attach_snapshot(teacher_client, create_snapshot(teacher))

    assert get_last_snapshot(response)["strokes"] == [build_stroke()]


def test_editor_cannot_attach_a_colleagues_snapshot(school, teacher):
    colleague_client = create_client(create_membership(school, Role.TEACHER))

    assert attach_snapshot(colleague_client, create_snapshot(teacher)).status_code == 404


def test_duplicate_shares_the_snapshot(teacher_client, plan):
    activity = add_snapshot_activity(plan)

    response = teacher_client.post(f"/plans/{plan.id}/duplicate", json={"title": "Copy"})

    assert get_last_snapshot(response)["id"] == str(activity.snapshot_id)


def test_assignment_loads_all_snapshots_in_one_statement(student_client, school_class, plan):
    for _ in range(3):
        add_snapshot_activity(plan)
    assignment = create_assignment(plan, school_class)

    with record_statements() as statements:
        response = student_client.get(f"/assignments/{assignment.id}")

    assert get_last_snapshot(response)["strokes"] == [build_stroke()]
    assert sum("strokes" in statement for statement in statements) == 1


def test_cleanup_deletes_only_snapshots_without_an_activity(teacher, plan, clock):
    activity = add_snapshot_activity(plan)
    create_snapshot(teacher)
    clock.shift(timedelta(days=31))

    delete_unused_snapshots()

    assert db.session.scalars(select(Snapshot.id)).all() == [activity.snapshot_id]
