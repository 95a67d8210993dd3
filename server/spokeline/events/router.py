import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from spokeline.auth.tokens import NotAdminError, TokenExpiredError
from spokeline.core.database import AppDatabase
from spokeline.events.listener import ChangeListener
from spokeline.events.stream import TopicStream

router = APIRouter()

TOKEN_EXPIRED_CLOSE_CODE = 4401
NOT_ADMIN_CLOSE_CODE = 4403


async def _run_stream(stream: TopicStream, listener: ChangeListener) -> int | None:
    """Return the close code, or None if the client has disconnected."""
    close_code = None
    try:
        await stream.receive_first_token()
        # The subscription precedes the admin check, so no revocation falls between them.
        with listener.open_subscription() as subscription:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(stream.receive_renewed_tokens(subscription))
                tasks.create_task(stream.send_topics(subscription))
    except* TokenExpiredError:
        close_code = TOKEN_EXPIRED_CLOSE_CODE
    except* NotAdminError:
        close_code = NOT_ADMIN_CLOSE_CODE
    except* WebSocketDisconnect:
        close_code = None
    return close_code


@router.websocket("/events")
async def stream_topics(websocket: WebSocket, database: AppDatabase) -> None:
    await websocket.accept()
    stream = TopicStream(websocket, database)
    if close_code := await _run_stream(stream, websocket.app.state.change_listener):
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
