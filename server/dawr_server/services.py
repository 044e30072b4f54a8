"""The external dependencies that an entry point passes to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from dawr_server.clock import Clock
from dawr_server.coach.model import CoachModel
from dawr_server.mailer import Mailer


@dataclass(frozen=True)
class Services:
    clock: Clock
    mailer: Mailer
    coach_model: CoachModel | None


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])


def get_epoch_ms() -> int:
    return get_services().clock.get_epoch_ms()
