"""Converts an uploaded image to upright JPEG files with no metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from tamnat.errors import ErrorCode, TooLargeError

register_heif_opener()
# MAX_PIXEL_COUNT is lower than Pillow's own limit, which would log a warning first.
Image.MAX_IMAGE_PIXELS = None

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
MAX_PIXEL_COUNT = 50_000_000
FULL_SIZE = (2048, 2048)
THUMBNAIL_SIZE = (720, 720)
JPEG_QUALITY = 85


@dataclass(frozen=True)
class ConvertedImage:
    content: bytes
    thumbnail: bytes
    width: int
    height: int


def convert_image(content: bytes) -> ConvertedImage | None:
    """Returns None if `content` is not a complete image in one of `ACCEPTED_FORMATS`."""
    try:
        image = decode_image(content)
    except (OSError, ValueError, SyntaxError, EOFError):
        return None
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return ConvertedImage(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


def decode_image(content: bytes) -> Image.Image:
    source = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_PIXEL_COUNT:
        message = f"the limit is 50 megapixels, got {source.width}x{source.height}"
        raise TooLargeError(ErrorCode.IMAGE_TOO_LARGE, message)
    source.thumbnail(FULL_SIZE)
    upright_image = ImageOps.exif_transpose(source).convert("RGBA")
    # A new image has none of the source's metadata, and JPEG has no transparency.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    return canvas


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
