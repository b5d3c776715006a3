"""Handles what Socket.IO clients send."""

import logging
from typing import Any

from pydantic import ValidationError
from socketio import exceptions as socket_exceptions

from tamnat.accounts.sessions import authenticate_token, register_socket, unregister_socket
from tamnat.chat.messages import send_message
from tamnat.chat.schemas import MessageCreate
from tamnat.context import AppContext
from tamnat.error_handlers import convert_to_app_error, convert_validation_error, serialize_error
from tamnat.errors import InvalidInputError
from tamnat.realtime import get_slots_room, get_user_room
from tamnat.schemas import ApiModel, ModelT, Token
from tamnat.stores.schemas import SlotsSubscription
from tamnat.transaction import begin_transaction

logger = logging.getLogger(__name__)

Acknowledgement = dict[str, Any]


class Handshake(ApiModel):
    token: Token


def parse_payload(model: type[ModelT], payload: object) -> ModelT:
    try:
        return model.model_validate(payload)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def build_error_acknowledgement(error: Exception) -> Acknowledgement:
    return {"error": serialize_error(convert_to_app_error(error))}


class SocketHandlers:
    """An acknowledgement is `{"data": ...}` on success, or `{"error": ErrorResponse}`."""

    def __init__(self, context: AppContext) -> None:
        self.context = context
        self.server = context.socket_server

    def register_handlers(self) -> None:
        self.server.on("connect", self.handle_connect)
        self.server.on("disconnect", self.handle_disconnect)
        self.server.on("slots:subscribe", self.handle_slots_subscribe)
        self.server.on("message:send", self.handle_message_send)

    async def handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            token = parse_payload(Handshake, auth).token
            async with begin_transaction(self.context) as transaction:
                principal = await authenticate_token(transaction, token, lock_session=True)
                register_socket(transaction, socket_id=socket_id, session_id=principal.session_id)
        except Exception as error:
            error_code = convert_to_app_error(error).code.value
            raise socket_exceptions.ConnectionRefusedError(error_code) from error
        await self.server.save_session(socket_id, {"token": token, "slots_room": None})
        await self.server.enter_room(socket_id, get_user_room(principal.user.id))

    async def handle_disconnect(self, socket_id: str, _reason: str) -> None:
        try:
            async with begin_transaction(self.context) as transaction:
                await unregister_socket(transaction, socket_id)
        except Exception:
            # Socket.IO frees a socket's rooms only if this handler returns.
            logger.exception("Unregistering a socket failed")

    async def handle_slots_subscribe(
        self, socket_id: str, payload: object = None
    ) -> Acknowledgement:
        """A socket follows one branch at a time; a null `branchId` follows none."""
        try:
            branch_id = parse_payload(SlotsSubscription, payload).branch_id
        except InvalidInputError as error:
            return build_error_acknowledgement(error)
        async with self.server.session(socket_id) as socket_session:
            if socket_session["slots_room"]:
                await self.server.leave_room(socket_id, socket_session["slots_room"])
            socket_session["slots_room"] = get_slots_room(branch_id) if branch_id else None
            if socket_session["slots_room"]:
                await self.server.enter_room(socket_id, socket_session["slots_room"])
        return {"data": None}

    async def handle_message_send(self, socket_id: str, payload: object = None) -> Acknowledgement:
        token = (await self.server.get_session(socket_id))["token"]
        try:
            body = parse_payload(MessageCreate, payload)
            async with begin_transaction(self.context) as transaction:
                principal = await authenticate_token(transaction, token, lock_session=True)
                message = await send_message(transaction, principal.user, body)
        except Exception as error:
            return build_error_acknowledgement(error)
        return {"data": message.to_json()}
