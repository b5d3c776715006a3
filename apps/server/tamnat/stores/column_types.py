from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from tamnat.stores.hours import DayHours

HOURS_ADAPTER = TypeAdapter(list[DayHours])


class HoursType(TypeDecorator[list[DayHours]]):
    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: list[DayHours] | None, dialect: Dialect) -> Any:
        return None if value is None else HOURS_ADAPTER.dump_python(value, exclude_none=True)

    def process_result_value(self, value: Any, dialect: Dialect) -> list[DayHours] | None:
        return None if value is None else HOURS_ADAPTER.validate_python(value)
