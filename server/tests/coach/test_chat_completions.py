import socket
from dataclasses import replace

import pytest
from werkzeug import Response

from dawr_server.coach.chat_completions import create_coach_model
from dawr_server.coach.model import CoachModelError
from tests.support.coach_bodies import create_coach_body
from tests.support.mock_model_server import create_completion
from tests.support.responses import get_error

MESSAGES = [{"role": "user", "content": "Hello"}]

FAILURES = {
    "429": (Response(status=429), "HTTP 429"),
    "500": (Response(status=500), "HTTP 500"),
    "wrong API key": (Response(status=401), "HTTP 401"),
    "HTML body": (Response("<html>Loading</html>", mimetype="text/html"), "not a chat completion"),
    "empty choices": (Response('{"choices": []}'), "not a chat completion"),
    "null content": (create_completion(None), "the reply is empty"),
    "blank content": (create_completion(" \n"), "the reply is empty"),
    "only reasoning": (create_completion("<think>The user asks"), "the reply is empty"),
}


def configure_model(settings, url, name="test-model"):
    overrides = {"coach_model_url": url, "coach_model_name": name}
    return create_coach_model(settings.model_copy(update=overrides))


@pytest.mark.parametrize(("model_response", "cause"), FAILURES.values(), ids=FAILURES.keys())
def test_a_model_failure_gives_502_with_the_cause(
    signed_in_client, model_server, model_response, cause
):
    model_server.response = model_response

    response = signed_in_client.post("/coach", json=create_coach_body())

    assert get_error(response) == (502, "coach_model_failed")
    assert cause in response.json["message"]


def test_a_model_that_hangs_times_out(coach_model, model_server):
    model_server.before_response = model_server.stopped.wait

    with pytest.raises(CoachModelError, match="ReadTimeout"):
        replace(coach_model, timeout_seconds=0.1).generate_reply(MESSAGES)


def test_a_model_server_that_is_down_fails_to_connect(settings):
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        _, port = non_listening_socket.getsockname()

        with pytest.raises(CoachModelError, match="Connect"):
            configure_model(settings, f"http://127.0.0.1:{port}").generate_reply(MESSAGES)


def test_a_failure_is_logged_without_the_users_text(signed_in_client, model_server, caplog):
    model_server.response = Response('{"error": "cannot answer: my private question"}')

    signed_in_client.post("/coach", json=create_coach_body("my private question"))

    assert "The coach's model failed" in caplog.text
    assert "private" not in caplog.text


@pytest.mark.parametrize(
    "content", ["\nPage 590. ", "<think>a\nb</think>\nPage 590.", "Page 590.\0"]
)
def test_a_reply_holds_only_displayable_text(coach_model, model_server, content):
    model_server.response = create_completion(content)

    assert coach_model.generate_reply(MESSAGES) == "Page 590."


@pytest.mark.parametrize("path", ["", "/", "/v1", "/v1/ ", "/v1/chat/completions"])
def test_each_usual_form_of_the_url_reaches_the_endpoint(settings, model_server, path):
    configure_model(settings, model_server.origin + path).generate_reply(MESSAGES)

    assert model_server.requests[0].path == "/v1/chat/completions"


def test_there_is_no_default_model(settings):
    assert create_coach_model(settings) is None


def test_a_url_without_a_scheme_is_refused(settings):
    with pytest.raises(ValueError, match="COACH_MODEL_URL must start with http"):
        configure_model(settings, "model.invalid:8080")


def test_a_url_without_a_model_name_is_refused(settings):
    with pytest.raises(ValueError, match="COACH_MODEL_NAME is required"):
        configure_model(settings, "http://model.invalid", name=None)
