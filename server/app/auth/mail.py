import asyncio
import logging
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from app.auth.codes import CODE_LIFETIME_MINUTES
from app.auth.mail_templates import MAIL_TEMPLATES
from app.auth.schemas import Language
from app.config import ProductionSettings
from app.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# Below the app's 8 s request timeout, so that the app receives the error.
SEND_TIMEOUT_SECONDS = 7


class Mailer(Protocol):
    async def send_code(self, email: str, code: str, language: Language) -> None: ...


def create_code_message(sender: str, email: str, code: str, language: Language) -> EmailMessage:
    template = MAIL_TEMPLATES[language]
    message = EmailMessage()
    message["From"] = formataddr(("Emberlog", sender))
    message["To"] = email
    message["Subject"] = template.subject.format(code=code)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(template.body.format(code=code, minutes=CODE_LIFETIME_MINUTES))
    message["Content-Language"] = language
    return message


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        self._settings = settings

    async def send_code(self, email: str, code: str, language: Language) -> None:
        settings = self._settings
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    create_code_message(settings.smtp_sender, email, code, language),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=settings.smtp_password.get_secret_value(),
                    # With neither flag set, aiosmtplib would log in over plaintext.
                    start_tls=settings.smtp_tls_mode == "starttls",
                    use_tls=settings.smtp_tls_mode == "implicit",
                    cert_bundle=settings.smtp_ca_file,
                )
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            # The error's message can quote the recipient.
            logger.error("Sending a sign-in code failed with %s", type(error).__name__)
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The code could not be sent") from None
