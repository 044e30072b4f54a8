"""Runs the production entry point as docs/deployment.md describes, on loopback ports."""

import secrets
import subprocess
import sys
import uuid
from contextlib import ExitStack

import httpx

from tests.support.concurrency import wait_until
from tests.support.processes import LOOPBACK_HOST, ServerProcess, find_free_port
from tests.support.sign_in import verify_code
from tests.support.smtp_server import SmtpServer

# The app's own timeout, so a request that is too slow for the app fails the test.
REQUEST_TIMEOUT_SECONDS = 10
START_TIMEOUT_SECONDS = 120


def build_command(command_line):
    # A console script's shebang can be relative to server/, and these run in another directory.
    return [sys.executable, "-m", *command_line.split()]


def create_unique_email():
    return f"{uuid.uuid4().hex}@example.com"


class Deployment:
    """gunicorn with two workers, a Celery worker, and their own Redis and SMTP servers."""

    def __init__(self, directory, database_url, **extra_environment):
        self.directory = directory
        self.database_url = database_url
        self.data_directory = directory / "data"
        self.smtp = SmtpServer(directory)
        redis_port, http_port = find_free_port(), find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{http_port}"
        self.environment = {
            "SECRET_KEY": secrets.token_hex(32),
            "DATA_DIRECTORY": str(self.data_directory),
            "DATABASE_URL": database_url or "",
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}",
            **self.smtp.get_client_environment(),
            **extra_environment,
        }
        self.redis = ServerProcess(
            ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(redis_port), "--save", ""],
            directory / "redis.log",
            port=redis_port,
        )
        self.gunicorn = self.create_process(
            "gunicorn --config python:dawr_server.gunicorn_config"
            f" --bind {LOOPBACK_HOST}:{http_port}",
            http_port,
        )
        self.celery = self.create_process(
            "celery --app dawr_server.production:celery worker --concurrency 2 --loglevel INFO"
        )

    def __enter__(self):
        self.run_command("flask --app dawr_server.production db upgrade")
        with ExitStack() as stack:
            for server in (self.smtp, self.redis, self.celery, self.gunicorn):
                stack.enter_context(server)
            self.client = stack.enter_context(self.create_client())
            self.wait_until_healthy()
            self.exit_stack = stack.pop_all()
        return self

    def __exit__(self, *_exception):
        self.exit_stack.close()

    def create_process(self, command_line, port=None):
        command = build_command(command_line)
        log_path = self.directory / f"{command_line.split()[0]}.log"
        return ServerProcess(command, log_path, port=port, environment=self.environment)

    def run_command(self, command_line):
        return subprocess.check_output(
            build_command(command_line), cwd=self.directory, env=self.environment, text=True
        )

    def create_client(self):
        return httpx.Client(base_url=self.url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)

    def wait_until_healthy(self):
        self.client.get("/health", timeout=START_TIMEOUT_SECONDS).raise_for_status()

    def wait_for_code(self, email):
        return wait_until(lambda: self.smtp.pop_code(email))

    def sign_in(self, email):
        """Return a client that sends a new session's token. It has `token` and `user_id`."""
        self.client.post("/auth/code", json={"email": email}).raise_for_status()
        client = self.exit_stack.enter_context(self.create_client())
        session = verify_code(client, self.wait_for_code(email), email).json()
        client.token, client.user_id = session["token"], session["user"]["id"]
        client.headers["Authorization"] = f"Bearer {client.token}"
        return client

    def read_logs(self):
        return self.gunicorn.log_path.read_text() + self.celery.log_path.read_text()
