from datetime import timedelta
from uuid import uuid4

import pytest

from sunslate.extensions import db
from sunslate.media.tasks import (
    UNREFERENCED_RETENTION,
    delete_orphaned_files,
    delete_unreferenced_media,
)
from tests.support.assessment_factories import create_assessment
from tests.support.factories import create_activity, create_media_file, create_plan


@pytest.fixture
def media_file(teacher, media_directory):
    thumbnail_name = f"{uuid4()}.thumbnail.jpg"
    (media_directory / thumbnail_name).touch()
    return create_media_file(teacher, thumbnail_name=thumbnail_name)


@pytest.fixture
def count_files_after(clock, media_directory):
    """Runs the cleanup now and after a delay, and counts the remaining files."""

    def run_cleanups(delay):
        delete_unreferenced_media()
        clock.shift(delay)
        delete_unreferenced_media()
        delete_orphaned_files()
        return len(list(media_directory.iterdir()))

    return run_cleanups


def test_unreferenced_file_is_deleted_with_its_thumbnail(media_file, count_files_after):
    assert count_files_after(UNREFERENCED_RETENTION) == 0


def test_file_of_an_activity_is_kept(media_file, teacher, count_files_after):
    create_activity(create_plan(teacher), media=media_file)

    assert count_files_after(UNREFERENCED_RETENTION) == 2


def test_image_of_a_question_is_kept(media_file, teacher, count_files_after):
    create_assessment(create_plan(teacher)).questions[0].image = media_file
    db.session.commit()

    assert count_files_after(UNREFERENCED_RETENTION) == 2


def test_retention_counts_from_the_last_reference(media_file, teacher, count_files_after):
    delete_unreferenced_media()
    activity = create_activity(create_plan(teacher), media=media_file)
    count_files_after(UNREFERENCED_RETENTION)

    activity.media = None
    db.session.commit()

    assert count_files_after(UNREFERENCED_RETENTION - timedelta(hours=1)) == 2


@pytest.mark.parametrize(("age_hours", "expected_count"), [(1, 1), (25, 0)])
def test_file_without_a_row_is_deleted_after_a_day(
    media_directory, count_files_after, age_hours, expected_count
):
    (media_directory / f"{uuid4()}.mp4").touch()

    assert count_files_after(timedelta(hours=age_hours)) == expected_count


def test_file_that_is_not_an_upload_is_kept(media_directory, count_files_after):
    (media_directory / "backup.tar").touch()

    assert count_files_after(UNREFERENCED_RETENTION) == 1
