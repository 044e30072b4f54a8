"""Used as `gunicorn --config python:dawr_server.gunicorn_config`.

`preload_app` must stay off: workers forked from one Socket.IO server ignore each other's events.
"""

from dawr_server.production_settings import load_production_settings

HTTP_THREAD_COUNT = 64

wsgi_app = "dawr_server.production:app"
workers = 2
worker_class = "gthread"
# Each open socket holds a thread.
threads = load_production_settings().max_sockets_per_worker + HTTP_THREAD_COUNT
worker_connections = threads + 1000
# An open socket never finishes by itself, so a restart always waits this many seconds.
graceful_timeout = 5
control_socket_disable = True
