from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from dawr_server.api import ApiApp
from dawr_server.database import init_database
from dawr_server.errors import register_error_handlers
from dawr_server.health import routes as health_routes
from dawr_server.rate_limits import init_rate_limits
from dawr_server.services import Services
from dawr_server.settings import MEBIBYTE, Settings
from dawr_server.task_queue import init_task_queue

BLUEPRINTS = (health_routes.blueprint,)


def create_app(settings: Settings, services: Services) -> Flask:
    settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    app = ApiApp()
    app.config["MAX_CONTENT_LENGTH"] = MEBIBYTE
    app.extensions["settings"] = settings
    app.extensions["services"] = services

    init_database(app, settings)
    init_rate_limits(app, settings)
    init_task_queue(app, settings)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app
