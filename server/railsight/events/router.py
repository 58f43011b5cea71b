import asyncio
from contextlib import suppress
from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Depends, WebSocket, WebSocketDisconnect, WebSocketException
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from railsight.auth.models import Token
from railsight.auth.tokens import authenticate_token
from railsight.core.database import SessionFactory, SessionFactoryDep
from railsight.core.errors import DomainError
from railsight.core.settings import Settings, SettingsDep
from railsight.events.listener import NotificationListener
from railsight.events.schemas import AuthenticateMessage, CloseCode, EventMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


async def get_listener(websocket: WebSocket) -> NotificationListener:
    listener: NotificationListener = websocket.state.listener
    return listener


@router.websocket("/sync/events")
async def stream_events(
    websocket: WebSocket,
    listener: Annotated[NotificationListener, Depends(get_listener)],
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
) -> None:
    """Tell the device when to pull. The token is the first message, since URLs are logged."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        encoded_token = await receive_token(websocket)
        token = await check_token(session_factory, settings, encoded_token)
        with listener.subscribe(token) as notified:
            event = EventMessage(type="ready")
            while True:
                # Checking after subscribing leaves no interval in which a revocation is missed.
                await check_token(session_factory, settings, encoded_token)
                await websocket.send_json(event.model_dump())
                await wait_for_notification(websocket, notified, token.expires_at)
                event = EventMessage(type="changed")


async def receive_message(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            return AuthenticateMessage.model_validate_json(await receive_message(websocket)).token
    except TimeoutError as error:
        raise WebSocketException(CloseCode.AUTHENTICATION_TIMEOUT) from error
    except ValidationError as error:
        raise WebSocketException(CloseCode.INVALID_MESSAGE) from error


async def check_token(
    session_factory: SessionFactory, settings: Settings, encoded_token: str
) -> Token:
    """Use a session per check, so that an idle WebSocket holds no database connection."""
    try:
        async with session_factory() as session:
            return await authenticate_token(session, encoded_token, settings.token_secret)
    except DomainError as error:
        raise WebSocketException(CloseCode.UNAUTHORIZED) from error
    except SQLAlchemyError as error:
        raise WebSocketException(CloseCode.TRY_AGAIN_LATER) from error


async def wait_for_disconnect(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await receive_message(websocket)


async def wait_for_notification(
    websocket: WebSocket, notified: asyncio.Event, expires_at: datetime
) -> None:
    """Return when `notified` is set. Raise if the client disconnects or the token expires first."""
    async with asyncio.TaskGroup() as tasks:
        disconnect = tasks.create_task(wait_for_disconnect(websocket))
        notification = tasks.create_task(notified.wait())
        completed, pending = await asyncio.wait(
            [disconnect, notification],
            timeout=(expires_at - datetime.now(UTC)).total_seconds(),
            return_when=asyncio.FIRST_COMPLETED,
        )
        for task in pending:
            task.cancel()
    if disconnect in completed:
        raise WebSocketDisconnect
    if not completed:
        raise WebSocketException(CloseCode.UNAUTHORIZED)
    notified.clear()
