"""Thai phone numbers, stored in E.164."""

import re

import phonenumbers

from tamnat.text import normalize_characters

MOBILE_PATTERN = re.compile(r"\+66[689][0-9]{8}")
LANDLINE_PATTERN = re.compile(r"\+66[2-57][0-9]{7}")


def convert_to_e164(text: str) -> str:
    try:
        number = phonenumbers.parse(normalize_characters(text), "TH")
    except phonenumbers.NumberParseException as error:
        raise ValueError("phone must be a phone number") from error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def parse_mobile_number(text: str) -> str:
    phone = convert_to_e164(text)
    if not MOBILE_PATTERN.fullmatch(phone):
        raise ValueError("phone must be a Thai mobile number: 10 digits starting with 06, 08 or 09")
    return phone


def parse_phone_number(text: str) -> str:
    phone = convert_to_e164(text)
    if not (MOBILE_PATTERN.fullmatch(phone) or LANDLINE_PATTERN.fullmatch(phone)):
        raise ValueError("phone must be a Thai mobile (10 digits) or landline (9 digits) number")
    return phone


def format_national_number(phone: str) -> str:
    return "0" + phone.removeprefix("+66")
