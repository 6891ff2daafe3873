import logging
from collections.abc import Iterable
from threading import Lock, Timer

from redis import Redis, RedisError

from tenderway.live.envelope import LIVE_CHANNEL

logger = logging.getLogger(__name__)

FLUSH_DELAY_S = 0.1


class TransientPublisher:
    """Publishes refetch hints in the background, in batches without repeats. They can be lost."""

    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        self._lock = Lock()
        self._pending_payloads: list[str] = []

    def publish(self, payloads: Iterable[str]) -> None:
        for payload in payloads:
            with self._lock:
                if not self._pending_payloads:
                    Timer(FLUSH_DELAY_S, self._flush).start()
                self._pending_payloads.append(payload)

    def _flush(self) -> None:
        with self._lock:
            payloads, self._pending_payloads = self._pending_payloads, []
        pipeline = self._redis.pipeline(transaction=False)
        for payload in dict.fromkeys(payloads):
            pipeline.publish(LIVE_CHANNEL, payload)
        try:
            pipeline.execute()
        except RedisError:
            logger.warning("Dropped %d staff socket messages: Redis is unavailable", len(payloads))
