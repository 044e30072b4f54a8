"""Redis or the SMTP server is unavailable."""

import signal
from contextlib import contextmanager

import pytest

from tests.support.changes import build_change, pull_all_changes, sync_changes
from tests.support.concurrency import wait_until
from tests.support.recordings import RECORDING_URL
from tests.support.responses import get_error
from tests.support.sign_in import verify_code

pytestmark = pytest.mark.system


@contextmanager
def stop_redis(deployment):
    deployment.redis.kill_process()
    try:
        yield
    finally:
        deployment.redis.start_process()


@contextmanager
def suspend_redis(deployment):
    deployment.redis.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        deployment.redis.send_signal(signal.SIGCONT)


@pytest.fixture(params=[stop_redis, suspend_redis])
def redis_outage(request, deployment):
    return request.param(deployment)


def test_sync_succeeds_without_redis(deployment, email, device, redis_outage):
    other_device = deployment.sign_in(email)

    with redis_outage:
        sync_changes(device, [build_change("settings")])

        assert pull_all_changes(other_device) == [build_change("settings")]


def test_code_request_is_unavailable_without_redis(deployment, email, redis_outage):
    with redis_outage:
        response = deployment.client.post("/auth/code", json={"email": email})

    assert get_error(response) == (503, "service_unavailable")


def test_account_deleted_without_redis_loses_its_files_later(deployment, device, redis_outage):
    remote_key = device.put(RECORDING_URL, content=b"audio").json()["remoteKey"]
    recording_path = deployment.data_directory / "recordings" / remote_key
    with redis_outage:
        assert device.delete("/account").status_code == 204
        assert recording_path.exists()

    deployment.run_command(
        "celery --app dawr_server.production:celery"
        " call dawr_server.account.tasks.retry_pending_deletions"
    )

    assert wait_until(lambda: not recording_path.exists())


def test_code_is_delivered_after_an_smtp_outage(deployment, email):
    deployment.smtp.stop_server()
    assert deployment.client.post("/auth/code", json={"email": email}).status_code == 204
    wait_until(lambda: "MailDeliveryError" in deployment.read_logs())

    deployment.smtp.start_server()

    assert verify_code(deployment.client, deployment.wait_for_code(email), email).status_code == 200
