from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.requests import build_upload

ROTATED_90_DEGREES = 6


def encode_image(image, image_format, **options):
    content = BytesIO()
    image.save(content, image_format, **options)
    return content.getvalue()


@pytest.fixture(params=["JPEG", "PNG", "WEBP", "AVIF", "HEIC"])
def photo(request, read_sample):
    """128 x 64 pixels with a location, to be displayed as 64 x 128."""
    if request.param == "HEIC":
        return read_sample("rotated.heic")
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (12.0, 58.0, 0.0)}
    image = Image.new("RGB", (128, 64))
    return encode_image(image, request.param, exif=exif, xmp=b"GPSLatitude", comment="GPSLatitude")


@pytest.fixture
def upload_and_download(teacher_client):
    def transfer_content(content, url_field="url"):
        media = teacher_client.post("/media", data=build_upload(content)).json
        return teacher_client.get(media[url_field]).data

    return transfer_content


def open_image(content):
    return Image.open(BytesIO(content), formats=["JPEG", "PNG"])


def test_photo_is_stored_upright(upload_and_download, photo):
    assert open_image(upload_and_download(photo)).size == (64, 128)


def test_photo_loses_its_location(upload_and_download, photo):
    content = upload_and_download(photo)

    assert dict(open_image(content).getexif()) == {}
    assert b"GPSLatitude" not in content


@pytest.mark.parametrize(
    ("url_field", "expected"), [("url", (4096, 512)), ("thumbnailUrl", (480, 60))]
)
def test_large_image_is_scaled_down(upload_and_download, url_field, expected):
    content = encode_image(Image.new("RGB", (4800, 600)), "JPEG")

    assert open_image(upload_and_download(content, url_field)).size == expected


@pytest.mark.parametrize(
    ("mode", "colour", "image_format", "expected"),
    [
        ("RGBA", (0, 0, 0, 0), "WEBP", (0, 0, 0, 0)),
        ("CMYK", (0, 0, 0, 0), "JPEG", (255, 255, 255)),
        ("I;16", 0x8080, "PNG", (128, 128, 128)),
    ],
)
def test_colour_survives_conversion(upload_and_download, mode, colour, image_format, expected):
    content = encode_image(Image.new(mode, (8, 8), colour), image_format)

    assert open_image(upload_and_download(content)).getpixel((0, 0)) == expected


@pytest.mark.parametrize("side_length", [8_100, 14_000])
def test_decompression_bomb_is_refused(teacher_client, side_length):
    content = encode_image(Image.new("1", (side_length, side_length)), "PNG")

    assert (
        teacher_client.post("/media", data=build_upload(content)).json["code"] == "image_too_large"
    )


def test_truncated_photo_is_refused(teacher_client, photo):
    response = teacher_client.post("/media", data=build_upload(photo[: len(photo) // 2]))

    assert response.json["code"] == "corrupt_file"
