import base64
import time
from uuid import uuid4

import pytest
from jose import jwt

from railsight.main import app
from tests.support.device import get_error

PUBLIC_PATHS = {"/auth/request-code", "/auth/verify", "/health"}
PROTECTED_OPERATIONS = [
    (method, path)
    for path, operations in app.openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


@pytest.fixture
def claims(device):
    return jwt.get_unverified_claims(device.token)


@pytest.fixture
def secret(settings):
    return settings.token_secret.get_secret_value()


def pull_with_token(client, token):
    return client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"})


def encode_segment(text):
    return base64.urlsafe_b64encode(text.encode()).decode().rstrip("=")


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_route_requires_a_token(client, method, path):
    assert get_error(client.request(method, path)) == (401, "unauthorized")


def test_token_lasts_ninety_days(sign_in):
    token = sign_in.verify_code(sign_in.receive_code()).json()["token"]

    assert round((jwt.get_unverified_claims(token)["exp"] - time.time()) / 86_400) == 90


def test_reencoded_claims_are_accepted(client, claims, secret):
    assert pull_with_token(client, jwt.encode(claims, secret)).is_success


@pytest.mark.parametrize("claim", ["exp", "sub", "aud", "jti"])
def test_token_without_a_required_claim_is_401(client, claims, secret, claim):
    del claims[claim]

    assert pull_with_token(client, jwt.encode(claims, secret)).status_code == 401


@pytest.mark.parametrize(
    "changes", [{"exp": 1}, {"aud": "other"}, {"sub": str(uuid4())}, {"jti": "1"}]
)
def test_token_with_a_wrong_claim_is_401(client, claims, secret, changes):
    assert pull_with_token(client, jwt.encode(claims | changes, secret)).status_code == 401


def test_token_with_another_secret_is_401(client, claims):
    assert pull_with_token(client, jwt.encode(claims, "x" * 32)).status_code == 401


def test_token_with_another_algorithm_is_401(client, claims, secret):
    assert pull_with_token(client, jwt.encode(claims, secret, "HS512")).status_code == 401


@pytest.mark.parametrize(
    "header",
    ['{"alg":"none"}', '{"alg":["HS256"]}', "[]", "", "[" * 5000],
    ids=["unsigned", "list algorithm", "array", "empty", "deeply nested"],
)
def test_token_with_a_malformed_header_is_401(client, device, header):
    token = f"{encode_segment(header)}.{device.token.split('.')[1]}."

    assert pull_with_token(client, token).status_code == 401


def test_sign_out_revokes_only_its_own_token(device, second_device):
    assert device.http.post("/auth/sign-out").status_code == 204

    assert device.request_pull().status_code == 401
    assert second_device.request_pull().status_code == 200
