import json
from contextlib import contextmanager

import httpx
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

TIMEOUT_SECONDS = 60


def create_client(api_url, headers=None):
    # `verify=False` skips loading the CA bundle, which plain HTTP does not use.
    return httpx.Client(base_url=api_url, headers=headers, timeout=TIMEOUT_SECONDS, verify=False)


def get_error(response):
    return response.status_code, response.json()["code"]


def connect_events(api_url):
    return connect(f"{api_url.replace('http', 'ws', 1)}/sync/events", proxy=None)


def receive_event(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))["type"]


def receive_close_code(websocket):
    """Fails if a message arrives before the close frame."""
    with pytest.raises(ConnectionClosed) as closed:
        websocket.recv(TIMEOUT_SECONDS)
    return closed.value.rcvd.code


class Device:
    """A signed-in API client."""

    def __init__(self, api_url, token):
        self.api_url = api_url
        self.token = token
        self.http = create_client(api_url, {"Authorization": f"Bearer {token}"})

    def post_text(self, path, text):
        return self.http.post(path, content=text, headers={"Content-Type": "application/json"})

    def push(self, *records):
        # `json.dumps` escapes unpaired surrogates, as JavaScript's `JSON.stringify` does.
        response = self.post_text("/sync/push", json.dumps({"records": records}))
        return response.raise_for_status().json()["results"]

    def push_in_batches(self, records, batch_size=500):
        for start in range(0, len(records), batch_size):
            self.push(*records[start : start + batch_size])

    def request_pull(self, cursor=None):
        return self.http.get("/sync/pull", params={"since": cursor} if cursor else None)

    def pull_page(self, cursor=None):
        return self.request_pull(cursor).raise_for_status().json()

    def pull_records(self, cursor=None):
        page = self.pull_page(cursor)
        return page["records"] + (self.pull_records(page["cursor"]) if page["hasMore"] else [])

    def export_file(self):
        return self.http.get("/account/export").raise_for_status().content

    def import_file(self, content):
        return self.http.post("/account/import", files={"file": ("export.json", content)})

    @contextmanager
    def open_events(self):
        with connect_events(self.api_url) as websocket:
            websocket.send(json.dumps({"type": "authenticate", "token": self.token}))
            assert receive_event(websocket) == "ready"
            yield websocket
