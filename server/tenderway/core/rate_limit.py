import time
from collections import Counter

from tenderway.core.errors import RateLimitedError

WINDOW_S = 60


class RequestRateLimiter:
    """Counts requests per key in fixed one-minute windows, within one process."""

    def __init__(self, requests_per_minute: int) -> None:
        self._requests_per_minute = requests_per_minute
        self._window_start_s = time.monotonic()
        self._request_counts: Counter[object] = Counter()

    def count_request(self, key: object) -> None:
        now_s = time.monotonic()
        if now_s - self._window_start_s >= WINDOW_S:
            self._window_start_s = now_s
            self._request_counts.clear()
        self._request_counts[key] += 1
        if self._request_counts[key] > self._requests_per_minute:
            raise RateLimitedError(f"more than {self._requests_per_minute} requests in one minute")
