"""A client of the chat-completions protocol that llama.cpp, Ollama and vLLM serve."""

import re
from dataclasses import dataclass

import httpx
from pydantic import BaseModel, Field, SecretStr, ValidationError

from dawr_server.coach.model import MAX_REPLY_TOKENS, ChatMessage, CoachModelError
from dawr_server.settings import Settings

ENDPOINT_PATH = "/chat/completions"
# Together they stay below the app's 60 s timeout for this route.
CONNECT_TIMEOUT_SECONDS = 5
REPLY_TIMEOUT_SECONDS = 45
TEMPERATURE = 0.2

# Some servers leave a model's reasoning in the content, unclosed if it reached `max_tokens`.
_REASONING_PATTERN = re.compile(r"<think>.*?(?:</think>|\Z)", re.DOTALL)


class _Message(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    message: _Message


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


@dataclass(frozen=True)
class ChatCompletionsModel:
    endpoint_url: httpx.URL
    model_name: str
    api_key: SecretStr | None
    timeout_seconds: float = REPLY_TIMEOUT_SECONDS

    def generate_reply(self, messages: list[ChatMessage]) -> str:
        response = self._post_messages(messages)
        if not response.is_success:
            raise CoachModelError(f"the model server answered with HTTP {response.status_code}")
        return _parse_reply(response.content)

    def _post_messages(self, messages: list[ChatMessage]) -> httpx.Response:
        headers = {}
        if self.api_key:
            headers["Authorization"] = f"Bearer {self.api_key.get_secret_value()}"
        body = {
            "model": self.model_name,
            "messages": messages,
            "max_tokens": MAX_REPLY_TOKENS,
            "temperature": TEMPERATURE,
        }
        timeout = httpx.Timeout(self.timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS)
        try:
            return httpx.post(self.endpoint_url, json=body, headers=headers, timeout=timeout)
        except httpx.HTTPError as error:
            raise CoachModelError(f"the request failed with {type(error).__name__}") from error


def create_coach_model(settings: Settings) -> ChatCompletionsModel | None:
    """Return the configured model, or None if `COACH_MODEL_URL` is not set."""
    if settings.coach_model_url is None:
        return None
    if settings.coach_model_name is None:
        raise ValueError("COACH_MODEL_NAME is required when COACH_MODEL_URL is set")
    return ChatCompletionsModel(
        endpoint_url=_build_endpoint_url(settings.coach_model_url),
        model_name=settings.coach_model_name,
        api_key=settings.coach_model_api_key,
    )


def _build_endpoint_url(configured_url: str) -> httpx.URL:
    """Accept the server's origin, its API base such as `/v1`, or the endpoint itself."""
    url = httpx.URL(configured_url.strip())
    if url.scheme not in ("http", "https") or not url.host:
        raise ValueError("COACH_MODEL_URL must start with http:// or https:// and name a host")
    base_path = url.path.rstrip("/") or "/v1"
    return url.copy_with(path=base_path.removesuffix(ENDPOINT_PATH) + ENDPOINT_PATH)


def _parse_reply(body: bytes) -> str:
    try:
        content = _Completion.model_validate_json(body).choices[0].message.content or ""
    except ValidationError:
        raise CoachModelError("the response is not a chat completion with a choice") from None
    reply = _REASONING_PATTERN.sub("", content).replace("\0", "").strip()
    if not reply:
        raise CoachModelError("the reply is empty")
    return reply
