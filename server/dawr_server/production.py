"""The production entry point, for gunicorn, Celery and the `flask` command."""

import logging

from dawr_server.app import create_app
from dawr_server.clock import SystemClock
from dawr_server.coach.chat_completions import create_coach_model
from dawr_server.mailer import SmtpMailer
from dawr_server.production_settings import load_production_settings
from dawr_server.services import Services
from dawr_server.task_queue import get_celery

logging.basicConfig(format="[%(asctime)s] [%(levelname)s] %(name)s: %(message)s")

settings = load_production_settings()
services = Services(
    clock=SystemClock(), mailer=SmtpMailer(settings), coach_model=create_coach_model(settings)
)
app = create_app(settings, services)
celery = get_celery(app)
