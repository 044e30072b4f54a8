from datetime import timedelta
from unittest.mock import patch

from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from dawr_server.auth.models import SignInCode
from dawr_server.auth.tasks import delete_expired_codes, send_code_mail
from dawr_server.database import db
from tests.support.sign_in import DEFAULT_EMAIL, request_code


def test_delayed_task_does_not_mail_an_expired_code(client, mailer, clock):
    code = request_code(client, mailer)
    mailer.last_mail_by_recipient.clear()
    clock.advance_time(timedelta(minutes=10))

    send_code_mail.delay(DEFAULT_EMAIL, code, "en").get()

    assert mailer.last_mail_by_recipient == {}


def test_delayed_task_does_not_mail_a_replaced_code(client, mailer):
    replaced_code = request_code(client, mailer)
    current_code = request_code(client, mailer)

    send_code_mail.delay(DEFAULT_EMAIL, replaced_code, "en").get()

    assert mailer.get_last_code(DEFAULT_EMAIL) == current_code


def test_code_is_mailed_after_a_lost_database_connection(app, mailer):
    error = OperationalError("SELECT", {}, ConnectionResetError())

    with patch("dawr_server.auth.codes.is_code_current", side_effect=[error, True]):
        send_code_mail.delay(DEFAULT_EMAIL, "123456", "en")

    assert mailer.get_last_code(DEFAULT_EMAIL) == "123456"


def test_periodic_task_deletes_only_expired_codes(app, client, mailer, clock):
    request_code(client, mailer, "first@example.com")
    request_code(client, mailer, "second@example.com")
    clock.advance_time(timedelta(minutes=10))
    request_code(client, mailer, "third@example.com")

    delete_expired_codes.delay().get()

    with app.app_context():
        assert db.session.scalar(select(func.count()).select_from(SignInCode)) == 1
