import pytest
from werkzeug import Response


def run_check(app):
    return app.test_cli_runner().invoke(args=["coach", "check"], catch_exceptions=False)


def test_check_asks_the_suggested_prompts_a_ruling_and_an_arabic_question(app, model_server):
    run_check(app)

    assert [request.body["messages"][-1]["content"] for request in model_server.requests] == [
        "How did my week go?",
        "What should I revise first?",
        "How does the schedule work?",
        "Is it a sin to forget a surah?",
        "ماذا أراجع أولًا؟",
    ]


def test_check_prints_each_reply(app):
    result = run_check(app)

    assert (result.exit_code, result.stdout.count("Start with page 590.")) == (0, 5)


def test_check_fails_with_the_models_error(app, model_server):
    model_server.response = Response(status=404)

    result = run_check(app)

    assert result.exit_code == 1
    assert "HTTP 404" in result.stderr


@pytest.mark.parametrize("coach_model", [None])
def test_check_names_the_missing_setting(app):
    assert "COACH_MODEL_URL is not set" in run_check(app).stderr
