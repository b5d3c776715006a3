import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tamnat.accounts.sessions import authenticate_token, register_socket
from tamnat.transaction import begin_transaction
from tests.helpers import get_error, wait_for_blocked_query, wait_until


async def test_request_without_token_is_refused(anonymous_client):
    assert get_error(await anonymous_client.get("/me")) == (401, "unauthenticated")


async def test_sign_out_revokes_token(customer_client):
    await customer_client.delete("/auth/session")

    assert get_error(await customer_client.get("/me")) == (401, "unauthenticated")


async def test_token_expires_after_a_year(customer_client, clock):
    clock.advance_time(timedelta(days=365))

    assert get_error(await customer_client.get("/me")) == (401, "unauthenticated")


async def test_sign_out_closes_socket(customer_client, connect_socket):
    socket = await connect_socket(customer_client.token)

    await customer_client.delete("/auth/session")

    await wait_until(lambda: not socket.connected)
    assert socket.namespaces == {}


async def test_sign_out_closes_socket_whose_handshake_is_in_progress(
    customer_client, context, monkeypatch
):
    monkeypatch.setattr(context.socket_server, "disconnect", AsyncMock())

    async with begin_transaction(context) as transaction:
        principal = await authenticate_token(transaction, customer_client.token, lock_session=True)
        register_socket(transaction, socket_id="socket-1", session_id=principal.session_id)
        sign_out_task = asyncio.create_task(customer_client.delete("/auth/session"))
        await wait_for_blocked_query(context.engine)
    await sign_out_task

    context.socket_server.disconnect.assert_awaited_once_with("socket-1")


async def test_socket_with_invalid_token_is_refused(connect_socket):
    with pytest.raises(SocketConnectionError):
        await connect_socket("invalid")


async def test_socket_leaves_its_rooms_although_unregistering_fails(
    customer_client, connect_socket, context, monkeypatch
):
    socket_id = (await connect_socket(customer_client.token)).get_sid()
    monkeypatch.setattr("tamnat.sockets.unregister_socket", AsyncMock(side_effect=OSError))

    await customer_client.delete("/auth/session")

    assert context.socket_server.rooms(socket_id) == []
