import pytest

from tests.chat.helpers import open_chat


@pytest.fixture
async def customer_chat(connect_socket, customer_client, store):
    return await open_chat(connect_socket, customer_client, store, customer_client)


@pytest.fixture
async def owner_chat(connect_socket, owner_client, customer_client, store):
    return await open_chat(connect_socket, owner_client, store, customer_client)


@pytest.fixture
async def staff_chat(connect_socket, staff_client, customer_client, store):
    return await open_chat(connect_socket, staff_client, store, customer_client)


@pytest.fixture
async def other_chat(connect_socket, other_client, store):
    """Another customer's own conversation with `store`."""
    return await open_chat(connect_socket, other_client, store, other_client)
