import pytest

from tamnat.discovery.geocoder import DISTRICTS, search_areas


@pytest.mark.parametrize(
    ("query", "expected_district"),
    [
        ("บางรัก", "บางรัก"),
        ("เขตบางรัก", "บางรัก"),
        (" เขต บางรัก กทม. ", "บางรัก"),
        ("อำเภอหัวหิน", "หัวหิน"),
        ("อ\u0e4d\u0e32เภอหัวหิน", "หัวหิน"),
        ("อ.หัวหิน", "หัวหิน"),
        ("อ.เมือง จ.ขอนแก่น", "เมืองขอนแก่น"),
        ("อ.เมืองจ.ขอนแก่น", "เมืองขอนแก่น"),
        ("อำเภอย่านตาขาว", "ย่านตาขาว"),
        ("เชียงใหม่ สันทราย", "สันทราย"),
        ("bangrak", "บางรัก"),
        ("  BANG   RAK ", "บางรัก"),
        ("Hua Hin District", "หัวหิน"),
        ("Muang Chiang Mai", "เมืองเชียงใหม่"),
    ],
)
def test_district_is_found_as_typed(query, expected_district):
    assert search_areas(query)[0].district == expected_district


@pytest.mark.parametrize(
    ("query", "expected_district"),
    [
        ("เชียงใหม่", "เมืองเชียงใหม่"),
        ("เชียงให", "เมืองเชียงใหม่"),
        ("จังหวัดภูเก็ต", "เมืองภูเก็ต"),
        ("จ.น่าน", "เมืองน่าน"),
        ("chiangmai", "เมืองเชียงใหม่"),
        ("Bangkok", "ปทุมวัน"),
        ("อยุธยา", "พระนครศรีอยุธยา"),
    ],
)
def test_province_resolves_to_capital(query, expected_district):
    assert search_areas(query)[0].district == expected_district


@pytest.mark.parametrize(
    ("alias", "expected_district"),
    [
        ("กทม", "ปทุมวัน"),
        ("กรุงเทพฯ", "ปทุมวัน"),
        ("สยาม", "ปทุมวัน"),
        ("ทองหล่อ", "วัฒนา"),
        ("แถวเอกมัย", "วัฒนา"),
        ("อโศก", "วัฒนา"),
        ("สีลม", "บางรัก"),
        ("อารีย์", "พญาไท"),
        ("พัทยา", "บางละมุง"),
        ("โคราช", "เมืองนครราชสีมา"),
        ("นิมมาน", "เมืองเชียงใหม่"),
    ],
)
def test_alias_resolves_to_district(alias, expected_district):
    assert search_areas(alias)[0].district == expected_district


@pytest.mark.parametrize("query", ["", "เขต", "zzzz", ".*"])
def test_unknown_area_has_no_suggestion(query):
    assert search_areas(query) == []


def test_repeated_name_is_suggested_for_each_province():
    provinces = {area.province for area in search_areas("เฉลิมพระเกียรติ")}

    assert provinces == {"นครราชสีมา", "นครศรีธรรมราช", "น่าน", "บุรีรัมย์", "สระบุรี"}


def test_every_district_is_loaded():
    assert len(DISTRICTS) == 928


async def test_suggestions_are_limited_to_ten(anonymous_client):
    assert len(await anonymous_client.get_json("/discovery/areas", query="บาง")) == 10


async def test_point_resolves_to_nearest_district(anonymous_client):
    area = await anonymous_client.get_json("/discovery/areas/nearest", lat=12.57, lng=99.96)

    assert (area["district"], area["province"]) == ("หัวหิน", "ประจวบคีรีขันธ์")
