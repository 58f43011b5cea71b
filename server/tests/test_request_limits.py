import json
from contextlib import closing
from http.client import HTTPConnection

import pytest

from railsight.core.routing import MEBIBYTE
from tests.support.device import TIMEOUT_SECONDS, get_error
from tests.support.records import build_record

JSON_PATHS = ["/auth/request-code", "/auth/verify", "/sync/push"]
MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
MULTIPART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
BODY_LIMITS = [
    *[(path, "application/json", 2 * MEBIBYTE) for path in JSON_PATHS],
    ("/account/import", MULTIPART_TYPE, 50 * MEBIBYTE),
]


def send_unfinished_request(device, path, headers, body_start=b""):
    """Return the status and error code that arrive while the body is still incomplete."""
    address = device.api_url.removeprefix("http://")
    with closing(HTTPConnection(address, timeout=TIMEOUT_SECONDS)) as connection:
        connection.putrequest("POST", path)
        for name, value in {**headers, "Authorization": f"Bearer {device.token}"}.items():
            connection.putheader(name, value)
        connection.endheaders(body_start)
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


@pytest.mark.parametrize(("path", "content_type", "limit"), BODY_LIMITS)
def test_declared_oversized_body_is_413_before_it_is_sent(device, path, content_type, limit):
    headers = {"Content-Type": content_type, "Content-Length": limit + 1}

    assert send_unfinished_request(device, path, headers) == (413, "payload_too_large")


@pytest.mark.parametrize(("path", "content_type", "limit"), BODY_LIMITS)
def test_chunked_oversized_body_is_413_before_it_ends(device, path, content_type, limit):
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    chunk = b"%x\r\n%b\r\n" % (limit + 1, MULTIPART_START.ljust(limit + 1))

    assert send_unfinished_request(device, path, headers, chunk) == (413, "payload_too_large")


def test_body_at_the_limit_is_accepted(device):
    assert device.post_text("/sync/push", '{"records": []}'.ljust(2 * MEBIBYTE)).is_success


def test_push_of_501_records_is_422(device):
    response = device.http.post("/sync/push", json={"records": [build_record()] * 501})

    assert (response.status_code, response.json()["field"]) == (422, "records")


INVALID_BODIES = {
    "NaN": '{"records": [{"updatedAt": NaN}]}',
    "Infinity": '{"records": [{"updatedAt": -Infinity}]}',
    "deep nesting": '{"records": ' + "[" * 100_000 + "]" * 100_000 + "}",
    "raw NUL": '{"records": ["\x00"]}',
    "invalid UTF-8": b'{"records": ["\xff"]}',
    "oversized integer": '{"records": [' + "9" * 5000 + "]}",
    "truncated": '{"records": [',
}


@pytest.mark.parametrize("path", JSON_PATHS)
@pytest.mark.parametrize("name", INVALID_BODIES)
def test_invalid_json_is_400(device, path, name):
    assert get_error(device.post_text(path, INVALID_BODIES[name])) == (400, "invalid_request")


@pytest.mark.parametrize("field", ["email", "code"])
@pytest.mark.parametrize("character", ["\x00", "\ud800"], ids=["NUL", "unpaired surrogate"])
def test_unstorable_character_in_sign_in_is_422(device, field, character):
    body = {"email": "player@example.com", "code": "123456"}
    body[field] = character + body[field]

    assert get_error(device.post_text("/auth/verify", json.dumps(body))) == (422, "invalid_request")


def test_unknown_path_has_an_error_code(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")
