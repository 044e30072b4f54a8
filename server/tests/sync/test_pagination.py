import pytest

from tests.support.changes import build_change, build_entry_changes, pull_all_changes, sync_changes
from tests.support.concurrency import map_concurrently


@pytest.fixture
def stored_changes(sign_in):
    client, changes = sign_in(), build_entry_changes(1_200)
    sync_changes(client, changes[:1_000])
    sync_changes(client, changes[1_000:])
    return changes


def test_first_batch_has_1000_changes(signed_in_client, stored_changes):
    response = sync_changes(signed_in_client)

    assert response["changes"] == stored_changes[:1_000]
    assert (response["hasMore"], response["remainingCount"]) == (True, 200)


def test_next_batch_starts_after_the_cursor(signed_in_client, stored_changes):
    response = sync_changes(signed_in_client, after=sync_changes(signed_in_client))

    assert response["changes"] == stored_changes[1_000:]
    assert (response["hasMore"], response["remainingCount"]) == (False, 0)


def test_exactly_full_batch_is_the_last(signed_in_client):
    sync_changes(signed_in_client, build_entry_changes(1_000))

    assert sync_changes(signed_in_client)["hasMore"] is False


def test_winner_counts_towards_the_batch_size(signed_in_client, stored_changes):
    response = sync_changes(signed_in_client, stored_changes[-1:])

    assert response["changes"] == stored_changes[:999] + stored_changes[-1:]


def test_push_during_a_partial_pull_skips_no_change(signed_in_client, stored_changes):
    new_change = build_change("pauses")
    first_response = sync_changes(signed_in_client, [stored_changes[-1], new_change])

    response = sync_changes(signed_in_client, after=first_response)

    assert response["changes"] == [*stored_changes[999:], new_change]


def test_batch_of_only_winners_keeps_the_cursor(signed_in_client, stored_changes):
    response = sync_changes(signed_in_client, stored_changes[200:])

    assert (response["cursor"], response["hasMore"]) == (0, True)


def test_concurrent_devices_miss_no_change(sign_in):
    def push_repeatedly(client):
        response, known_changes = None, []
        for _ in range(10):
            changes = build_entry_changes(3)
            response = sync_changes(client, changes, after=response)
            known_changes += changes + response["changes"]
        return client, response, known_changes

    results = map_concurrently(push_repeatedly, [sign_in() for _ in range(4)])

    for client, response, known_changes in results:
        known_changes += sync_changes(client, after=response)["changes"]
        known_ids = {change["row"]["id"] for change in known_changes}
        assert len(known_ids) == len(pull_all_changes(client)) == 4 * 10 * 3
