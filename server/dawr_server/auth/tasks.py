from celery import shared_task
from sqlalchemy.exc import OperationalError

from dawr_server.auth import codes
from dawr_server.auth.code_mail import build_code_mail
from dawr_server.auth.schemas import Language
from dawr_server.mailer import MailDeliveryError
from dawr_server.services import get_services


# Delays of 2, 4, ... 256 seconds add up to most of a code's lifetime.
@shared_task(
    autoretry_for=(MailDeliveryError, OperationalError),
    retry_backoff=2,
    retry_jitter=False,
    max_retries=8,
)
def send_code_mail(email: str, code: str, language: Language) -> None:
    if codes.is_code_current(email, code):
        get_services().mailer.send_mail(build_code_mail(email, code, language))


@shared_task
def delete_expired_codes() -> None:
    codes.delete_expired_codes()
