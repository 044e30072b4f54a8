from dawr_server.auth.codes import CODE_LIFETIME_MINUTES
from dawr_server.auth.schemas import Language
from dawr_server.mailer import Mail

SUBJECT_TEMPLATES: dict[Language, str] = {
    "en": "Your Dawr sign-in code is {code}",
    "ar": "رمز تسجيل الدخول إلى «دور» هو {code}",
}
BODY_TEMPLATES: dict[Language, str] = {
    "en": (
        "Enter this code in Dawr to sign in:\n\n{code}\n\n"
        "It works once, within {minutes} minutes. "
        "If you didn't ask for it, you can ignore this e-mail.\n"
    ),
    "ar": (
        "أدخل هذا الرمز في تطبيق «دور» لتسجيل الدخول:\n\n{code}\n\n"
        "الرمز صالح لمرة واحدة خلال {minutes} دقائق. إن لم تطلبه فتجاهل هذه الرسالة.\n"
    ),
}


def build_code_mail(email: str, code: str, language: Language) -> Mail:
    return Mail(
        recipient=email,
        subject=SUBJECT_TEMPLATES[language].format(code=code),
        body=BODY_TEMPLATES[language].format(code=code, minutes=CODE_LIFETIME_MINUTES),
    )
