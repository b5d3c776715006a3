"""Writes rows as an Excel workbook. Text is always written as text, never as a formula."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO

from xlsxwriter import Workbook

from tamnat.clock import BANGKOK

Cell = str | int | Decimal | date | datetime | None

COLUMN_WIDTH = 20
# [$-107041E] selects Thai and the Buddhist calendar for display; the cell holds an ordinary date.
NUMBER_FORMAT_BY_TYPE = {
    str: "@",
    Decimal: "#,##0.00",
    date: "[$-107041E]d mmm yyyy",
    datetime: "[$-107041E]d mmm yyyy hh:mm",
}


@dataclass(frozen=True)
class Sheet:
    name: str
    headers: Sequence[str]
    rows: Sequence[Sequence[Cell]]


def write_workbook(sheets: Sequence[Sheet]) -> bytes:
    buffer = BytesIO()
    with Workbook(buffer, {"in_memory": True, "remove_timezone": True}) as workbook:
        for sheet in sheets:
            write_sheet(workbook, sheet)
    return buffer.getvalue()


def write_sheet(workbook: Workbook, sheet: Sheet) -> None:
    formats_by_type = {
        cell_type: workbook.add_format({"num_format": number_format})
        for cell_type, number_format in NUMBER_FORMAT_BY_TYPE.items()
    }
    worksheet = workbook.add_worksheet(sheet.name)
    worksheet.write_row(0, 0, sheet.headers, workbook.add_format({"bold": True}))
    worksheet.set_column(0, len(sheet.headers) - 1, COLUMN_WIDTH)
    worksheet.freeze_panes(1, 0)
    for row_index, row in enumerate(sheet.rows, start=1):
        for column_index, cell in enumerate(row):
            write_cell = worksheet.write_string if isinstance(cell, str) else worksheet.write
            value = cell.astimezone(BANGKOK) if isinstance(cell, datetime) else cell
            write_cell(row_index, column_index, value, formats_by_type.get(type(cell)))
