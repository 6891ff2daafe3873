import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.servers import TIMEOUT_S


class LiveSocket:
    """A socket client that keeps every message it has read in `messages`."""

    def __init__(self, connection):
        self.connection = connection
        self.messages = []

    def receive_message(self, message_type):
        """Reads up to the next message of `message_type`, and returns that one."""
        while True:
            message = json.loads(self.connection.recv(TIMEOUT_S))
            self.messages.append(message)
            if message["type"] == message_type:
                return message

    def receive_close_code(self):
        with pytest.raises(ConnectionClosed) as closure:
            self.receive_message(message_type=None)
        return closure.value.rcvd.code


@contextmanager
def connect_socket(http_client, path, **options):
    """`options` are those of `websockets.sync.client.connect`."""
    url = f"ws://127.0.0.1:{http_client.base_url.port}{path}"
    with connect(url, proxy=None, **options) as connection:
        yield LiveSocket(connection)
