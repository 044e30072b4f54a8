import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

from dawr_server.production_settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail was not accepted. The message holds no address, so it is safe to log."""


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None: ...


class SmtpMailer:
    """Sends mail over TLS, and verifies the SMTP server's certificate."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            with self._open_connection() as smtp:
                if settings.smtp_security == "starttls":
                    smtp.starttls(context=self._tls_context)
                if settings.smtp_username:
                    smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                smtp.send_message(self._build_message(mail))
        except smtplib.SMTPException as error:
            # An SMTP reply can quote the recipient, so only the error's type is kept.
            raise MailDeliveryError(type(error).__name__) from None
        except OSError as error:
            raise MailDeliveryError(str(error)) from None

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = self._settings.smtp_sender
        message = EmailMessage()
        message["From"] = formataddr((sender.name, sender.email))
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])
        message.set_content(mail.body, cte="quoted-printable")
        return message
