import pytest

from tests.support.changes import ROW_BY_TABLE, build_change, pull_all_changes, sync_changes


@pytest.mark.parametrize("table", ROW_BY_TABLE)
def test_row_reaches_another_device_unchanged(sign_in, table):
    change = build_change(table)

    sync_changes(sign_in(), [change])

    assert pull_all_changes(sign_in()) == [change]


def test_tables_do_not_share_keys(signed_in_client):
    changes = [build_change(table) for table in ROW_BY_TABLE]

    sync_changes(signed_in_client, changes)

    assert pull_all_changes(signed_in_client) == changes


def test_accepted_change_is_not_sent_back(signed_in_client):
    first_response = sync_changes(signed_in_client, [build_change("settings")])
    second_response = sync_changes(signed_in_client, after=first_response)

    assert first_response["changes"] == second_response["changes"] == []


def test_later_change_replaces_the_stored_row(signed_in_client):
    sync_changes(signed_in_client, [build_change("settings", value=7, updatedAt=1)])
    later_change = build_change("settings", value=30, updatedAt=2)

    sync_changes(signed_in_client, [later_change])

    assert pull_all_changes(signed_in_client) == [later_change]


@pytest.mark.parametrize("updated_at", [pytest.param(1, id="earlier"), pytest.param(2, id="tie")])
def test_losing_change_is_answered_with_its_winner(signed_in_client, updated_at):
    winner = build_change("settings", value=7, updatedAt=2)
    previous_response = sync_changes(signed_in_client, [winner])
    changes = [build_change("settings", value=30, updatedAt=updated_at), build_change("pauses")]

    response = sync_changes(signed_in_client, changes, after=previous_response)

    assert response["changes"] == [winner]


def test_winner_that_is_also_pulled_is_sent_once(sign_in):
    winner = build_change("settings", updatedAt=2)
    sync_changes(sign_in(), [winner])

    response = sync_changes(sign_in(), [build_change("settings", updatedAt=1)])

    assert response["changes"] == [winner]


def test_stale_row_does_not_undo_a_deletion(signed_in_client):
    tombstone = build_change("memorizedPages", updatedAt=2, deletedAt=2)
    sync_changes(signed_in_client, [tombstone])

    sync_changes(signed_in_client, [build_change("memorizedPages", updatedAt=1)])

    assert pull_all_changes(signed_in_client) == [tombstone]


def test_latest_change_wins_when_a_request_repeats_a_key(signed_in_client):
    changes = [build_change("settings", value=number, updatedAt=number) for number in (1, 3, 2)]

    sync_changes(signed_in_client, changes)

    assert pull_all_changes(signed_in_client) == [changes[1]]


@pytest.mark.parametrize("text", ["a\0b", "'); DROP TABLE users; --", '<b>"\\u0041"</b> 🌙\n'])
def test_text_is_stored_verbatim(signed_in_client, text):
    change = build_change("coachMessages", text=text)

    sync_changes(signed_in_client, [change])

    assert pull_all_changes(signed_in_client) == [change]
