import re

from dawr_server.coach.model import ChatMessage
from dawr_server.coach.progress import ProgressDigest

ARABIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")

ENGLISH_REPLIES = {
    "week": (
        "Your revisions in the last 7 days came to {revision_count}: {strong} strong, {okay} okay "
        "and {weak} weak. Your streak stands at {streak}. {advice}"
    ),
    "empty_week": "You have no revisions in the last 7 days. One page today is a start. {advice}",
    "schedule": (
        "Dawr spreads the pages you have memorized ({memorized_page_count}) evenly over the days "
        "of your cycle. Pages that you miss carry over, up to twice a normal day, and a weak page "
        "comes back after three days."
    ),
    "weak_page": "Start with page {page}: you rated it weak, so recite it while you are fresh.",
    "no_weak_page": "You have no weak pages, so follow the order on the Today screen.",
}

ARABIC_REPLIES = {
    "week": (
        "عدد مراجعاتك في آخر 7 أيام هو {revision_count}: القوية {strong}، والمتوسطة {okay}، "
        "والضعيفة {weak}. وعدد أيامك المتتالية {streak}. {advice}"
    ),
    "empty_week": "لم تسجّل مراجعة في آخر 7 أيام، وصفحة واحدة اليوم بداية طيبة. {advice}",
    "schedule": (
        "يوزّع التطبيق صفحاتك المحفوظة ({memorized_page_count}) بالتساوي على أيام دورتك. "
        "وما يفوتك يُرحَّل إلى اليوم التالي بما لا يتجاوز ضعف الورد، "
        "وتعود الصفحة الضعيفة بعد ثلاثة أيام."
    ),
    "weak_page": "راجع أولًا صفحة {page}، فقد قيّمتها ضعيفة، والأفضل أن تتلوها وأنت نشيط.",
    "no_weak_page": "ليست لديك صفحات ضعيفة، فاتبع الترتيب في شاشة اليوم.",
}


class FakeCoachModel:
    """Answers the three suggested prompts from the user's progress, in English or Arabic.

    Any other question is answered like "What should I revise first?".
    """

    def generate_reply(self, messages: list[ChatMessage]) -> str:
        system_prompt, question = messages[0]["content"], messages[-1]["content"]
        progress = ProgressDigest.model_validate_json(system_prompt.splitlines()[-1])
        if re.search("[ء-ي]", question):
            return _select_reply(question, progress, ARABIC_REPLIES).translate(ARABIC_DIGITS)
        return _select_reply(question, progress, ENGLISH_REPLIES)


def _select_reply(question: str, progress: ProgressDigest, replies: dict[str, str]) -> str:
    if re.search("week|[أا]سبوع", question, re.IGNORECASE):
        return _format_week(progress, replies)
    if re.search("schedule|جدول|خطة", question, re.IGNORECASE):
        return replies["schedule"].format(memorized_page_count=progress.memorized_page_count)
    return _format_advice(progress, replies)


def _format_week(progress: ProgressDigest, replies: dict[str, str]) -> str:
    week = progress.last_seven_days
    return replies["week" if week.revision_count else "empty_week"].format(
        revision_count=week.revision_count,
        strong=week.by_rating["strong"].revision_count,
        okay=week.by_rating["okay"].revision_count,
        weak=week.by_rating["weak"].revision_count,
        streak=progress.current_streak_days,
        advice=_format_advice(progress, replies),
    )


def _format_advice(progress: ProgressDigest, replies: dict[str, str]) -> str:
    if not progress.most_urgent_weak_pages:
        return replies["no_weak_page"]
    return replies["weak_page"].format(page=progress.most_urgent_weak_pages[0])
