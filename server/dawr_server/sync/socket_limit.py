from collections.abc import Iterable
from threading import BoundedSemaphore
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from dawr_server.errors import create_error_response


class SocketLimitMiddleware:
    """Refuses sockets beyond `max_socket_count`: each one holds a thread that HTTP also needs."""

    def __init__(self, wsgi_app: WSGIApplication, max_socket_count: int) -> None:
        self._wsgi_app = wsgi_app
        self._semaphore = BoundedSemaphore(max_socket_count)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self._wsgi_app(environ, start_response)
        if not self._semaphore.acquire(blocking=False):
            response = create_error_response(503, "too_many_sockets", "No socket is available.")
            return response(environ, start_response)
        try:
            # For a WebSocket, this call returns when the connection closes.
            return self._wsgi_app(environ, start_response)
        finally:
            self._semaphore.release()
