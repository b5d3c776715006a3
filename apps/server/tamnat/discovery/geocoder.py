"""Resolves a typed area to districts, from the bundled list."""

import csv
import math
import re
from dataclasses import dataclass
from itertools import product
from pathlib import Path

from tamnat.discovery.schemas import Area
from tamnat.stores.geometry import calculate_unit_vector
from tamnat.text import normalize_search_text

DISTRICTS_PATH = Path(__file__).parent / "data" / "thai_districts.csv"
MAX_SUGGESTION_COUNT = 10

ADMINISTRATIVE_TERM_PATTERN = re.compile(
    r"(?:^|(?<=[\s,]))(?:เขต|อำเภอ|อ\.|แถว|ย่าน)+"
    r"|จังหวัด|จ\."
    r"|\b(?:district|province|amphoe|khet)\b"
)

BANGKOK_PROVINCE = "กรุงเทพมหานคร"
# Every other province's capital is เมือง followed by the province's name.
CAPITAL_BY_PROVINCE = {BANGKOK_PROVINCE: "ปทุมวัน", "พระนครศรีอยุธยา": "พระนครศรีอยุธยา"}
ALIASES_BY_PROVINCE = {
    BANGKOK_PROVINCE: ["กทม", "กรุงเทพ", "bkk"],
    "พระนครศรีอยุธยา": ["อยุธยา", "ayutthaya"],
    "นครราชสีมา": ["โคราช", "korat"],
}
ALIASES_BY_DISTRICT = {
    "ปทุมวัน": ["สยาม", "siam"],
    "วัฒนา": ["ทองหล่อ", "เอกมัย", "อโศก", "thonglor", "ekkamai", "asok", "asoke"],
    "บางรัก": ["สีลม", "silom"],
    "พญาไท": ["อารีย์", "ari"],
    "บางละมุง": ["พัทยา", "pattaya"],
    "เมืองเชียงใหม่": ["นิมมาน", "nimman"],
}


@dataclass(frozen=True)
class District:
    area: Area
    unit_vector: list[float]
    # The names that mean exactly this district, alone or followed by its province.
    names: list[str]
    # Also has the province first. Not ranked, as a province's name starts all of its districts'.
    search_text: str


def normalize_area_name(name: str) -> str:
    bare_name = ADMINISTRATIVE_TERM_PATTERN.sub("", normalize_search_text(name))
    return re.sub(r"[\s,.\-ฯ]", "", bare_name).replace("muang", "mueang")


def parse_district(row: dict[str, str]) -> District:
    district, province = row["district_th"], row["province_th"]
    province_names = [province, row["province_en"], *ALIASES_BY_PROVINCE.get(province, [])]
    names = [district, row["district_en"], *ALIASES_BY_DISTRICT.get(district, [])]
    name_pairs = list(product(names, province_names))
    names += [f"{name} {province_name}" for name, province_name in name_pairs]
    province_first_names = [f"{province_name} {name}" for name, province_name in name_pairs]
    if district == CAPITAL_BY_PROVINCE.get(province, f"เมือง{province}"):
        names += province_names

    area = Area(district=district, province=province, lat=float(row["lat"]), lng=float(row["lng"]))
    return District(
        area=area,
        unit_vector=calculate_unit_vector(lat=area.lat, lng=area.lng),
        names=[normalize_area_name(name) for name in names],
        search_text=" ".join(map(normalize_area_name, names + province_first_names)),
    )


def load_districts() -> list[District]:
    with DISTRICTS_PATH.open(encoding="utf-8") as file:
        districts = [parse_district(row) for row in csv.DictReader(file)]
    # Among equal matches, Bangkok's districts are suggested first.
    return sorted(districts, key=lambda district: district.area.province != BANGKOK_PROVINCE)


DISTRICTS = load_districts()


def rank_match(district: District, query: str) -> int:
    """Lower is better: the exact name, the start of a name, then any part of one."""
    if query in district.names:
        return 0
    return 1 if any(name.startswith(query) for name in district.names) else 2


def search_areas(text: str) -> list[Area]:
    query = normalize_area_name(text)
    if not query:
        return []
    matches = [district for district in DISTRICTS if query in district.search_text]
    matches.sort(key=lambda district: rank_match(district, query))
    return [district.area for district in matches[:MAX_SUGGESTION_COUNT]]


def find_nearest_area(*, lat: float, lng: float) -> Area:
    vector = calculate_unit_vector(lat=lat, lng=lng)
    return min(DISTRICTS, key=lambda district: math.dist(district.unit_vector, vector)).area
