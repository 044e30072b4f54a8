"""A connection or the server ends in the middle of a request."""

import socket
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from http.client import HTTPConnection

import httpx
import pytest

from dawr_server.settings import MEBIBYTE
from tests.support.changes import build_entry_changes, pull_all_changes, sync_changes
from tests.support.concurrency import wait_until
from tests.support.processes import LOOPBACK_HOST
from tests.support.recordings import RECORDING_URL

pytestmark = pytest.mark.system


def list_temporary_files(deployment):
    return set(deployment.data_directory.glob("uploads/*"))


@contextmanager
def send_half_of_upload(deployment, device):
    earlier_files = list_temporary_files(deployment)
    headers = {"Authorization": device.headers["Authorization"], "Content-Length": 2 * MEBIBYTE}
    with closing(HTTPConnection(LOOPBACK_HOST, deployment.gunicorn.port, timeout=10)) as connection:
        connection.request("PUT", RECORDING_URL, bytes(MEBIBYTE), headers)
        [temporary_path] = wait_until(lambda: list_temporary_files(deployment) - earlier_files)
        yield connection, temporary_path


def kill_and_restart_gunicorn(deployment):
    deployment.gunicorn.kill_process()
    deployment.gunicorn.start_process()
    deployment.wait_until_healthy()


def test_upload_closed_halfway_is_discarded(deployment, device):
    with send_half_of_upload(deployment, device) as (connection, temporary_path):
        connection.sock.shutdown(socket.SHUT_WR)

        assert b"upload_incomplete" in connection.getresponse().read()
    assert not temporary_path.exists()
    assert device.get(RECORDING_URL).status_code == 404


def test_kill_during_an_upload_keeps_the_acknowledged_file(deployment, device):
    device.put(RECORDING_URL, content=b"acknowledged").raise_for_status()

    with send_half_of_upload(deployment, device):
        kill_and_restart_gunicorn(deployment)

    assert device.get(RECORDING_URL).content == b"acknowledged"


def test_kill_during_a_sync_keeps_acknowledged_batches_and_no_partial_one(deployment, device):
    acknowledged_changes = []

    def push_until_disconnected():
        response = None
        for _ in range(200):
            changes = build_entry_changes(1_000)
            response = sync_changes(device, changes, after=response)
            acknowledged_changes.extend(changes)

    with ThreadPoolExecutor() as executor:
        future = executor.submit(push_until_disconnected)
        wait_until(lambda: len(acknowledged_changes) >= 3_000)
        # About half of a push, so that the kill tends to interrupt a transaction.
        time.sleep(0.03)
        kill_and_restart_gunicorn(deployment)
        assert isinstance(future.exception(), httpx.TransportError)

    stored_changes = pull_all_changes(device)
    assert stored_changes[: len(acknowledged_changes)] == acknowledged_changes
    assert len(stored_changes) - len(acknowledged_changes) in (0, 1_000)
