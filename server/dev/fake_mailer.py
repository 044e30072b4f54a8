import re

from dawr_server.mailer import Mail


class FakeMailer:
    """Prints each mail's subject, which holds the sign-in code, and sends nothing."""

    def __init__(self) -> None:
        self.last_mail_by_recipient: dict[str, Mail] = {}

    def send_mail(self, mail: Mail) -> None:
        self.last_mail_by_recipient[mail.recipient] = mail
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)

    def get_last_code(self, recipient: str) -> str | None:
        mail = self.last_mail_by_recipient.get(recipient)
        match = re.search(r"[0-9]{6}", mail.body) if mail else None
        return match.group() if match else None
