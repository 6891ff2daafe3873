import json
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl, urlsplit

import pytest
from pydantic import HttpUrl

from tests.support.servers import POLL_INTERVAL_S, find_free_port


class JsonHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        self.server.requests.append((url.path, dict(parse_qsl(url.query))))
        status_code, body = self.server.reply
        self.send_response(status_code)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


@pytest.fixture
def json_server():
    """Answers each GET with `reply`, a status code and a body, and keeps it in `requests`."""
    with HTTPServer(("127.0.0.1", 0), JsonHandler) as server:
        server.requests = []
        server.url = HttpUrl(f"http://127.0.0.1:{server.server_port}/maps")
        threading.Thread(target=server.serve_forever, args=[POLL_INTERVAL_S]).start()
        yield server
        server.shutdown()


@pytest.fixture
def unreachable_url():
    return HttpUrl(f"http://127.0.0.1:{find_free_port()}")
