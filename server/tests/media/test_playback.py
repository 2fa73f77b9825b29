from datetime import timedelta

import pytest

from sunslate.config import get_settings
from tests.support.factories import MP4_CONTENT, create_media_file


@pytest.fixture
def media_file(teacher):
    return create_media_file(teacher)


def test_range_request_returns_only_those_bytes(anonymous_client, media_file):
    response = anonymous_client.get(media_file.url, headers={"Range": "bytes=40-49"})

    assert (response.status_code, response.data) == (206, MP4_CONTENT[40:50])


def test_media_response_is_private(anonymous_client, media_file):
    assert anonymous_client.get(media_file.url).cache_control.private


def test_url_expires_within_12_hours(anonymous_client, media_file, clock):
    url = media_file.url
    clock.shift(timedelta(hours=12))

    assert anonymous_client.get(url).status_code == 403


def test_token_of_one_file_does_not_open_another(anonymous_client, media_file, teacher):
    url = media_file.url.replace(media_file.storage_name, create_media_file(teacher).storage_name)

    assert anonymous_client.get(url).status_code == 403


def test_x_accel_redirect_leaves_the_content_to_nginx(anonymous_client, media_file, monkeypatch):
    monkeypatch.setattr(get_settings(), "use_x_accel_redirect", True)

    response = anonymous_client.get(media_file.url)

    assert response.headers["X-Accel-Redirect"] == f"/internal-media/{media_file.storage_name}"
    assert (response.mimetype, response.data) == ("video/mp4", b"")
