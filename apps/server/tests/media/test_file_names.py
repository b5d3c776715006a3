import pytest

from tests.helpers import encode_image


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        pytest.param("ใบเสร็จ.pdf", "ใบเสร็จ.pdf", id="thai"),
        pytest.param("ลด 10%2570.pdf", "ลด 10%2570.pdf", id="percent_sign"),
        pytest.param("../a/b.txt", "_a_b.txt", id="path"),
        pytest.param("a\u202efdp.exe", "a_fdp.exe", id="bidirectional_override"),
        pytest.param("...", "file", id="only_dots"),
        pytest.param("ใบ" + "ก" * 100 + ".pdf", "ใบ" + "ก" * 68 + ".pdf", id="long"),
    ],
)
async def test_file_name_field_is_sanitized(customer_client, file_name, expected_name):
    response = await customer_client.post(
        "/media?purpose=chat", files={"file": ("copy.tmp", b"a")}, data={"fileName": file_name}
    )

    assert response.json()["fileName"] == expected_name


async def test_percent_encoded_multipart_name_is_decoded(customer_client):
    response = await customer_client.upload_file(b"a", "chat", "%E0%B8%81.pdf")

    assert response.json()["fileName"] == "ก.pdf"


async def test_public_photo_does_not_keep_source_name(owner_client):
    response = await owner_client.upload_file(encode_image(), "photo", "คุณมะลิ.jpg")

    assert response.json()["fileName"] == "image.jpg"
