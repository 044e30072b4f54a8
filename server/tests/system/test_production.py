import json
import re
from collections import Counter
from contextlib import ExitStack, closing, contextmanager

import pytest
import websocket

from dawr_server.task_queue import PERIODIC_TASK_NAMES
from tests.support.changes import build_change, pull_all_changes, sync_changes
from tests.support.concurrency import map_concurrently, wait_until
from tests.support.sign_in import verify_code
from tests.support.smtp_server import REFUSED_RECIPIENT

pytestmark = pytest.mark.system

MAX_SOCKETS_PER_WORKER = 8


@pytest.fixture(scope="module")
def extra_environment():
    return {"MAX_SOCKETS_PER_WORKER": str(MAX_SOCKETS_PER_WORKER)}


@contextmanager
def open_socket(deployment, token):
    """Connect over the Socket.IO protocol, in which 0 is OPEN, 40 is CONNECT and 42 is EVENT."""
    url = f"{deployment.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    with closing(websocket.create_connection(url, timeout=10, http_no_proxy=["*"])) as socket:
        assert socket.recv().startswith("0")
        socket.send("40" + json.dumps({"token": token}))
        assert socket.recv().startswith("40")
        yield socket


def test_change_reaches_a_second_device(deployment, email, device):
    sync_changes(device, [build_change("revisionEntries")])

    assert pull_all_changes(deployment.sign_in(email)) == [build_change("revisionEntries")]


def test_event_reaches_sockets_on_any_worker(deployment, email, device):
    token = deployment.sign_in(email).token
    with ExitStack() as stack:
        sockets = map_concurrently(
            stack.enter_context,
            [open_socket(deployment, token) for _ in range(MAX_SOCKETS_PER_WORKER)],
        )

        sync_changes(device, [build_change("settings")])

        assert {socket.recv() for socket in sockets} == {'42["sync_required"]'}


def test_sync_works_while_sockets_are_at_their_limit(deployment, device):
    with ExitStack() as stack:
        sockets = [
            open_socket(deployment, device.token) for _ in range(2 * MAX_SOCKETS_PER_WORKER + 1)
        ]
        with pytest.raises(websocket.WebSocketBadStatusException, match="too_many_sockets"):
            map_concurrently(stack.enter_context, sockets)

        assert sync_changes(device)["changes"] == []


def test_rate_limit_is_shared_between_workers(deployment, email):
    def post_code_request(_index):
        return deployment.client.post("/auth/code", json={"email": email}).status_code

    assert Counter(map_concurrently(post_code_request, range(20))) == {204: 5, 429: 15}


@pytest.mark.parametrize("task_name", PERIODIC_TASK_NAMES)
def test_worker_runs_each_periodic_task(deployment, task_name):
    task_id = deployment.run_command(f"celery --app dawr_server.production:celery call {task_name}")

    assert wait_until(lambda: f"[{task_id.strip()}] succeeded" in deployment.read_logs())


def test_logs_hold_no_address_code_or_token(deployment, email):
    deployment.client.post("/auth/code", json={"email": email})
    code = deployment.wait_for_code(email)
    token = verify_code(deployment.client, code, email).json()["token"]
    deployment.client.post("/auth/code", json={"email": REFUSED_RECIPIENT})
    wait_until(lambda: "MailDeliveryError" in deployment.read_logs())

    logs = deployment.read_logs()

    assert re.findall(rf"@example\.com|\b{code}\b|{token}", logs) == []
