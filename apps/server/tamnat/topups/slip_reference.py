"""Reads the QR code on a bank slip. It identifies a transfer; it does not prove one."""

import re
from pathlib import Path

import zxingcpp
from PIL import Image

# Tag 00 with its length, other tags, then tag 91 with a CRC that may lack its leading zeros.
SLIP_PAYLOAD_PATTERN = re.compile(r"00(?P<length>[0-9]{2})(?P<fields>[ -~]+)9104[0-9A-Fa-f]{1,4}")


def parse_slip_reference(payload: str) -> str | None:
    """Returns the value of tag 00, which holds the sending bank and its transfer reference."""
    match = SLIP_PAYLOAD_PATTERN.fullmatch(payload)
    return match["fields"][: int(match["length"])] if match else None


def read_slip_reference(image_path: Path) -> str | None:
    with Image.open(image_path) as image:
        # Decoding only the JPEG's luminance is five times faster.
        image.draft("L", None)
        barcodes = zxingcpp.read_barcodes(
            image, zxingcpp.BarcodeFormats(zxingcpp.BarcodeFormat.QRCode)
        )
    references = (parse_slip_reference(barcode.text) for barcode in barcodes)
    return next(filter(None, references), None)
