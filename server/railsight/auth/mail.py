"""The sign-in message. The Turkish, Korean and Vietnamese texts are model-written."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid
from typing import NamedTuple

import aiosmtplib

from railsight.auth.codes import CODE_LIFETIME
from railsight.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


class MailTemplate(NamedTuple):
    subject: str
    body: str


TEMPLATES = {
    "en": MailTemplate(
        "{code} is your Railsight sign-in code",
        "Enter this code in Railsight to sign in:\n\n{code}\n\n"
        "It works once and expires in {minutes} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n",
    ),
    "tr": MailTemplate(
        "Railsight giriş kodunuz: {code}",
        "Giriş yapmak için bu kodu Railsight'a girin:\n\n{code}\n\n"
        "Kod tek kullanımlıktır ve {minutes} dakika geçerlidir.\n"
        "Bu kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.\n",
    ),
    "ko": MailTemplate(
        "Railsight 로그인 인증 코드: {code}",
        "Railsight에 아래 인증 코드를 입력해 로그인하세요.\n\n{code}\n\n"
        "인증 코드는 {minutes}분 동안 한 번만 쓸 수 있어요.\n"
        "직접 요청하지 않으셨다면 이 메일을 무시하셔도 돼요.\n",
    ),
    "vi": MailTemplate(
        "{code} là mã đăng nhập Railsight của bạn",
        "Nhập mã này vào Railsight để đăng nhập:\n\n{code}\n\n"
        "Mã chỉ dùng được một lần và hết hạn sau {minutes} phút.\n"
        "Nếu bạn không yêu cầu mã, hãy bỏ qua email này.\n",
    ),
}


def build_code_message(
    settings: Settings, recipient: str, language: str, code: str
) -> EmailMessage:
    template = TEMPLATES[language]
    sender = Address(settings.mail_from.name, addr_spec=settings.mail_from.email)
    message = EmailMessage(SMTP.clone(cte_type="7bit"))
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = template.subject.format(code=code)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(template.body.format(code=code, minutes=CODE_LIFETIME.seconds // 60))
    message["Content-Language"] = language
    return message


async def send_message(settings: Settings, recipient: str, message: EmailMessage) -> None:
    await aiosmtplib.send(
        message,
        recipients=[recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
