import email
import email.policy
import re
import ssl

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from tests.support.processes import LOOPBACK_HOST, find_free_port

SMTP_USERNAME = "dawr"
SMTP_PASSWORD = "smtp-password"
REFUSED_RECIPIENT = "refused@example.com"


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    is_valid = credentials == (SMTP_USERNAME.encode(), SMTP_PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


class SmtpServer:
    """An aiosmtpd server whose certificate is signed by a temporary authority."""

    def __init__(self, directory, security="starttls"):
        self.security = security
        self.port = find_free_port()
        self.message_by_recipient = {}
        self.authority_path = directory / "authority.pem"
        self.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority = trustme.CA()
        authority.cert_pem.write_to_path(self.authority_path)
        authority.issue_cert(LOOPBACK_HOST).configure_cert(self.tls_context)

    def __enter__(self):
        self.start_server()
        return self

    def __exit__(self, *_exception):
        self.stop_server()

    def start_server(self):
        tls_options = {
            "starttls": {"tls_context": self.tls_context, "require_starttls": True},
            # aiosmtpd counts only STARTTLS as TLS.
            "tls": {"ssl_context": self.tls_context, "auth_require_tls": False},
        }[self.security]
        self.controller = Controller(
            self, LOOPBACK_HOST, self.port, authenticator=authenticate_login, **tls_options
        )
        self.controller.start()

    def stop_server(self):
        self.controller.stop()

    def get_client_environment(self):
        return {
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(self.port),
            "SMTP_SECURITY": self.security,
            "SMTP_USERNAME": SMTP_USERNAME,
            "SMTP_PASSWORD": SMTP_PASSWORD,
            "SMTP_SENDER": "Dawr <dawr@example.com>",
            "SSL_CERT_FILE": str(self.authority_path),
        }

    def pop_code(self, recipient):
        message = self.message_by_recipient.pop(recipient, None)
        return re.search(r"[0-9]{6}", message.get_content()).group() if message else None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        [recipient] = envelope.rcpt_tos
        if recipient == REFUSED_RECIPIENT:
            return f"550 <{recipient}> has no mailbox"
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.message_by_recipient[recipient] = message
        return "250 OK"
