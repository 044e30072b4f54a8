from typing import Literal

from pydantic import Field

from dawr_server.mushaf.schemas import PagePath
from dawr_server.schemas import ApiModel

SegmentKind = Literal["ayah", "basmala"]


class AudioPath(PagePath):
    reciter_id: int = Field(ge=1, lt=2**31)


class Reciter(ApiModel):
    id: int
    name: str


class ReciterList(ApiModel):
    reciters: list[Reciter]


class AudioSegment(ApiModel):
    kind: SegmentKind
    verse_key: str = Field(description="For a basmala, the ayah that it precedes.")
    start_ms: int
    end_ms: int


class PageTimings(ApiModel):
    segments: list[AudioSegment] = Field(description="Contiguous, in playback order.")
