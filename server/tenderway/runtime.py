import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from tenderway.core.database import AppSession, create_database_engine
from tenderway.core.ports import Clock, MailSender, RouteProvider
from tenderway.core.settings import Settings
from tenderway.live.service import publish_outbox
from tenderway.live.transient import TransientPublisher

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_S = 1


@dataclass(frozen=True)
class Dependencies:
    """What an entry point hands to the API and the worker."""

    settings: Settings
    clock: Clock
    mail_sender: MailSender
    route_provider: RouteProvider


class Runtime:
    """One process's dependencies and connection pools."""

    def __init__(self, dependencies: Dependencies) -> None:
        self.settings = dependencies.settings
        self.clock = dependencies.clock
        self.mail_sender = dependencies.mail_sender
        self.route_provider = dependencies.route_provider
        self.engine = create_database_engine(
            self.settings.database_url, self.settings.database_pool_size
        )
        self.redis = Redis.from_url(
            self.settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
            retry=Retry(NoBackoff(), 0),
        )
        self._transient_publisher = TransientPublisher(self.redis)

    @contextmanager
    def begin(self) -> Iterator[AppSession]:
        """Runs one transaction. Its messages and callbacks run only after it commits."""
        with AppSession(self.engine, self.settings, self.clock.get_time()) as session:
            yield session
            session.commit()
        for callback in session.commit_callbacks:
            callback()
        self._transient_publisher.publish(session.transient_broadcasts)
        if session.has_durable_broadcasts:
            try:
                self.publish_outbox()
            except (RedisError, OperationalError):
                # The transaction is committed, so the caller succeeds; a periodic job retries.
                logger.warning("Could not publish the socket message outbox")

    def publish_outbox(self) -> None:
        with Session(self.engine) as session, session.begin():
            publish_outbox(session, self.redis)

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()
