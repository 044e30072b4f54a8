"""Builds request bodies for `POST /coach`."""

from random import Random


def create_entry(page, rating="strong", duration_sec=120):
    return {"page": page, "rating": rating, "durationSec": duration_sec}


def create_summary(**overrides):
    return {
        "memorizedPageCount": 23,
        "recentEntries": [create_entry(589), create_entry(590, "weak", 240)],
        "currentStreak": 2,
        "weakPages": [590],
        "helpText": "Today lists the pages that are due.",
        **overrides,
    }


def create_coach_body(question="What should I revise first?", history=(), **summary_overrides):
    """`history` holds the (role, text) pairs that precede `question`."""
    turns = [*history, ("user", question)]
    return {
        "summary": create_summary(**summary_overrides),
        "messages": [{"role": role, "text": text} for role, text in turns],
    }


def create_hafiz_body(help_text, question="How did my week go?", history=(), entry_count=300):
    """Scattered pages are the worst case, because they form no ranges."""
    random = Random(7)
    entries = [
        create_entry(random.randint(100, 604), random.choice(["strong", "okay", "weak"]))
        for _ in range(entry_count)
    ]
    return create_coach_body(
        question,
        history,
        memorizedPageCount=604,
        recentEntries=entries,
        weakPages=list(range(100, 605)),
        helpText=help_text,
    )
