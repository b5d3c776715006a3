from datetime import UTC, datetime

import pytest

from tamnat.notifications.formatting import format_baht, format_date_time


@pytest.mark.parametrize(
    ("amount_satang", "expected_text"), [(105_000, "฿1,050"), (5, "฿0.05"), (-12_350, "฿123.50")]
)
def test_amount_shows_satang_only_if_present(amount_satang, expected_text):
    assert format_baht(amount_satang) == expected_text


def test_time_is_formatted_in_bangkok():
    assert format_date_time(datetime(2026, 12, 31, 23, 30, tzinfo=UTC)) == "1 ม.ค. 06:30 น."
