"""Pins everything that leaves the server for the model."""

import pytest

from tests.support.coach_bodies import create_coach_body

EXPECTED_SYSTEM_PROMPT = """\
You are the coach in Dawr, an app for revising memorized Qur'an page by page.
- Answer only from the app help and the user's progress below. If they lack the answer, say so.
- Reply in the language of the user's last message, kindly, in under 120 words of plain text \
without Markdown.
- Never translate a label that the app help names.
- Give no religious ruling. Refer such questions to a qualified scholar.
- Cite the Qur'an by page or ayah number, with the word "page" before each page number. Never \
quote it from memory.

App help:
Today lists the pages that are due.

The user's progress:
{"memorizedPageCount":23,"currentStreakDays":2,"weakPageCount":1,"mostUrgentWeakPages":[590],\
"lastSevenDays":{"revisionCount":2,"distinctPageCount":2,"timedMinutes":6,\
"averageSecondsPerPage":180,"byRating":{"strong":{"revisionCount":1,"pages":"589"},\
"okay":{"revisionCount":0,"pages":""},"weak":{"revisionCount":1,"pages":"590"}},\
"slowestRevisions":[{"page":590,"rating":"weak","durationSec":240},\
{"page":589,"rating":"strong","durationSec":120}]}}"""


def test_the_model_receives_exactly_this_body(signed_in_client, model_server):
    history = [("user", "How did my week go?"), ("assistant", "You revised 2 pages.")]

    signed_in_client.post("/coach", json=create_coach_body("ماذا أراجع أولًا؟", history))

    [request] = model_server.requests
    assert request.path == "/v1/chat/completions"
    assert request.body == {
        "model": "test-model",
        "messages": [
            {"role": "system", "content": EXPECTED_SYSTEM_PROMPT},
            {"role": "user", "content": "How did my week go?"},
            {"role": "assistant", "content": "You revised 2 pages."},
            {"role": "user", "content": "ماذا أراجع أولًا؟"},
        ],
        "max_tokens": 600,
        "temperature": 0.2,
    }


def test_no_header_identifies_the_user(signed_in_client, model_server):
    signed_in_client.post("/coach", json=create_coach_body())

    assert set(model_server.requests[0].headers) == {
        "Accept",
        "Accept-Encoding",
        "Connection",
        "Content-Length",
        "Content-Type",
        "Host",
        "User-Agent",
    }


@pytest.mark.settings(coach_model_api_key="model-key")
def test_the_operators_api_key_is_sent_as_a_bearer_token(signed_in_client, model_server):
    signed_in_client.post("/coach", json=create_coach_body())

    assert model_server.requests[0].headers["Authorization"] == "Bearer model-key"
