"""The Socket.IO event that tells a device to sync. Each session has a room named by its ID."""

from collections.abc import Sequence

import socketio
from flask import Flask, current_app
from flask_socketio import SocketIO, join_room

from dawr_server.auth.sessions import authenticate_token
from dawr_server.errors import ApiError
from dawr_server.redis_options import REDIS_TIMEOUT_OPTIONS
from dawr_server.settings import Settings
from dawr_server.sync.socket_limit import SocketLimitMiddleware

REDIS_CHANNEL = "dawr-events"
# The only message that a device sends is its token.
MAX_MESSAGE_BYTES = 4096


def handle_connect(auth: object = None) -> None:
    try:
        identity = authenticate_token(auth.get("token") if isinstance(auth, dict) else None)
    except ApiError as error:
        raise socketio.exceptions.ConnectionRefusedError(error.code) from error
    join_room(identity.session_id)


def init_events(app: Flask, settings: Settings) -> None:
    socket_server = SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode="threading",
        transports=["websocket"],
        message_queue=settings.redis_url,
        channel=REDIS_CHANNEL,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # A socket authenticates with a token, not a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
    socket_server.on_event("connect", handle_connect)
    app.wsgi_app = SocketLimitMiddleware(  # type: ignore[method-assign]
        app.wsgi_app, settings.max_sockets_per_worker
    )
    # Publishing needs timeouts, which would make the server's own subscription lose events.
    app.extensions["event_emitter"] = (
        socketio.RedisManager(
            settings.redis_url, REDIS_CHANNEL, write_only=True, redis_options=REDIS_TIMEOUT_OPTIONS
        )
        if settings.redis_url
        else socket_server
    )


def emit_sync_required(session_ids: Sequence[str]) -> None:
    """Notify the connected devices among `session_ids`. A Redis failure is logged, not raised."""
    # Socket.IO treats an empty recipient list as a broadcast.
    if session_ids:
        current_app.extensions["event_emitter"].emit("sync_required", (), to=list(session_ids))
