import asyncio
import email
import email.policy

from aiosmtpd.controller import Controller

from tests.safety.deployment.processes import HOST, PROCESS_TIMEOUT_S
from tests.support.servers import find_free_port, wait_until
from tests.support.stand_ins import SentEmail


class SmtpServer:
    """Records the e-mails that it accepts, across restarts."""

    def __init__(self):
        self.port = find_free_port()
        # The next e-mail to this address gets no reply, and resets the attribute.
        self.stalled_recipient = None
        self._emails = []
        self._controller = None

    def start(self):
        if self._controller is None:
            self._controller = Controller(self, HOST, self.port, ready_timeout=PROCESS_TIMEOUT_S)
            self._controller.start()

    def kill(self):
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    def list_emails(self, recipient):
        return [sent for sent in self._emails if sent.recipient == recipient]

    def wait_for_email(self, recipient):
        wait_until(lambda: self.list_emails(recipient), PROCESS_TIMEOUT_S)
        return self.list_emails(recipient)[0]

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        [recipient] = envelope.rcpt_tos
        if recipient == self.stalled_recipient:
            self.stalled_recipient = None
            # aiosmtpd cancels the handler when the client disconnects.
            await asyncio.sleep(PROCESS_TIMEOUT_S)
            return "451 Timed out"
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        body = message.get_body().get_content()
        self._emails.append(SentEmail(recipient, message["Subject"], body))
        return "250 OK"
