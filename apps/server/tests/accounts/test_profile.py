import pytest


@pytest.mark.parametrize(
    "phone", ["061-234-5678", "+66 61 234 5678", "+66 061 234 5678", "๐๖๑๒๓๔๕๖๗๘", "66612345678"]
)
async def test_phone_is_stored_in_e164(customer_client, phone):
    response = await customer_client.put("/me", json={"name": "มะลิ", "phone": phone})

    assert response.json()["phone"] == "+66612345678"


async def test_landline_is_refused_with_reason(customer_client):
    response = await customer_client.put("/me", json={"name": "มะลิ", "phone": "02-123-4567"})

    assert "phone must be a Thai mobile number" in response.json()["message"]


async def test_name_is_trimmed(customer_client):
    response = await customer_client.put("/me", json={"name": " มะลิ\u200b ", "phone": "0812345678"})

    assert response.json()["name"] == "มะลิ"
