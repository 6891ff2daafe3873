"""Delivers the envelopes published to Redis to this process's sockets."""

import asyncio
import logging
from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from tenderway.live.envelope import LIVE_CHANNEL, CloseCode, Envelope

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 1
HEALTH_CHECK_INTERVAL_S = 10
MAX_PENDING_MESSAGES = 1000


@dataclass(eq=False)
class Subscription:
    recipient_ids: set[UUID] = field(default_factory=set)
    queue: asyncio.Queue[CloseCode | str] = field(default_factory=asyncio.Queue)

    def enqueue(self, content: CloseCode | str) -> None:
        """A client that falls `MAX_PENDING_MESSAGES` behind is closed, and refetches."""
        if self.queue.qsize() < MAX_PENDING_MESSAGES:
            self.queue.put_nowait(content)
        elif self.queue.qsize() == MAX_PENDING_MESSAGES:
            self.queue.put_nowait(CloseCode.TRY_AGAIN_LATER)


class LiveHub:
    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self.is_connected = asyncio.Event()

    def subscribe(self, subscription: Subscription, *recipient_ids: UUID) -> None:
        subscription.recipient_ids.update(recipient_ids)
        for recipient_id in recipient_ids:
            self._subscriptions[recipient_id].add(subscription)

    def unsubscribe(self, subscription: Subscription) -> None:
        for recipient_id in subscription.recipient_ids:
            self._subscriptions[recipient_id].discard(subscription)
            if not self._subscriptions[recipient_id]:
                del self._subscriptions[recipient_id]

    async def run_forever(self) -> None:
        """Closes every socket when Redis drops, so that clients reconnect and refetch."""
        while True:
            try:
                await self._relay_envelopes()
            except RedisError:
                if self.is_connected.is_set():
                    logger.warning("Lost the Redis subscription; reconnecting")
            self.is_connected.clear()
            self._deliver(list(self._subscriptions), CloseCode.TRY_AGAIN_LATER)
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _relay_envelopes(self) -> None:
        # Without retries, the client cannot reconnect silently and skip envelopes.
        redis = Redis.from_url(
            self._redis_url,
            health_check_interval=HEALTH_CHECK_INTERVAL_S,
            retry=Retry(NoBackoff(), 0),
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(LIVE_CHANNEL)
            while True:
                message = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_S)
                if message and message["type"] == "subscribe":
                    self.is_connected.set()
                elif message and message["type"] == "message":
                    envelope = Envelope.model_validate_json(message["data"])
                    self._deliver(envelope.recipient_ids, envelope.content)

    def _deliver(self, recipient_ids: list[UUID], content: CloseCode | str) -> None:
        for recipient_id in recipient_ids:
            for subscription in self._subscriptions.get(recipient_id, ()):
                subscription.enqueue(content)
