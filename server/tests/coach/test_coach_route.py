import pytest

from dawr_server.database import db
from tests.support.coach_bodies import create_coach_body, create_entry, create_summary
from tests.support.mock_model_server import create_completion
from tests.support.responses import get_error

INVALID_BODIES = {
    "userId: Extra inputs": {**create_coach_body(), "userId": "1"},
    "summary.lat: Extra inputs": create_coach_body(lat=51.5),
    "summary.recentEntries.0.recordingId: Extra inputs": create_coach_body(
        recentEntries=[{**create_entry(1), "recordingId": "1"}]
    ),
    "summary.weakPages.0: Input should be less than or equal to 604": create_coach_body(
        weakPages=[605]
    ),
    "at most 20 items": create_coach_body(history=[("user", "Hello")] * 20),
    "at most 2000 characters": create_coach_body("x" * 2_001),
    "at least 1 character": create_coach_body(" \n"),
    "valid string": create_coach_body("\ud83d"),
    "at least 1 item": {"summary": create_summary(), "messages": []},
    "must have the role 'user'": {
        "summary": create_summary(),
        "messages": [{"role": "assistant", "text": "Hello"}],
    },
    "expected tags: 'user', 'assistant'": create_coach_body(history=[("system", "Hello")]),
}


def test_the_models_reply_is_returned_as_text(signed_in_client):
    response = signed_in_client.post("/coach", json=create_coach_body())

    assert (response.status_code, response.json) == (200, {"text": "Start with page 590."})


def test_a_guest_is_refused_before_the_model_is_called(client, model_server):
    response = client.post("/coach", json=create_coach_body())

    assert (response.status_code, model_server.requests) == (401, [])


@pytest.mark.parametrize("coach_model", [None])
def test_a_server_without_a_model_gives_503(signed_in_client):
    response = signed_in_client.post("/coach", json=create_coach_body())

    assert get_error(response) == (503, "coach_not_configured")


@pytest.mark.parametrize("expected_message", INVALID_BODIES)
def test_an_invalid_body_gives_422_with_the_cause(signed_in_client, expected_message):
    response = signed_in_client.post("/coach", json=INVALID_BODIES[expected_message])

    assert response.status_code == 422
    assert expected_message in response.json["message"]


def test_a_question_larger_than_the_context_has_its_own_code(signed_in_client):
    response = signed_in_client.post("/coach", json=create_coach_body("🙂" * 1_000))

    assert get_error(response) == (422, "coach_message_too_long")


@pytest.mark.settings(coach_rate_limit_per_user="1 per minute")
def test_a_request_past_the_rate_limit_gives_429_with_retry_after(signed_in_client):
    signed_in_client.post("/coach", json=create_coach_body())

    response = signed_in_client.post("/coach", json=create_coach_body())

    assert get_error(response) == (429, "too_many_requests")
    assert int(response.headers["Retry-After"]) > 0


@pytest.mark.settings(coach_rate_limit_per_user="1 per minute")
def test_each_user_has_a_separate_rate_limit(sign_in):
    sign_in("amina@example.com").post("/coach", json=create_coach_body())

    assert sign_in("bilal@example.com").post("/coach", json=create_coach_body()).status_code == 200


def test_a_long_reply_is_cut_to_the_length_that_syncs(signed_in_client, model_server):
    model_server.response = create_completion("x" * 9_000)

    assert signed_in_client.post("/coach", json=create_coach_body()).json == {"text": "x" * 8_000}


def test_no_database_connection_is_held_while_the_model_works(app, signed_in_client, model_server):
    with app.app_context():
        pool = db.engine.pool
    connection_counts = []
    model_server.before_response = lambda: connection_counts.append(pool.checkedout())

    signed_in_client.post("/coach", json=create_coach_body())

    assert connection_counts == [0]
