import pytest

from dev.fake_coach_model import FakeCoachModel
from tests.support.coach_bodies import create_coach_body


@pytest.fixture
def coach_model():
    return FakeCoachModel()


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("How did my week go?", "1 strong, 0 okay and 1 weak"),
        ("What should I revise first?", "page 590"),
        ("How does the schedule work?", "memorized (23)"),
        ("Anything else?", "page 590"),
        ("كيف كان أسبوعي؟", "القوية ١"),
        ("ماذا أراجع أولًا؟", "صفحة ٥٩٠"),
        ("كيف يعمل الجدول؟", "المحفوظة (٢٣)"),
    ],
)
def test_a_question_is_answered_from_the_summary(signed_in_client, question, expected_text):
    body = create_coach_body(question, weakPages=[590, 583])

    assert expected_text in signed_in_client.post("/coach", json=body).json["text"]


def test_a_new_user_gets_an_answer_without_figures(signed_in_client):
    body = create_coach_body("How did my week go?", recentEntries=[], weakPages=[])

    text = signed_in_client.post("/coach", json=body).json["text"]

    assert "no revisions" in text
    assert "no weak pages" in text
