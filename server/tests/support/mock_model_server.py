"""A chat-completions server on a loopback port, which records requests."""

import json
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Event, Thread

from werkzeug import Request, Response
from werkzeug.serving import make_server


@dataclass(frozen=True)
class RecordedRequest:
    path: str
    headers: dict
    body: dict


def create_completion(content):
    body = {"object": "chat.completion", "choices": [{"message": {"content": content}}]}
    return Response(json.dumps(body), mimetype="application/json")


class MockModelServer:
    def __init__(self):
        self.requests = []
        self.response = create_completion("Start with page 590.")
        self.before_response = lambda: None
        self.stopped = Event()
        self._server = make_server("127.0.0.1", 0, self._handle_request)
        self.origin = f"http://127.0.0.1:{self._server.port}"

    @contextmanager
    def serve_requests(self):
        thread = Thread(target=self._server.serve_forever, kwargs={"poll_interval": 0.01})
        thread.start()
        try:
            yield self
        finally:
            self.stopped.set()
            self._server.shutdown()
            thread.join()

    @Request.application
    def _handle_request(self, request):
        self.requests.append(RecordedRequest(request.path, dict(request.headers), request.json))
        self.before_response()
        return self.response
