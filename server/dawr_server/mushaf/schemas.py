from typing import Annotated, Literal

from pydantic import Field

from dawr_server.schemas import PAGE_COUNT, ApiModel


class PagePath(ApiModel):
    page: int = Field(ge=1, le=PAGE_COUNT)


class Verse(ApiModel):
    verse_key: str = Field(examples=["2:255"])
    text: str = Field(description="Words with their signs, joined by U+0020; no ayah marker.")


class BannerLine(ApiModel):
    kind: Literal["banner"]
    surah: int
    title: str


class BasmalaLine(ApiModel):
    kind: Literal["basmala"]
    surah: int
    text: str


class TextLine(ApiModel):
    """The words `start` (inclusive) to `end` (exclusive), counted from 0 over the page's verses."""

    kind: Literal["text"]
    start: int
    end: int
    width_em: float = Field(
        description="Total advance of the words and ayah markers, without gaps."
    )
    is_centered: bool


PageLine = Annotated[BannerLine | BasmalaLine | TextLine, Field(discriminator="kind")]


class MushafPage(ApiModel):
    page: int
    data_version: int
    verses: list[Verse]
    lines: list[PageLine]


class SurahSummary(ApiModel):
    number: int
    name: str
    arabic_name: str
    ayah_count: int
    first_page: int
    last_page: int


class MushafIndex(ApiModel):
    data_version: int
    surahs: list[SurahSummary]
