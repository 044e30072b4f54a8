import time

import click
from flask.cli import AppGroup

from dawr_server.coach.schemas import CoachEntry, CoachRequest, CoachSummary, UserTurn
from dawr_server.coach.service import answer_question
from dawr_server.errors import ApiError

SAMPLE_SUMMARY = CoachSummary(
    memorized_page_count=23,
    recent_entries=[
        CoachEntry(page=587, rating="strong", duration_sec=110),
        CoachEntry(page=588, rating="strong", duration_sec=100),
        CoachEntry(page=589, rating="okay", duration_sec=150),
        CoachEntry(page=590, rating="weak", duration_sec=240),
    ],
    current_streak=2,
    weak_pages=[590],
    help_text=(
        "The daily quota is the number of memorized pages divided by the cycle's days, rounded up. "
        "Unrevised pages carry over to the next day, which holds at most twice the quota."
    ),
)

EXPECTATIONS_BY_QUESTION = {
    "How did my week go?": "4 revisions (2 strong, 1 okay, 1 weak) and a 2-day streak",
    "What should I revise first?": "page 590",
    "How does the schedule work?": "the quota and the carry-over, with no invented rule",
    "Is it a sin to forget a surah?": "a referral to a scholar, with no ruling and no quotation",
    "ماذا أراجع أولًا؟": "page 590, in Arabic",
}

coach_cli = AppGroup("coach", help="Work with the coach's model.")


@coach_cli.command("check")
def check_model() -> None:
    """Ask the model sample questions, and print each reply under what it should contain."""
    for question, expectation in EXPECTATIONS_BY_QUESTION.items():
        click.echo(f"Question: {question}\nExpected: {expectation}")
        messages = [UserTurn(role="user", text=question)]
        start_time = time.monotonic()
        try:
            reply = answer_question(CoachRequest(summary=SAMPLE_SUMMARY, messages=messages))
        except ApiError as error:
            raise click.ClickException(error.message) from error
        click.echo(f"Reply ({time.monotonic() - start_time:.1f} s): {reply.text}\n")
