import pytest

from dawr_server.mailer import Mail, MailDeliveryError, SmtpMailer
from dawr_server.production_settings import SmtpSettings
from tests.support.smtp_server import REFUSED_RECIPIENT, SmtpServer

RECIPIENT = "amina@example.com"


@pytest.fixture(autouse=True, params=["starttls", "tls"])
def smtp_server(request, tmp_path, monkeypatch):
    with SmtpServer(tmp_path, security=request.param) as server:
        for name, value in server.get_client_environment().items():
            monkeypatch.setenv(name, value)
        yield server


def send_mail(recipient=RECIPIENT):
    SmtpMailer(SmtpSettings()).send_mail(Mail(recipient, subject="رمز 123456", body="السلام عليكم"))


def test_mail_is_delivered_intact(smtp_server):
    send_mail()

    message = smtp_server.message_by_recipient[RECIPIENT]
    assert (message["Subject"], message.get_content().strip()) == ("رمز 123456", "السلام عليكم")


@pytest.mark.parametrize("name", ["Dawr", "Dawr, Masjid an-Nur", "دَوْر"])
def test_sender_name_is_delivered_intact(smtp_server, monkeypatch, name):
    monkeypatch.setenv("SMTP_SENDER", f'"{name}" <dawr@example.com>')

    send_mail()

    [sender] = smtp_server.message_by_recipient[RECIPIENT]["From"].addresses
    assert (sender.display_name, sender.addr_spec) == (name, "dawr@example.com")


def test_untrusted_certificate_is_refused(monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        send_mail()


def test_incorrect_password_is_reported(monkeypatch):
    monkeypatch.setenv("SMTP_PASSWORD", "incorrect")

    with pytest.raises(MailDeliveryError, match="SMTPAuthenticationError"):
        send_mail()


def test_error_does_not_quote_the_recipient():
    with pytest.raises(MailDeliveryError, match=r"^SMTPDataError$"):
        send_mail(REFUSED_RECIPIENT)
