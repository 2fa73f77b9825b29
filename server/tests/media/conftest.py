from pathlib import Path

import pytest

from sunslate.config import get_settings


@pytest.fixture
def media_directory(database, tmp_path, monkeypatch):
    """An empty MEDIA_DIRECTORY for one test."""
    monkeypatch.setattr(get_settings(), "media_directory", tmp_path)
    return tmp_path


@pytest.fixture
def read_sample():
    """Reads a file made with ffmpeg (videos of 3 s) or libheif (128 x 64, rotated, with GPS)."""
    return lambda file_name: (Path(__file__).with_name("files") / file_name).read_bytes()
