from typing import Any, cast

from celery import Celery, Task
from flask import Flask

from dawr_server.redis_options import REDIS_TIMEOUT_OPTIONS
from dawr_server.settings import Settings


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url or "memory://",
        broker_transport_options={**REDIS_TIMEOUT_OPTIONS, "max_retries": 0},
        task_publish_retry=False,
        task_ignore_result=True,
    )
    # Celery's current app is thread-local, and request threads fall back to the default.
    celery.set_default()
    app.extensions["celery"] = celery


def get_celery(app: Flask) -> Celery:
    return cast(Celery, app.extensions["celery"])
