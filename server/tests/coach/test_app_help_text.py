"""Checks the help text that the app ships against the smallest supported context."""

import json
from pathlib import Path

import pytest

from dawr_server.coach.prompt import estimate_message_tokens
from tests.support.coach_bodies import create_hafiz_body

HELP_TOPICS_PATH = Path(__file__).parents[3] / "src/domain/coach/helpTopics.json"


@pytest.fixture
def help_text():
    """Joined as the app's `buildHelpText` does."""
    topics = json.loads(HELP_TOPICS_PATH.read_text(encoding="utf-8"))
    return "\n".join(f"{topic}: {' '.join(sentences)}" for topic, sentences in topics.items())


def test_the_help_text_300_entries_and_a_question_fit_4096_tokens_uncut(
    signed_in_client, model_server, help_text
):
    signed_in_client.post("/coach", json=create_hafiz_body(help_text))

    body = model_server.requests[0].body
    contents = [message["content"] for message in body["messages"]]
    assert help_text in contents[0]
    assert '"revisionCount":300,' in contents[0]
    assert sum(map(estimate_message_tokens, contents)) + body["max_tokens"] <= 4_096


def test_the_help_text_leaves_room_for_a_follow_up_to_a_120_word_reply(
    signed_in_client, model_server, help_text
):
    history = [("user", "How did my week go?"), ("assistant", "word " * 120)]

    signed_in_client.post("/coach", json=create_hafiz_body(help_text, "Why?", history))

    roles = [message["role"] for message in model_server.requests[0].body["messages"]]
    assert roles == ["system", "user", "assistant", "user"]
