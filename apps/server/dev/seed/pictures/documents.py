"""A bank slip and a price list. They are in English, because Pillow's own font has no Thai."""

from binascii import crc_hqx
from datetime import datetime
from io import BytesIO

import zxingcpp
from PIL import Image, ImageDraw, ImageFilter

from dev.seed.pictures.canvas import WHITE, mix_colors
from dev.seed.pictures.palettes import INK, PALETTES
from tamnat.clock import BANGKOK
from tamnat.media.images import encode_jpeg

PAGE_SIZE = (600, 800)
BANK_COLORS = ["#13875b", "#56349a", "#1668b8"]
LABEL_COLOR = "#6b7385"


def draw_document(title: str, heading: str, rows: dict[str, str], color: str) -> Image.Image:
    image = Image.new("RGB", PAGE_SIZE, mix_colors(color, WHITE, 0.94))
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 600, 110), color)
    draw.text((40, 55), title, WHITE, anchor="lm", font_size=32)
    draw.text((300, 190), heading, color, anchor="mm", font_size=60, stroke_width=1)
    for index, (label, value) in enumerate(rows.items()):
        y = 300 + index * 62
        draw.line((40, y - 31, 560, y - 31), mix_colors(color, WHITE, 0.8), 2)
        draw.text((40, y), label, LABEL_COLOR, anchor="lm", font_size=24)
        draw.text((560, y), value, INK, anchor="rm", font_size=26)
    return image


def encode_tags(values_by_tag: dict[str, str]) -> str:
    return "".join(f"{tag}{len(value):02}{value}" for tag, value in values_by_tag.items())


def build_slip_payload(reference: str) -> str:
    """The QR payload of a Thai bank slip: API id, bank code and `reference`, country, and CRC."""
    transfer = encode_tags({"00": "000001", "01": "000", "02": reference})
    payload = encode_tags({"00": transfer, "51": "TH"}) + "9104"
    return f"{payload}{crc_hqx(payload.encode(), 0xFFFF):04X}"


def render_slip(amount_baht: int, transferred_at: datetime, *, is_blurred: bool) -> bytes:
    local_time = transferred_at.astimezone(BANGKOK)
    reference = f"TEST{local_time:%Y%m%d%H%M}"
    rows = {
        "Date": f"{local_time:%d %b %Y, %H:%M}",
        "From": f"xxx-x-x{local_time:%M%d}-x",
        "To": "000-0-00000-0",
        "Fee": "0.00 THB",
        "Reference": reference,
    }
    color = BANK_COLORS[local_time.minute % len(BANK_COLORS)]
    image = draw_document("Transfer successful", f"{amount_baht:,.2f} THB", rows, color)
    footer = "Sample Bank\nNot a real transfer"
    ImageDraw.Draw(image).text((40, 650), footer, color, font_size=28, spacing=12)
    barcode = zxingcpp.create_barcode(build_slip_payload(reference), zxingcpp.BarcodeFormat.QRCode)
    image.paste(Image.fromarray(barcode.to_image(scale=4)), (412, 612))
    return encode_jpeg(image.filter(ImageFilter.GaussianBlur(9)) if is_blurred else image)


def render_price_list() -> bytes:
    rows = {
        "Short hair": "1,800 THB",
        "Shoulder length": "2,200 THB",
        "Long hair": "2,600 THB",
        "Bleach, per round": "900 THB",
    }
    buffer = BytesIO()
    image = draw_document("Baitoey Hair Studio", "Colour prices", rows, PALETTES["rose"].dark)
    image.save(buffer, "PDF", creationDate=None, modDate=None)
    return buffer.getvalue()
