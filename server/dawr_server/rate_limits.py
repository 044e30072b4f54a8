from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from dawr_server.redis_options import REDIS_TIMEOUT_OPTIONS
from dawr_server.settings import Settings

limiter = Limiter(get_remote_address, headers_enabled=True, in_memory_fallback_enabled=True)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url or "memory://"
    app.config["RATELIMIT_STORAGE_OPTIONS"] = REDIS_TIMEOUT_OPTIONS
    limiter.init_app(app)
