from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sunslate.media.videos import erase_video_metadata
from tests.support.requests import build_upload

LOCATION = b"+12.9716+077.5946/"


def build_box(box_type, content):
    return (8 + len(content)).to_bytes(4) + box_type + content


def build_large_box(box_type, content):
    return (1).to_bytes(4) + box_type + (16 + len(content)).to_bytes(8) + content


def build_video(box_types, content):
    """Return a video whose samples are followed by `content` inside the nested `box_types`."""
    for box_type in reversed(box_types):
        content = build_box(box_type, content)
    return build_box(b"ftyp", b"isom") + build_large_box(b"mdat", b"samples") + content


@pytest.mark.parametrize(
    "box_types",
    [[b"moov", b"udta"], [b"moov", b"meta"], [b"moov", b"trak", b"udta"], [b"uuid"]],
    ids=str,
)
def test_upload_replaces_the_location_with_padding(teacher_client, box_types):
    upload = build_upload(build_video(box_types, LOCATION))

    url = teacher_client.post("/media", data=upload).json["url"]

    expected = build_video([*box_types[:-1], b"free"], bytes(len(LOCATION)))
    assert teacher_client.get(url).data == expected


def test_upload_tolerates_deeply_nested_boxes(teacher_client):
    upload = build_upload(build_video([b"moov"] * 3000, b""))

    assert teacher_client.post("/media", data=upload).status_code == 201


@given(
    st.lists(
        st.sampled_from([b"moov", b"udta"]) | st.integers(0, 40).map(lambda size: size.to_bytes(4))
    )
)
def test_malformed_video_keeps_its_size(words):
    stream = BytesIO(b"".join(words))

    erase_video_metadata(stream)

    assert len(stream.getvalue()) == 4 * len(words)
