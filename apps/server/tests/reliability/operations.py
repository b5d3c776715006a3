"""Builds a valid request for each operation of the OpenAPI file."""

import json
import tomllib
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import quote
from uuid import uuid4

from tests.factories import BRANCH_BODY, SERVICE_BODY, STORE_BODY
from tests.helpers import encode_image, parse_time
from tests.reliability.clients import generate_email
from tests.reliability.dataset import (
    FUTURE_DATE,
    PAYMENT_SETTINGS_BODY,
    PROMOTION_BODY,
    REWARD_BODY,
)
from tests.reliability.mocks import LINE_ACCESS_TOKEN, LINE_ID_TOKEN
from tests.reliability.processes import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
OPENAPI = json.loads(OPENAPI_PATH.read_text())

RULES = tomllib.loads(Path(__file__).with_name("access_matrix.toml").read_text())["rules"]
ROLES_BY_OPERATION = {name: rule["roles"] for rule in RULES for name in rule["operations"]}

VALUES_BY_FIELD = {
    **STORE_BODY,
    **BRANCH_BODY,
    **SERVICE_BODY,
    **PAYMENT_SETTINGS_BODY,
    **PROMOTION_BODY,
    **REWARD_BODY,
    **dict.fromkeys(["date", "firstDate", "lastDate"], FUTURE_DATE),
    **dict.fromkeys(["description", "guestName", "note", "priceReason", "query"], "ทดสอบ"),
    **dict.fromkeys(["reason", "text"], "ทดสอบ"),
    **dict.fromkeys(["isClosed", "promos", "queue", "reminders"], False),
    **dict.fromkeys(["delta", "earnBaht", "earnPoints", "goldThresholdBaht", "stars"], 1),
    **dict.fromkeys(["lastMessageId", "limit", "notificationId"], 1),
    **dict.fromkeys(["amountBaht", "amountSatang", "platinumThresholdBaht"], 100),
    **dict.fromkeys(["expectedBalanceSatang", "finalPriceSatang", "transferredSatang"], 100),
    **dict.fromkeys(["phone", "guestPhone"], "0812345678"),
    "code": "123456",
    "dates": [FUTURE_DATE],
    "start": parse_time("14:00", FUTURE_DATE),
    "end": parse_time("15:00", FUTURE_DATE),
    "purpose": "photo",
    "photoKeys": [],
    "workingWeekdays": [1, 2, 3, 4, 5, 6, 7],
    "returnUrl": "tamnat://line-callback",
    "idToken": LINE_ID_TOKEN,
    "accessToken": LINE_ACCESS_TOKEN,
}


def build_field_values(dataset):
    ids = dataset.ids
    return {
        **VALUES_BY_FIELD,
        "requestId": uuid4(),
        "email": generate_email(),
        "branchId": ids["branch_id"],
        "branchIds": [ids["branch_id"], dataset.other_ids["branch_id"]],
        "serviceId": ids["service_id"],
        "serviceIds": [ids["service_id"]],
        "staffId": ids["staff_id"],
        "staffIds": [ids["staff_id"]],
        "rewardId": ids["reward_id"],
        "slipKey": ids["key"],
        "expires": dataset.signed_url.params["expires"],
        "signature": dataset.signed_url.params["signature"],
    }


def list_field_names(schema):
    """For a union, returns the fields of its last member."""
    reference = schema.get("anyOf", [schema])[-1]["$ref"]
    return OPENAPI["components"]["schemas"][reference.split("/")[-1]]["properties"]


@dataclass
class Operation:
    method: str
    path: str
    definition: dict

    def list_parameter_names(self, location):
        parameters = self.definition.get("parameters", [])
        return [parameter["name"] for parameter in parameters if parameter["in"] == location]

    def build_inputs(self, dataset):
        """An optional field with no value in `build_field_values` is omitted."""
        values = build_field_values(dataset)

        def select_values(names):
            return {name: values[name] for name in names if name in values}

        inputs = {
            "path": {name: dataset.ids[name] for name in self.list_parameter_names("path")},
            "params": select_values(self.list_parameter_names("query")),
        }
        content = self.definition.get("requestBody", {}).get("content", {})
        if "application/json" in content:
            inputs["json"] = select_values(list_field_names(content["application/json"]["schema"]))
        if "multipart/form-data" in content:
            inputs["files"] = {"file": encode_image()}
        return inputs

    async def send_request(self, client, inputs):
        path_values = {name: quote(str(value)) for name, value in inputs["path"].items()}
        # Unlike httpx's encoder, this one escapes a lone surrogate, as JSON.stringify does.
        content = json.dumps(inputs["json"], default=str) if "json" in inputs else None
        return await client.request(
            self.method,
            self.path.format(**path_values),
            params=inputs["params"],
            content=content,
            files=inputs.get("files"),
            headers={"Content-Type": "application/json"} if content else {},
        )


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, definition)
    for path, definitions_by_method in OPENAPI["paths"].items()
    for method, definition in definitions_by_method.items()
}
