"""The production mail sender against an SMTP server on loopback."""

import email
import email.policy

import pytest
from aiosmtpd.controller import Controller

from tenderway.core.ports import MailRejectedError, MailUnavailableError
from tenderway.notifications.smtp import SmtpMailSender
from tests.support.servers import TIMEOUT_S, find_free_port

RECIPIENT = "rosa@example.com"


class SmtpHandler:
    """aiosmtpd finds its hooks by these upper-case method names."""

    def __init__(self):
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"
        self.envelopes = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.data_reply


@pytest.fixture
def smtp_settings(settings):
    return settings.model_copy(update={"smtp_port": find_free_port(), "smtp_security": "none"})


@pytest.fixture
def smtp_server(smtp_settings):
    handler = SmtpHandler()
    controller = Controller(
        handler, hostname="127.0.0.1", port=smtp_settings.smtp_port, ready_timeout=TIMEOUT_S
    )
    controller.start()
    yield handler
    controller.stop()


@pytest.fixture
def sender(smtp_settings):
    return SmtpMailSender(smtp_settings)


def test_email_is_delivered_from_the_configured_address(sender, smtp_server):
    sender.send_email(RECIPIENT, "Your ride", "Hello")

    [envelope] = smtp_server.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("notifications@example.com", [RECIPIENT])


def test_non_ascii_text_arrives_intact(sender, smtp_server):
    subject, body = "Su intérprete del miércoles", "¿Tiene preguntas?\n\nVehículo: Nguyễn"

    sender.send_email(RECIPIENT, subject, body)

    content = smtp_server.envelopes[0].content
    message = email.message_from_bytes(content, policy=email.policy.default)
    assert message["Subject"] == subject
    assert message.get_body(["plain"]).get_content().splitlines() == body.splitlines()


@pytest.mark.parametrize("stage", ["recipient_reply", "data_reply"])
@pytest.mark.parametrize(
    ("reply_code", "error_class"), [(550, MailRejectedError), (451, MailUnavailableError)]
)
def test_reply_code_decides_whether_a_refusal_is_permanent(
    sender, smtp_server, stage, reply_code, error_class
):
    setattr(smtp_server, stage, f"{reply_code} <{RECIPIENT}> refused")

    with pytest.raises(error_class) as refusal:
        sender.send_email(RECIPIENT, "Your ride", "Hello")

    assert RECIPIENT not in str(refusal.value)


def test_stopped_server_is_a_temporary_failure(sender):
    with pytest.raises(MailUnavailableError):
        sender.send_email(RECIPIENT, "Your ride", "Hello")


def test_nothing_is_sent_in_clear_text_when_starttls_is_missing(smtp_settings, smtp_server):
    sender = SmtpMailSender(smtp_settings.model_copy(update={"smtp_security": "starttls"}))

    with pytest.raises(MailUnavailableError):
        sender.send_email(RECIPIENT, "Your ride", "Hello")

    assert smtp_server.envelopes == []
