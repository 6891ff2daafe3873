import json
from collections import Counter
from contextlib import ExitStack, closing
from http.client import HTTPConnection

from tests.safety.locks import count_blocked_backends, hold_lock
from tests.support.servers import wait_until

CONNECTION_COUNT = 200
RESPONSE_TIMEOUT_S = 60


def test_200_simultaneous_requests_all_succeed_after_exhausting_the_pool(
    runtime, settings, http_client, staff, provider, appointment
):
    bid = {"amountCents": 10_000, "vehicleId": provider.vehicle["id"]}
    requests = [
        (provider, "GET", "/offers", None),
        (provider, "PUT", f"/bids/{appointment['id']}", bid),
        (staff, "PATCH", f"/staff/appointments/{appointment['id']}", {"reason": "Correction"}),
        (provider, "POST", "/auth/refresh", {"refreshToken": provider.refresh_token}),
    ]
    url = http_client.base_url
    connections = [
        HTTPConnection(url.host, url.port, RESPONSE_TIMEOUT_S) for _ in range(CONNECTION_COUNT)
    ]

    with ExitStack() as stack:
        # Every request reads `login_sessions`, so none finishes before the last one is sent.
        with hold_lock(runtime.engine, "LOCK TABLE login_sessions"):
            for index, connection in enumerate(connections):
                stack.enter_context(closing(connection))
                client, method, path, body = requests[index % len(requests)]
                headers = client.headers | {"Content-Type": "application/json"}
                connection.request(method, path, body and json.dumps(body), headers)
            pool_size = settings.database_pool_size
            wait_until(lambda: count_blocked_backends(runtime.engine) >= pool_size)
        status_counts = Counter(connection.getresponse().status for connection in connections)

    assert status_counts == {200: CONNECTION_COUNT}
