"""Builds the messages that reach the model, within its context window."""

import re
from collections.abc import Iterable
from itertools import accumulate, dropwhile, groupby, takewhile

from dawr_server.coach.model import MAX_REPLY_TOKENS, ChatMessage
from dawr_server.coach.progress import build_progress_digest
from dawr_server.coach.schemas import CoachRequest, CoachTurn
from dawr_server.coach.tokens import estimate_token_count
from dawr_server.errors import ApiError

# The role markers that a chat template adds to each message.
MESSAGE_OVERHEAD_TOKENS = 8

# The progress comes last, so that a model server can cache the prefix that all users share.
SYSTEM_PROMPT_TEMPLATE = """\
You are the coach in Dawr, an app for revising memorized Qur'an page by page.
- Answer only from the app help and the user's progress below. If they lack the answer, say so.
- Reply in the language of the user's last message, kindly, in under 120 words of plain text \
without Markdown.
- Never translate a label that the app help names.
- Give no religious ruling. Refer such questions to a qualified scholar.
- Cite the Qur'an by page or ayah number, with the word "page" before each page number. Never \
quote it from memory.

App help:
{help_text}

The user's progress:
{progress}"""


def build_chat_messages(request: CoachRequest, context_tokens: int) -> list[ChatMessage]:
    """Return messages that leave `MAX_REPLY_TOKENS` of `context_tokens` free.

    The instructions, the progress and the question are always sent. The oldest messages are
    dropped first, and then the last sentences of the help text.
    """
    *history, question = request.messages
    progress = build_progress_digest(request.summary).model_dump_json()
    budget = context_tokens - MAX_REPLY_TOKENS - estimate_message_tokens(question.text)

    help_budget = budget - estimate_message_tokens(_format_system_prompt("", progress))
    if help_budget < 0:
        raise ApiError(
            422,
            "coach_message_too_long",
            f"messages: the last message does not fit a context of {context_tokens} tokens",
        )
    help_text = _truncate_sentences(request.summary.help_text, help_budget)
    system_prompt = _format_system_prompt(help_text, progress)

    history = _drop_oldest_turns(history, budget - estimate_message_tokens(system_prompt))
    return [
        ChatMessage(role="system", content=system_prompt),
        *_alternate_roles([*history, question]),
    ]


def estimate_message_tokens(content: str) -> int:
    return estimate_token_count(content) + MESSAGE_OVERHEAD_TOKENS


def _format_system_prompt(help_text: str, progress: str) -> str:
    return SYSTEM_PROMPT_TEMPLATE.format(help_text=help_text, progress=progress)


def _truncate_sentences(text: str, budget: int) -> str:
    sentences = re.split(r"(?<=\.)(?=\s)", text)
    return "".join(sentences[: _count_fitting_items(map(estimate_token_count, sentences), budget)])


def _drop_oldest_turns(turns: list[CoachTurn], budget: int) -> list[CoachTurn]:
    costs = (estimate_message_tokens(turn.text) for turn in reversed(turns))
    return turns[len(turns) - _count_fitting_items(costs, budget) :]


def _count_fitting_items(costs: Iterable[int], budget: int) -> int:
    """Return how many of the leading `costs` add up to at most `budget`."""
    return len(list(takewhile(lambda total: total <= budget, accumulate(costs))))


def _alternate_roles(turns: list[CoachTurn]) -> list[ChatMessage]:
    """Start with the user and merge neighbours of one role, as some chat templates require."""
    from_first_question = dropwhile(lambda turn: turn.role == "assistant", turns)
    return [
        ChatMessage(role=role, content="\n\n".join(turn.text for turn in group))
        for role, group in groupby(from_first_question, key=lambda turn: turn.role)
    ]
