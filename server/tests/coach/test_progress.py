import pytest

from dawr_server.coach.progress import build_progress_digest, format_page_ranges
from dawr_server.coach.schemas import CoachSummary
from tests.support.coach_bodies import create_entry, create_summary


def build_digest(**overrides):
    return build_progress_digest(CoachSummary.model_validate(create_summary(**overrides)))


def test_a_page_revised_twice_counts_as_two_revisions_of_one_page():
    week = build_digest(recentEntries=[create_entry(5), create_entry(5)]).last_seven_days

    assert (week.revision_count, week.distinct_page_count) == (2, 1)


@pytest.mark.parametrize(
    ("duration_sec", "expected_average"), [(0, None), (4, None), (5, 5), (7200, 7200), (7201, None)]
)
def test_the_average_covers_durations_from_5_seconds_to_2_hours(duration_sec, expected_average):
    digest = build_digest(recentEntries=[create_entry(5, duration_sec=duration_sec)])

    assert digest.last_seven_days.average_seconds_per_page == expected_average


def test_a_long_weak_list_keeps_its_count_and_its_first_20_pages():
    weak_pages = list(range(100, 0, -1))

    digest = build_digest(weakPages=weak_pages)

    assert (digest.weak_page_count, digest.most_urgent_weak_pages) == (100, weak_pages[:20])


def test_consecutive_pages_form_ranges():
    assert format_page_ranges({7, 1, 2, 3, 603, 604}) == "1-3,7,603-604"


def test_pages_beyond_15_ranges_are_counted():
    assert format_page_ranges({*range(1, 30, 2), 100, 101, 200}).endswith(",27,29 and 3 more")
