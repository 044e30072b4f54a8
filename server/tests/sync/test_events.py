import pytest

from tests.support.changes import build_change, sync_changes
from tests.support.responses import get_error
from tests.support.sockets import connect_socket, list_event_names


def test_push_notifies_another_device_without_data(app, sign_in):
    socket = connect_socket(app, sign_in().token)

    sync_changes(sign_in(), [build_change("settings")])

    assert socket.get_received() == [{"name": "sync_required", "args": [], "namespace": "/"}]


def test_push_does_not_notify_its_sender(app, signed_in_client):
    socket = connect_socket(app, signed_in_client.token)

    sync_changes(signed_in_client, [build_change("settings")])

    assert list_event_names(socket) == []


def test_push_that_changes_nothing_notifies_no_device(app, sign_in, signed_in_client):
    sync_changes(signed_in_client, [build_change("settings")])
    socket = connect_socket(app, sign_in().token)

    sync_changes(signed_in_client, [build_change("settings")])

    assert list_event_names(socket) == []


def test_signed_out_device_is_not_notified(app, sign_in, signed_in_client):
    socket = connect_socket(app, signed_in_client.token)
    signed_in_client.delete("/auth/session")

    sync_changes(sign_in(), [build_change("settings")])

    assert list_event_names(socket) == []


@pytest.mark.parametrize("token", [None, "invalid", "\ud800", 1])
def test_socket_needs_a_valid_token(app, token):
    assert not connect_socket(app, token).is_connected()


@pytest.mark.settings(max_sockets_per_worker=0)
def test_socket_beyond_the_limit_is_refused(client):
    response = client.get("/socket.io/?EIO=4&transport=websocket")

    assert get_error(response) == (503, "too_many_sockets")
