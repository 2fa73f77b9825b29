import errno
from unittest.mock import Mock

import pytest

from sunslate.media.formats import MEGABYTE
from tests.support.factories import MP4_CONTENT
from tests.support.requests import build_upload


def test_upload_returns_a_url_that_serves_the_content(teacher_client, anonymous_client):
    url = teacher_client.post("/media", data=build_upload()).json["url"]

    response = anonymous_client.get(url)

    assert (response.mimetype, response.data) == ("video/mp4", MP4_CONTENT)


def test_upload_keeps_a_non_ascii_file_name(teacher_client):
    response = teacher_client.post("/media", data=build_upload(file_name="गणित.mp4"))

    assert response.json["fileName"] == "गणित.mp4"


@pytest.mark.parametrize("content", [b"", b"<html><script>alert(1)</script></html>", b"\x01\x02"])
def test_upload_rejects_content_that_is_not_media(teacher_client, content):
    response = teacher_client.post("/media", data=build_upload(content, "lesson.mp4"))

    assert response.json["code"] == "unsupported_media_type"


def test_upload_rejects_a_pdf_over_25_megabytes(teacher_client):
    content = b"%PDF-1.7\n" + bytes(25 * MEGABYTE)

    response = teacher_client.post("/media", data=build_upload(content, "notes.pdf"))

    assert (response.status_code, response.json["code"]) == (413, "file_too_large")


def test_upload_accepts_a_video_over_25_megabytes(teacher_client):
    response = teacher_client.post("/media", data=build_upload(MP4_CONTENT + bytes(25 * MEGABYTE)))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("file_name", "expected_duration"),
    [("mp42.mp4", 3), ("quicktime.mov", 3), ("3gp4.3gp", 3), ("fragmented.mp4", None)],
)
def test_upload_reads_the_duration_of_a_video(
    teacher_client, read_sample, file_name, expected_duration
):
    media = teacher_client.post("/media", data=build_upload(read_sample(file_name))).json

    assert (media["kind"], media["durationSec"]) == ("video", expected_duration)


def test_upload_rejects_audio_in_an_mp4_container(teacher_client, read_sample):
    response = teacher_client.post("/media", data=build_upload(read_sample("audio.m4a")))

    assert response.json["code"] == "unsupported_media_type"


def test_role_is_checked_before_the_body(student_client):
    assert student_client.post("/media").status_code == 403


@pytest.mark.parametrize(
    "failing_function",
    ["sunslate.media.storage.shutil.copyfileobj", "tempfile.SpooledTemporaryFile.write"],
)
def test_full_disk_is_reported_and_leaves_no_file(
    teacher_client, media_directory, monkeypatch, failing_function
):
    error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr(failing_function, Mock(side_effect=error))

    response = teacher_client.post("/media", data=build_upload())

    assert (response.status_code, response.json["code"]) == (503, "storage_unavailable")
    assert list(media_directory.iterdir()) == []
