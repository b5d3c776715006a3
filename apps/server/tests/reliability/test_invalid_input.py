"""Replaces each value of each operation's valid request, one at a time, with an invalid one."""

from datetime import datetime

import pytest

from tests.helpers import get_error
from tests.reliability.dataset import FUTURE_DATE, build_message_payload
from tests.reliability.operations import OPERATIONS, ROLES_BY_OPERATION


def generate_mutations(value, target_types, replacement):
    """Yields each location in `value` that has one of `target_types`, with a mutated copy."""
    if type(value) in target_types:
        yield (), replacement
    elif isinstance(value, list) and value:
        for location, item in generate_mutations(value[0], target_types, replacement):
            yield (0, *location), [item, *value[1:]]
    elif isinstance(value, dict):
        for key in value:
            for location, item in generate_mutations(value[key], target_types, replacement):
                yield (key, *location), value | {key: item}


async def send_mutations(dataset, parts, target_types, replacement):
    """Returns the response for each operation and location."""
    responses = {}
    for name, operation in OPERATIONS.items():
        client = dataset.clients_by_role[ROLES_BY_OPERATION[name][-1]]
        valid_inputs = operation.build_inputs(dataset)
        for location, inputs in generate_mutations(valid_inputs, target_types, replacement):
            if location[0] in parts:
                responses[name, *location] = await operation.send_request(client, inputs)
    assert responses, f"no request has a value of {target_types} in {parts}"
    return responses


@pytest.mark.parametrize(
    ("parts", "target_types", "replacement"),
    [
        pytest.param({"path", "params", "json"}, {str}, "a\x00b", id="nul"),
        pytest.param({"json"}, {str}, "a\ud83d", id="lone_surrogate"),
        pytest.param({"path", "params", "json"}, {int, float}, 10**30, id="huge_number"),
        pytest.param({"path", "params", "json"}, {int, float}, -(10**30), id="huge_negative"),
        pytest.param({"params", "json"}, {float}, float("nan"), id="nan"),
        pytest.param({"params", "json"}, {datetime}, f"{FUTURE_DATE}T14:00:00", id="no_zone"),
        pytest.param({"params", "json"}, {datetime}, "9999-12-31T23:59:59-12:00", id="year_9999"),
    ],
)
async def test_every_field_refuses_invalid_value(dataset, parts, target_types, replacement):
    responses = await send_mutations(dataset, parts, target_types, replacement)

    assert [key for key, response in responses.items() if response.status_code != 422] == []


async def test_every_list_has_maximum_length(dataset):
    """Without one, validating a 1 MB list of invalid items blocks the event loop for seconds."""
    responses = await send_mutations(dataset, {"json"}, {list}, [None] * 1000)

    assert [key for key, response in responses.items() if "at most" not in response.text] == []


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b'{"email": ', id="truncated"),
        pytest.param(b'{"email": "\xff"}', id="invalid_utf8"),
        pytest.param(b"[" * 100_000, id="deeply_nested"),
        pytest.param(b"9" * 10_000, id="ten_thousand_digits"),
    ],
)
async def test_unparsable_body_is_refused(anonymous_client, content):
    headers = {"Content-Type": "application/json"}

    response = await anonymous_client.post("/auth/email/codes", content=content, headers=headers)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("text", ["a\x00b", "a\ud83d"], ids=["nul", "lone_surrogate"])
async def test_chat_refuses_invalid_text(customer_client, store, open_socket, text):
    socket = await open_socket(customer_client)

    reply = await socket.call("message:send", build_message_payload(customer_client, store, text))

    assert reply["error"]["code"] == "validation_failed"


@pytest.mark.parametrize("event", ["message:send", "slots:subscribe"])
@pytest.mark.parametrize("payload", [None, "text", [1]])
async def test_socket_event_refuses_payload_of_wrong_type(dataset, open_socket, event, payload):
    socket = await open_socket(dataset.clients_by_role["customer"])

    assert (await socket.call(event, payload))["error"]["code"] == "validation_failed"
