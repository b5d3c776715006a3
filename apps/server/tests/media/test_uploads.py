from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tamnat.media.limits import MEGABYTE
from tests.helpers import encode_image, get_error


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Model] = "Phone"
    return exif.tobytes()


async def upload_and_download_image(client, content, url_field="url", **options):
    media = (await client.upload_file(content, **options)).json()
    return Image.open(BytesIO((await client.get(media[url_field])).content))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
async def test_rotated_photo_is_stored_upright(customer_client, image_format):
    content = encode_image(image_format, size=(120, 80), exif=build_exif(orientation=6))

    image = await upload_and_download_image(customer_client, content)

    assert image.size == (80, 120)


async def test_exif_is_removed(customer_client):
    image = await upload_and_download_image(
        customer_client, encode_image(exif=build_exif(orientation=1))
    )

    assert dict(image.getexif()) == {}


async def test_heic_named_jpg_is_converted(customer_client):
    content = encode_image("HEIF")

    image = await upload_and_download_image(
        customer_client, content, purpose="slip", file_name="slip.jpg"
    )

    assert image.format == "JPEG"


async def test_thumbnail_is_scaled_down(customer_client):
    image = await upload_and_download_image(
        customer_client, encode_image(size=(1440, 960)), "thumbnailUrl"
    )

    assert image.size == (720, 480)


@pytest.mark.parametrize(
    "content", [b"<svg/>", encode_image(size=(600, 400))[:900]], ids=["svg", "truncated"]
)
async def test_invalid_image_is_refused(customer_client, content):
    assert get_error(await customer_client.upload_file(content)) == (422, "image_invalid")


async def test_image_over_fifty_megapixels_is_refused(customer_client):
    buffer = BytesIO()
    Image.new("1", (8000, 6251)).save(buffer, "PNG")

    response = await customer_client.upload_file(buffer.getvalue())

    assert get_error(response) == (413, "image_too_large")


@pytest.mark.parametrize(
    ("purpose", "limit_bytes", "expected_code"),
    [("slip", 5 * MEGABYTE, "slip_too_large"), ("chat", 20 * MEGABYTE, "file_too_large")],
)
async def test_one_byte_over_limit_is_refused(customer_client, purpose, limit_bytes, expected_code):
    response = await customer_client.upload_file(bytes(limit_bytes + 1), purpose)

    assert get_error(response) == (413, expected_code)


async def test_oversize_stream_is_not_read_whole(customer_client):
    sent_megabytes = 0

    async def stream_body():
        nonlocal sent_megabytes
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        while sent_megabytes < 100:
            sent_megabytes += 1
            yield bytes(MEGABYTE)

    headers = {"Content-Type": "multipart/form-data; boundary=b"}
    response = await customer_client.post(
        "/media?purpose=slip", content=stream_body(), headers=headers
    )

    assert (response.status_code, sent_megabytes) == (413, 6)


async def test_empty_file_is_refused(customer_client):
    assert get_error(await customer_client.upload_file(b"", "chat")) == (422, "file_empty")
