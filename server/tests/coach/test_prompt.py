from random import Random

import pytest

from dawr_server.coach.model import MAX_REPLY_TOKENS
from dawr_server.coach.prompt import build_chat_messages, estimate_message_tokens
from dawr_server.coach.schemas import CoachRequest
from dawr_server.coach.tokens import estimate_token_count
from tests.support.coach_bodies import create_coach_body, create_hafiz_body

CONTEXT_TOKENS = 4_096
HELP_SENTENCE = "Unrevised pages carry over to the following day, up to 2 times the quota."
LONG_HELP_TEXT = " ".join([HELP_SENTENCE] * 68)


def build_messages(body, context_tokens=CONTEXT_TOKENS):
    return build_chat_messages(CoachRequest.model_validate(body), context_tokens)


def count_tokens_with_reply(messages):
    contents = [message["content"] for message in messages]
    return sum(map(estimate_message_tokens, contents)) + MAX_REPLY_TOKENS


def test_the_longest_week_does_not_shorten_the_help_text():
    messages = build_messages(create_hafiz_body(LONG_HELP_TEXT, entry_count=10_000))

    assert LONG_HELP_TEXT in messages[0]["content"]
    assert '"revisionCount":10000,' in messages[0]["content"]
    assert count_tokens_with_reply(messages) <= CONTEXT_TOKENS


def test_the_oldest_messages_are_dropped_first():
    old_exchange = [("user", "Old question"), ("assistant", "word " * 1_600)]
    history = [*old_exchange, ("user", "Recent question"), ("assistant", "Recent reply")]

    messages = build_messages(create_coach_body("New question", history))

    contents = [message["content"] for message in messages[1:]]
    assert contents == ["Recent question", "Recent reply", "New question"]


def test_a_larger_context_keeps_more_history():
    body = create_coach_body(history=[("user", "Old question"), ("assistant", "word " * 1_600)])

    assert build_messages(body, context_tokens=8_192)[1]["content"] == "Old question"


def test_the_longest_arabic_question_shortens_the_help_text_by_whole_sentences():
    question = "سؤال" * 500

    system_message, user_message = build_messages(create_hafiz_body(LONG_HELP_TEXT, question))

    assert user_message["content"] == question
    assert LONG_HELP_TEXT not in system_message["content"]
    assert f"{HELP_SENTENCE}\n\nThe user's progress:" in system_message["content"]


def test_a_leading_assistant_message_is_dropped():
    messages = build_messages(create_coach_body(history=[("assistant", "Hello")]))

    assert [message["role"] for message in messages] == ["system", "user"]


def test_neighbours_of_one_role_are_merged():
    messages = build_messages(create_coach_body("Second", history=[("user", "First")]))

    assert messages[1:] == [{"role": "user", "content": "First\n\nSecond"}]


def test_braces_in_the_help_text_stay_text():
    messages = build_messages(create_coach_body(helpText="{progress} {0}"))

    assert "App help:\n{progress} {0}\n" in messages[0]["content"]


@pytest.mark.parametrize("seed", range(25))
def test_any_conversation_fits_the_context(seed):
    random = Random(seed)
    words = ["page ", "590, ", "مراجعة ", "🙂", "memorization. "]
    texts = ["".join(random.choices(words, k=random.randint(1, 100))) for _ in range(20)]
    history = [(random.choice(["user", "assistant"]), text) for text in texts[1:]]

    messages = build_messages(create_hafiz_body(LONG_HELP_TEXT, texts[0], history))

    assert count_tokens_with_reply(messages) <= CONTEXT_TOKENS


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [("", 0), ("the revision", 4), ("590, 591", 8), ("صفحة جديدة", 9), ("🙂", 4)],
)
def test_the_token_estimate_depends_on_the_script(text, expected_count):
    assert estimate_token_count(text) == expected_count
