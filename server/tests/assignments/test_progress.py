import pytest
from sqlalchemy import select

from sunslate.plans.models import ActivityType
from sunslate.usage.models import UsageEvent
from tests.support.factories import (
    create_activity,
    create_media_file,
    create_published_plan,
    create_session_token,
)
from tests.support.requests import build_progress_path


@pytest.fixture
def report_playback(student_client, assignment, teacher):
    video = create_activity(
        assignment.plan, type=ActivityType.VIDEO, media=create_media_file(teacher)
    )

    def send_report(start, end, duration_sec=100):
        report = {"playedRanges": [[start, end]], "positionSec": end, "durationSec": duration_sec}
        return student_client.put(build_progress_path(assignment, video), json=report).json

    return send_report


def test_video_is_complete_at_90_percent(report_playback):
    progress = report_playback(0, 90)

    assert progress["percent"] == 100
    assert progress["completedAt"] is not None


def test_ranges_from_separate_reports_accumulate(report_playback):
    report_playback(0, 30)

    assert report_playback(20, 60)["percent"] == 60


def test_percent_never_decreases(report_playback):
    report_playback(0, 50)

    assert report_playback(0, 1, duration_sec=1000)["percent"] == 50


def test_video_report_requires_a_duration(report_playback):
    assert report_playback(0, 50, duration_sec=0)["code"] == "invalid_input"


def test_assignment_has_the_resume_position(report_playback, student_client, assignment):
    report_playback(0, 42)

    response = student_client.get(f"/assignments/{assignment.id}")

    assert response.json["progress"][0]["positionSec"] == 42


def test_repeated_report_records_one_completion(student_client, assignment, preread, database):
    for _ in range(2):
        student_client.put(build_progress_path(assignment, preread), json={})

    assert database.session.scalars(select(UsageEvent.kind)).all() == ["activityCompleted"]


def test_completion_is_announced_to_the_teacher(
    report_playback, assignment, teacher, connect_socket
):
    teacher_socket = connect_socket(create_session_token(teacher.user))

    report_playback(0, 90)

    assert teacher_socket.wait_for_event("completion:change") == {
        "classId": str(assignment.class_id)
    }


def test_activity_of_another_plan_is_not_found(student_client, assignment, teacher):
    path = build_progress_path(assignment, create_published_plan(teacher).activities[0])

    assert student_client.put(path, json={}).status_code == 404
