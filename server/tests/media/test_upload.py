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
