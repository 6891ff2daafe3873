"""An in-memory clock and mail sender, which the tests hand to the app."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple

# Monday, 08:00 in America/Phoenix, which has no daylight saving time.
START_TIME = datetime(2027, 3, 1, 15, 0, tzinfo=UTC)


class FixedClock:
    """Stands still at `now` until a test assigns or advances it."""

    def __init__(self):
        self.now = START_TIME

    def get_time(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def move_to(self, timestamp, **offset):
        """Sets the time to an ISO 8601 `timestamp` from a response, plus `offset`."""
        self.now = datetime.fromisoformat(timestamp).astimezone(UTC) + timedelta(**offset)

    def format_time(self, **offset):
        """Returns the current time plus `offset` in ISO 8601, for a request."""
        return (self.now + timedelta(**offset)).isoformat()


class SentEmail(NamedTuple):
    recipient: str
    subject: str
    body: str


class RecordingMailSender:
    """Records each e-mail, or raises `error` while one is set."""

    def __init__(self):
        self.emails = []
        self.error = None

    def send_email(self, recipient, subject, body):
        if self.error:
            raise self.error
        self.emails.append(SentEmail(recipient, subject, body))

    def reset(self):
        self.emails.clear()
        self.error = None
