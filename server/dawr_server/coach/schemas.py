from typing import Annotated, Literal

from pydantic import Field, StrictInt, StringConstraints, field_validator

from dawr_server.schemas import PAGE_COUNT, ApiModel, PageNumber, Rating

MAX_MESSAGE_COUNT = 20
MAX_QUESTION_LENGTH = 2_000
MAX_REPLY_LENGTH = 8_000
MAX_HELP_TEXT_LENGTH = 8_000
MAX_ENTRY_COUNT = 10_000

Count = Annotated[StrictInt, Field(ge=0, lt=2**31)]


class CoachEntry(ApiModel):
    page: PageNumber
    rating: Rating
    duration_sec: Count


class CoachSummary(ApiModel):
    memorized_page_count: StrictInt = Field(ge=0, le=PAGE_COUNT)
    recent_entries: list[CoachEntry] = Field(
        max_length=MAX_ENTRY_COUNT, description="The revisions of the last 7 days."
    )
    current_streak: Count
    weak_pages: list[PageNumber] = Field(max_length=PAGE_COUNT, description="Most urgent first.")
    help_text: str = Field(max_length=MAX_HELP_TEXT_LENGTH)


class UserTurn(ApiModel):
    role: Literal["user"]
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
    ]


class AssistantTurn(ApiModel):
    role: Literal["assistant"]
    text: str = Field(min_length=1, max_length=MAX_REPLY_LENGTH)


CoachTurn = Annotated[UserTurn | AssistantTurn, Field(discriminator="role")]


class CoachRequest(ApiModel):
    summary: CoachSummary
    messages: list[CoachTurn] = Field(
        min_length=1,
        max_length=MAX_MESSAGE_COUNT,
        description="Oldest first. The last one is the user's question.",
    )

    @field_validator("messages")
    @classmethod
    def require_final_question(cls, messages: list[CoachTurn]) -> list[CoachTurn]:
        if messages[-1].role != "user":
            raise ValueError("the last message must have the role 'user'")
        return messages


class CoachReply(ApiModel):
    text: str = Field(min_length=1, max_length=MAX_REPLY_LENGTH)
