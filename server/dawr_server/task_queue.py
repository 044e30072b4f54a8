from typing import cast

from celery import Celery, Task
from flask import Flask

from dawr_server.redis_options import REDIS_TIMEOUT_OPTIONS
from dawr_server.settings import Settings

PERIODIC_TASK_INTERVAL_SECONDS = 10 * 60
PERIODIC_TASK_NAMES = (
    "dawr_server.account.tasks.retry_pending_deletions",
    "dawr_server.auth.tasks.delete_expired_codes",
    "dawr_server.recordings.tasks.delete_abandoned_uploads",
)


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url or "memory://",
        broker_transport_options={**REDIS_TIMEOUT_OPTIONS, "max_retries": 0},
        task_publish_retry=False,
        task_ignore_result=True,
        imports=[name.rpartition(".")[0] for name in PERIODIC_TASK_NAMES],
        beat_schedule={
            name: {"task": name, "schedule": PERIODIC_TASK_INTERVAL_SECONDS}
            for name in PERIODIC_TASK_NAMES
        },
        beat_schedule_filename=str(settings.data_directory / "celerybeat-schedule"),
    )
    # Celery's current app is thread-local, and request threads fall back to the default.
    celery.set_default()
    app.extensions["celery"] = celery


def get_celery(app: Flask) -> Celery:
    return cast(Celery, app.extensions["celery"])
