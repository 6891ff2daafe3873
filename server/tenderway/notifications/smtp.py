import asyncio
from email.errors import MessageError

from aiosmtplib import SMTPDataError, SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from tenderway.core.ports import MailRejectedError, MailUnavailableError
from tenderway.core.settings import Settings

SMTP_TIMEOUT_S = 10
FIRST_PERMANENT_REPLY_CODE = 500


class SmtpMailSender:
    """Error messages hold reply codes only, because a server's reply text repeats the address."""

    def __init__(self, settings: Settings) -> None:
        self._mailer = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Tenderway",
                TIMEOUT=SMTP_TIMEOUT_S,
            )
        )

    def send_email(self, recipient: str, subject: str, body: str) -> None:
        try:
            message = MessageSchema(
                recipients=[NameEmail("", recipient)],
                subject=subject,
                body=body,
                subtype=MessageType.plain,
            )
            asyncio.run(self._mailer.send_message(message))
        except SMTPRecipientsRefused as error:
            raise _convert_reply_code(error.recipients[0].code) from None
        except SMTPDataError as error:
            raise _convert_reply_code(error.code) from None
        except (SMTPNotSupported, ValueError, MessageError) as error:
            # A message that cannot be encoded must leave the outbox, or it would block the rest.
            raise MailRejectedError(f"cannot encode the message: {type(error).__name__}") from None
        except ConnectionErrors as error:
            raise MailUnavailableError(str(error)) from None
        except (SMTPException, OSError) as error:
            raise MailUnavailableError(type(error).__name__) from None


def _convert_reply_code(reply_code: int) -> MailRejectedError | MailUnavailableError:
    is_permanent = reply_code >= FIRST_PERMANENT_REPLY_CODE
    return (MailRejectedError if is_permanent else MailUnavailableError)(f"SMTP reply {reply_code}")
