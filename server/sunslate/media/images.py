"""Re-encodes an uploaded image as an upright JPEG or PNG without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from pi_heif import register_heif_opener
from PIL import Image, ImageOps

from sunslate.errors import InvalidInputError

MAX_PIXEL_COUNT = 65_000_000
MAX_IMAGE_SIZE = (4096, 4096)
MAX_THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 88
DECODER_NAMES = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF")

register_heif_opener()


@dataclass(frozen=True)
class EncodedImage:
    extension: str
    content: BytesIO
    thumbnail: BytesIO


def normalise_image(stream: IO[bytes]) -> EncodedImage:
    try:
        with Image.open(stream, formats=DECODER_NAMES) as source:
            is_lossless = source.format == "PNG" or source.has_transparency_data
            image = decode_image(source)
    except Image.DecompressionBombError as error:
        raise InvalidInputError("image_too_large", str(error)) from error
    # The decoders report corrupt data with any of these types.
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError) as error:
        raise InvalidInputError("corrupt_file", f"Decoding the image failed: {error}") from error
    image_format, extension = ("PNG", "png") if is_lossless else ("JPEG", "jpg")
    content = encode_image(image, image_format)
    image.thumbnail(MAX_THUMBNAIL_SIZE)
    return EncodedImage(extension, content, encode_image(image, image_format))


def decode_image(source: Image.Image) -> Image.Image:
    """Return the upright pixels of `source`, with the colour profile as their only metadata."""
    pixel_count = source.width * source.height
    if pixel_count > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(
            f"The image has {pixel_count} pixels; the limit is {MAX_PIXEL_COUNT}"
        )
    image = convert_to_rgb(source)
    image.thumbnail(MAX_IMAGE_SIZE)
    ImageOps.exif_transpose(image, in_place=True)
    # The profile of a CMYK or greyscale source does not describe the converted pixels.
    icc_profile = source.info.get("icc_profile") if source.mode == image.mode else None
    image.info = {"icc_profile": icc_profile}
    return image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit values to 255, which would turn a greyscale scan white.
        return image.point(lambda value: value / 256).convert("RGB")
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def encode_image(image: Image.Image, image_format: str) -> BytesIO:
    content = BytesIO()
    image.save(content, image_format, quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"])
    return content
