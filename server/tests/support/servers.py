import socket
import threading
import time
from contextlib import contextmanager

import httpx
import uvicorn

TIMEOUT_S = 15
POLL_INTERVAL_S = 0.01


def wait_until(is_satisfied, timeout_s=TIMEOUT_S):
    deadline_s = time.monotonic() + timeout_s
    while not is_satisfied():
        assert time.monotonic() < deadline_s, f"the condition was not met within {timeout_s} s"
        time.sleep(POLL_INTERVAL_S)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def serve_app(app):
    """Serves `app` with uvicorn on a free loopback port, and yields an `httpx.Client` for it."""
    config = uvicorn.Config(app, host="127.0.0.1", port=0, log_config=None, access_log=False)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    port = server.servers[0].sockets[0].getsockname()[1]
    try:
        with httpx.Client(
            base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_S, trust_env=False
        ) as http_client:
            yield http_client
    finally:
        server.should_exit = True
        thread.join(TIMEOUT_S)
