"""Builds sync changes and requests."""

import json
import uuid

FIXED_ID = "00000000-0000-4000-8000-000000000001"

ROW_BY_TABLE = {
    "settings": {"key": "cycleDays", "value": 14},
    "memorizedPages": {
        "page": 604,
        "addedAt": "2027-01-01",
        "queueStartDate": "2027-01-02",
        "surahNumbers": [112, 113],
    },
    "scheduleDays": {
        "date": "2027-01-03",
        "assignedPages": [584, 585, 586],
        "carriedPages": [584],
        "deferredPages": [590],
        "pagesToSkip": [600],
        "cursorPage": 586,
        "lastEntryDate": "2027-01-02",
        "lastEntryCount": 2,
    },
    "revisionEntries": {
        "id": FIXED_ID,
        "page": 582,
        "date": "2027-01-02",
        "startedAt": 1_798_880_000_000,
        "durationSec": 95,
        "rating": "weak",
        "recordingId": None,
        "mistakes": [{"verseKey": "78:4", "wordIndex": 1}],
    },
    "recordings": {
        "id": FIXED_ID,
        "page": 600,
        "durationSec": 10,
        "createdAt": 1_798_880_000_000,
        "remoteKey": None,
    },
    "coachMessages": {
        "id": FIXED_ID,
        "role": "user",
        "text": "ماذا أراجع أولًا؟",
        "createdAt": 1_798_880_000_000,
    },
    "pauses": {"startDate": "2027-02-01", "resumeDate": None},
}


def build_change(table, **overrides):
    row = {"updatedAt": 1_000, "deletedAt": None, **ROW_BY_TABLE[table], **overrides}
    return {"table": table, "row": row}


def build_entry_changes(change_count):
    return [build_change("revisionEntries", id=str(uuid.uuid4())) for _ in range(change_count)]


def build_sync_body(changes=(), after=None):
    """`after` is the device's previous response body; None means its first sync."""
    return {
        "epoch": after["epoch"] if after else None,
        "cursor": after["cursor"] if after else 0,
        "changes": list(changes),
    }


def sync_changes(client, changes=(), after=None):
    response = client.post("/sync", json=build_sync_body(changes, after))
    assert response.status_code == 200, response.text
    # Works with both Flask's test client and httpx.
    return json.loads(response.text)


def pull_all_changes(client):
    response = sync_changes(client)
    changes = response["changes"]
    while response["hasMore"]:
        response = sync_changes(client, after=response)
        changes += response["changes"]
    return changes
