import pytest

from tamnat.text import normalize_search_text


@pytest.mark.parametrize(
    ("typed_text", "expected_text"),
    [
        ("ท\u0e4d\u0e32", "ทำ"),
        ("น\u0e4d\u0e49\u0e32", "น้ำ"),
        ("น\u0e33\u0e49", "น้ำ"),
        ("เเฮร์", "แฮร์"),
        ("ท\u0e48\u0e35", "ที่"),
        ("ร\u0e49\u0e49าน", "ร้าน"),
        ("ตัด\u200bผม", "ตัดผม"),
        ("  Hair   STUDIO ", "hair studio"),
        ("ซอย ๕๕", "ซอย 55"),
    ],
)
def test_search_text_has_one_spelling(typed_text, expected_text):
    assert normalize_search_text(typed_text) == expected_text
