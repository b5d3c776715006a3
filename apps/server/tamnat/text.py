"""Thai text as people type it, reduced to one form."""

import re
import unicodedata

THAI_DIGIT_TABLE = str.maketrans("๐๑๒๓๔๕๖๗๘๙", "0123456789")
ZERO_WIDTH_CHARACTERS = "\u200b\ufeff"
ZERO_WIDTH_TABLE = str.maketrans("", "", ZERO_WIDTH_CHARACTERS)

TONE_MARK = "[\u0e48-\u0e4c]"
STACKED_VOWEL = "[\u0e31\u0e34-\u0e3a\u0e47]"

# Key sequences that look the same on screen, each with its canonical spelling.
SPELLING_RULES = [
    (re.compile("\u0e40\u0e40"), "\u0e41"),  # SARA E twice for SARA AE
    (re.compile(f"\u0e4d({TONE_MARK}?)\u0e32"), "\\1\u0e33"),  # NIKHAHIT, SARA AA for SARA AM
    (re.compile(f"\u0e33({TONE_MARK})"), "\\1\u0e33"),  # tone mark after SARA AM
    (re.compile(f"({TONE_MARK}+)({STACKED_VOWEL}+)"), r"\2\1"),  # tone mark before its vowel
    (re.compile(f"({TONE_MARK}|{STACKED_VOWEL})\\1+"), r"\1"),  # repeated mark
]


def normalize_characters(text: str) -> str:
    """Converts Thai and full-width digits to ASCII, and removes zero-width spaces."""
    compatible_text = unicodedata.normalize("NFKC", text)
    return compatible_text.translate(THAI_DIGIT_TABLE).translate(ZERO_WIDTH_TABLE)


def normalize_search_text(text: str) -> str:
    """Applied to both stored text and queries, so that a substring match finds either spelling."""
    normalized_text = normalize_characters(text).casefold()
    for pattern, replacement in SPELLING_RULES:
        normalized_text = pattern.sub(replacement, normalized_text)
    return " ".join(normalized_text.split())


def build_search_text(*phrases: str) -> str:
    """Removes the spaces inside each phrase, since Thai is typed both with and without them."""
    return " ".join(normalize_search_text(phrase).replace(" ", "") for phrase in phrases)


def remove_separators(text: str) -> str:
    """Reduces a typed number or code to its letters and ASCII digits."""
    return re.sub(r"[\s.\-\u2010-\u2015]", "", normalize_characters(text))
