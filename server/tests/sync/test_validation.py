import pytest

from dawr_server.settings import MEBIBYTE
from tests.support.changes import (
    build_change,
    build_entry_changes,
    build_sync_body,
    pull_all_changes,
    sync_changes,
)
from tests.support.responses import get_error

ADJUSTMENTS = {"fajr": -60, "dhuhr": 0, "asr": 1, "maghrib": 2, "isha": 60}


def test_invalid_change_does_not_block_the_others(signed_in_client):
    first, last = build_entry_changes(2)

    response = sync_changes(signed_in_client, [first, build_change("pauses", startDate=""), last])

    assert [rejected["index"] for rejected in response["rejectedChanges"]] == [1]
    assert pull_all_changes(signed_in_client) == [first, last]


@pytest.mark.parametrize(
    ("table", "field_name", "value", "expected_text"),
    [
        ("memorizedPages", "page", 605, "604"),
        ("memorizedPages", "page", True, "integer"),
        ("memorizedPages", "page", "1", "integer"),
        ("memorizedPages", "surahNumbers", [115], "114"),
        ("scheduleDays", "date", "2027-02-30", "day"),
        ("scheduleDays", "date", "20270101", "pattern"),
        ("scheduleDays", "assignedPages", [1] * 605, "604"),
        ("revisionEntries", "id", "../1", "pattern"),
        ("revisionEntries", "rating", "good", "'strong', 'okay' or 'weak'"),
        ("revisionEntries", "durationSec", -1, "0"),
        ("revisionEntries", "updatedAt", 2**63, "9007199254740991"),
        ("recordings", "localUri", "file:///a.m4a", "not permitted"),
        pytest.param("coachMessages", "text", "a" * 2_001, "2000", id="overlong-text"),
        ("coachMessages", "text", "\ud800", "unicode"),
        ("settings", "key", "lat", "cycleDays"),
        ("settings", "value", 61, "60"),
    ],
)
def test_rejection_names_the_field_and_the_limit(
    signed_in_client, table, field_name, value, expected_text
):
    response = sync_changes(signed_in_client, [build_change(table, **{field_name: value})])

    [rejected] = response["rejectedChanges"]
    assert rejected["message"].startswith(f"{table}.row.{field_name}")
    assert expected_text in rejected["message"]


@pytest.mark.parametrize(
    "change",
    [None, 1, [], {}, {"table": "users", "row": {}}, {"table": "\ud800"}, {"table": ["pauses"]}],
)
def test_value_that_is_not_a_change_is_rejected(signed_in_client, change):
    assert len(sync_changes(signed_in_client, [change])["rejectedChanges"]) == 1


@pytest.mark.parametrize(
    ("key", "valid_value", "invalid_value"),
    [
        ("cycleDays", 1, True),
        ("reminderTime", "23:59", "24:00"),
        ("reminderTime", None, 630),
        ("calcMethod", "UmmAlQura", "mwl"),
        ("asrMadhab", "hanafi", None),
        ("prayerAdjustments", ADJUSTMENTS, {**ADJUSTMENTS, "isha": 61}),
        ("reciterId", 1, "1"),
        ("reciterId", None, -1),
        ("coachEnabled", True, 1),
        ("backupEnabled", False, "false"),
        ("continueFrom", {"page": 50, "date": "2027-01-01"}, {"page": 50}),
        ("continueFrom", None, 50),
    ],
)
def test_setting_value_must_match_its_key(signed_in_client, key, valid_value, invalid_value):
    valid_change = build_change("settings", key=key, value=valid_value, updatedAt=1)
    invalid_change = build_change("settings", key=key, value=invalid_value, updatedAt=2)

    sync_changes(signed_in_client, [valid_change, invalid_change])

    assert pull_all_changes(signed_in_client) == [valid_change]


def test_more_than_1000_changes_are_refused(signed_in_client):
    response = signed_in_client.post("/sync", json=build_sync_body(build_entry_changes(1_001)))

    assert get_error(response) == (422, "invalid_request")
    assert response.json["message"].startswith("changes: List should have at most 1000 items")


def test_body_may_exceed_the_limit_of_other_routes(signed_in_client):
    changes = [build_change("coachMessages", role="assistant", text="a" * 8_000)] * 200

    assert sync_changes(signed_in_client, changes)["rejectedChanges"] == []


def test_body_over_16_mebibytes_is_refused(signed_in_client):
    body = b" " * (16 * MEBIBYTE + 1)

    response = signed_in_client.post("/sync", data=body, content_type="application/json")

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.settings(sync_rate_limit_per_user="1 per hour")
def test_requests_are_rate_limited_per_user(sign_in):
    clients = [sign_in(), sign_in(), sign_in("other@example.com")]

    statuses = [client.post("/sync", json=build_sync_body()).status_code for client in clients]

    assert statuses == [200, 429, 200]
