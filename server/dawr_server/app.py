from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from dawr_server.account import routes as account_routes
from dawr_server.api import ApiApp
from dawr_server.audio import routes as audio_routes
from dawr_server.audio.commands import audio_cli
from dawr_server.auth import routes as auth_routes
from dawr_server.coach import routes as coach_routes
from dawr_server.coach.commands import coach_cli
from dawr_server.database import init_database
from dawr_server.errors import register_error_handlers
from dawr_server.health import routes as health_routes
from dawr_server.mushaf import routes as mushaf_routes
from dawr_server.mushaf.commands import mushaf_cli
from dawr_server.rate_limits import init_rate_limits
from dawr_server.recordings import routes as recording_routes
from dawr_server.services import Services
from dawr_server.settings import MEBIBYTE, Settings
from dawr_server.sync import routes as sync_routes
from dawr_server.sync.commands import sync_cli
from dawr_server.sync.events import init_events
from dawr_server.task_queue import init_task_queue

BLUEPRINTS = (
    account_routes.blueprint,
    audio_routes.blueprint,
    auth_routes.sign_in_blueprint,
    auth_routes.session_blueprint,
    coach_routes.blueprint,
    health_routes.blueprint,
    mushaf_routes.blueprint,
    recording_routes.blueprint,
    sync_routes.blueprint,
)
COMMAND_GROUPS = (audio_cli, coach_cli, mushaf_cli, sync_cli)


def create_app(settings: Settings, services: Services) -> Flask:
    settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    app = ApiApp()
    app.config["MAX_CONTENT_LENGTH"] = MEBIBYTE
    app.extensions["settings"] = settings
    app.extensions["services"] = services

    init_database(app, settings)
    init_rate_limits(app, settings)
    init_task_queue(app, settings)
    init_events(app, settings)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app
