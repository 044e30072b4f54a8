"""The development entry point: `flask --app dev.app run`. It needs no other service."""

import flask_migrate
from flask import Flask
from flask_cors import CORS

from dawr_server import app as server
from dawr_server.clock import SystemClock
from dawr_server.coach.chat_completions import create_coach_model
from dawr_server.services import Services
from dawr_server.task_queue import get_celery
from dev.fake_coach_model import FakeCoachModel
from dev.fake_mailer import FakeMailer
from dev.routes import create_dev_blueprint
from dev.sample_reciters import install_sample_reciters
from dev.settings import DevSettings


def create_app() -> Flask:
    mailer = FakeMailer()
    settings = DevSettings()
    coach_model = create_coach_model(settings) or FakeCoachModel()
    app = server.create_app(settings, Services(SystemClock(), mailer, coach_model))
    get_celery(app).conf.task_always_eager = True
    app.register_blueprint(create_dev_blueprint(mailer))
    # The browser preview is served from Metro's port, which is another origin.
    CORS(app, expose_headers=["ETag", "Retry-After"], max_age=3600)
    with app.app_context():
        flask_migrate.upgrade()
        install_sample_reciters()
    return app
