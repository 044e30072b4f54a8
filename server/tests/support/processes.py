import os
import signal
import socket
import subprocess

from tests.support.concurrency import wait_until

LOOPBACK_HOST = "127.0.0.1"


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        return server_socket.getsockname()[1]


class ServerProcess:
    """A restartable command. Signals reach its whole process group, and so its workers."""

    def __init__(self, command, log_path, *, port=None, environment=None):
        self.command = command
        self.log_path = log_path
        self.port = port
        self.environment = environment
        self.process = None

    def __enter__(self):
        self.start_process()
        return self

    def __exit__(self, *_exception):
        self.kill_process()

    def start_process(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.log_path.parent,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        if self.port:
            wait_until(lambda: self.is_listening() or self.process.poll() is not None)
        assert self.process.poll() is None, self.log_path.read_text()

    def is_listening(self):
        with socket.socket() as client_socket:
            return client_socket.connect_ex((LOOPBACK_HOST, self.port)) == 0

    def send_signal(self, signal_number):
        os.killpg(self.process.pid, signal_number)

    def kill_process(self):
        if self.process.poll() is None:
            self.send_signal(signal.SIGKILL)
            self.process.wait()
        if self.port:
            # Workers share the listening socket, and can outlive their parent briefly.
            wait_until(lambda: not self.is_listening())
