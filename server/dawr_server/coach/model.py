"""The interface of the language model that an entry point passes to `create_app`."""

from typing import Literal, Protocol, TypedDict

MAX_REPLY_TOKENS = 600


class ChatMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


class CoachModelError(Exception):
    """The model gave no reply. The message holds no user text, so it is safe to log."""


class CoachModel(Protocol):
    def generate_reply(self, messages: list[ChatMessage]) -> str:
        """Return non-blank text, or raise `CoachModelError`."""
        ...
