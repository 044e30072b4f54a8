"""Condenses the app's summary into totals, whose size is bounded however long the week was.

Small models count and add unreliably, so they are given results and not the raw entries.
"""

from itertools import groupby
from statistics import fmean
from typing import get_args

from dawr_server.coach.schemas import CoachEntry, CoachSummary
from dawr_server.schemas import ApiModel, Rating

MAX_LISTED_WEAK_PAGE_COUNT = 20
MAX_LISTED_RANGE_COUNT = 15
SLOWEST_ENTRY_COUNT = 3
# As in the app's averages: any other duration means that the timer was unused or left running.
TIMED_DURATIONS_SEC = range(5, 2 * 60 * 60 + 1)


class RatingDigest(ApiModel):
    revision_count: int
    pages: str


class WeekDigest(ApiModel):
    revision_count: int
    distinct_page_count: int
    timed_minutes: int
    average_seconds_per_page: int | None
    by_rating: dict[Rating, RatingDigest]
    slowest_revisions: list[CoachEntry]


class ProgressDigest(ApiModel):
    memorized_page_count: int
    current_streak_days: int
    weak_page_count: int
    most_urgent_weak_pages: list[int]
    last_seven_days: WeekDigest


def build_progress_digest(summary: CoachSummary) -> ProgressDigest:
    return ProgressDigest(
        memorized_page_count=summary.memorized_page_count,
        current_streak_days=summary.current_streak,
        weak_page_count=len(summary.weak_pages),
        most_urgent_weak_pages=summary.weak_pages[:MAX_LISTED_WEAK_PAGE_COUNT],
        last_seven_days=_build_week_digest(summary.recent_entries),
    )


def _build_week_digest(entries: list[CoachEntry]) -> WeekDigest:
    timed_entries = [entry for entry in entries if entry.duration_sec in TIMED_DURATIONS_SEC]
    timed_entries.sort(key=lambda entry: entry.duration_sec, reverse=True)
    durations_sec = [entry.duration_sec for entry in timed_entries]
    return WeekDigest(
        revision_count=len(entries),
        distinct_page_count=len({entry.page for entry in entries}),
        timed_minutes=round(sum(durations_sec) / 60),
        average_seconds_per_page=round(fmean(durations_sec)) if durations_sec else None,
        by_rating={rating: _build_rating_digest(entries, rating) for rating in get_args(Rating)},
        slowest_revisions=timed_entries[:SLOWEST_ENTRY_COUNT],
    )


def _build_rating_digest(entries: list[CoachEntry], rating: Rating) -> RatingDigest:
    pages = [entry.page for entry in entries if entry.rating == rating]
    return RatingDigest(revision_count=len(pages), pages=format_page_ranges(set(pages)))


def format_page_ranges(pages: set[int]) -> str:
    """Return `pages` as "1-3,7". Those beyond `MAX_LISTED_RANGE_COUNT` ranges are only counted."""
    # Within a run of consecutive pages, the page number minus its index is constant.
    groups = groupby(enumerate(sorted(pages)), key=lambda pair: pair[1] - pair[0])
    runs = [[page for _, page in group] for _, group in groups]
    listed_runs, omitted_runs = runs[:MAX_LISTED_RANGE_COUNT], runs[MAX_LISTED_RANGE_COUNT:]
    text = ",".join(f"{run[0]}-{run[-1]}" if len(run) > 1 else str(run[0]) for run in listed_runs)
    return f"{text} and {sum(map(len, omitted_runs))} more" if omitted_runs else text
